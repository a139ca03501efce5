import { isEqual, pickBy } from 'es-toolkit';
import { getIn, setIn, useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { useAction } from './useAction.ts';

interface FormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
  /** `changes` has the edited fields only. Saving just those keeps what another device changed in the meantime. */
  onSubmit: (output: Output, changes: Partial<Output>) => unknown;
}

export interface FormStatus {
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last `onSubmit` failed, in the walker's words. */
  submitError: string | null;
  /** Increases each time that validation stops a submission. */
  invalidSubmitCount: number;
  /** True while `onSubmit` or `runSave` runs, including the moment before that state has rendered. */
  isSaving: () => boolean;
  submit: () => void;
}

interface TextFieldBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** A top-level field, or a path below one, such as `contacts.0.name`. */
type FieldPath<Values> = (keyof Values & string) | `${keyof Values & string}.${string}`;

export interface Form<Values> extends FormStatus {
  values: Values;
  setFields: (changes: Partial<Values>) => void;
  /** The error of a field that has been left or submitted. */
  getError: (path: FieldPath<Values>) => string | undefined;
  bindText: (path: FieldPath<Values>) => TextFieldBinding;
  /** Runs a write that supersedes the edits, such as a deletion. `save` can close the screen without a confirmation. */
  runSave: (save: () => unknown) => Promise<void>;
}

function findErrors<Values>(schema: z.ZodType, values: Values): FormikErrors<Values> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  // From the right, so that the first issue of a field is the one that remains.
  return issues.reduceRight(
    (errors, issue) => setIn(errors, issue.path.join('.'), issue.message) as FormikErrors<Values>,
    {},
  );
}

/** Formik, validated by a Zod schema that also converts the typed text to stored values. */
export function useForm<Values extends FormikValues, Output extends object>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const [submitError, setSubmitError] = useState<string | null>(null);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const [openingValues] = useState(initialValues);
  const isSaving = useRef(false);

  async function runSave(save: () => unknown): Promise<void> {
    isSaving.current = true;
    try {
      await save();
    } finally {
      isSaving.current = false;
    }
  }

  const formik = useFormik<Values>({
    initialValues: openingValues,
    validate: (values) => findErrors(schema, values),
    onSubmit: async (values) => {
      const output = schema.parse(values);
      const changes = pickBy(output, (_value, field) => !isEqual(values[String(field)], openingValues[String(field)]));
      await runSave(() => onSubmit(output, changes));
    },
  });

  const submission = useAction(async () => {
    Keyboard.dismiss();
    setSubmitError(null);
    await formik.submitForm();
    if (!schema.safeParse(formik.values).success) setInvalidSubmitCount((count) => count + 1);
  }, setSubmitError);

  function getError(path: string): string | undefined {
    const error: unknown = getIn(formik.errors, path);
    const isVisible = formik.submitCount > 0 || Boolean(getIn(formik.touched, path));
    return isVisible && typeof error === 'string' ? error : undefined;
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: submission.isPending,
    submitError,
    invalidSubmitCount,
    isSaving: () => isSaving.current,
    submit: submission.run,
    setFields: (changes) => void formik.setValues((values) => ({ ...values, ...changes })),
    getError,
    runSave,
    bindText: (path) => ({
      value: String(getIn(formik.values, path)),
      error: getError(path),
      onChangeText: (text) => void formik.setFieldValue(path, text),
      onBlur: () => void formik.setFieldTouched(path),
    }),
  };
}
