import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.ts';
import type { FormStatus } from '../../hooks/useForm.ts';
import { layout } from '../../theme/layout.ts';
import { Screen } from '../screen/Screen.tsx';
import { FieldErrorContext } from './FieldErrorContext.ts';
import { SubmitButton } from './SubmitButton.tsx';

type ViewInstance = ComponentRef<typeof View>;

interface Props {
  form: FormStatus;
  header?: ReactNode;
  submitLabel: string;
  /** Shown above the submit button. */
  summary?: ReactNode;
  children: ReactNode;
}

/** Room above an error message for its field and label. */
const FIELD_HEIGHT = 150;

function measureTop(view: ViewInstance, ancestor: ViewInstance): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** A screen that edits `form`. It scrolls to the first error, shows a failed save, and asks before discarding edits. */
export function FormScreen({ form, header, submitLabel, summary, children }: Props): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [errorViews] = useState(() => new Set<ViewInstance>());
  useDiscardConfirmation(form);

  useEffect(() => {
    const content = contentRef.current;
    if (!content || errorViews.size === 0) return;
    void Promise.all([...errorViews].map((view) => measureTop(view, content))).then((errorTops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...errorTops) - FIELD_HEIGHT) }),
    );
  }, [errorViews, form.invalidSubmitCount]);

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={
        <>
          {summary}
          <SubmitButton form={form} label={submitLabel} />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} style={layout.stack}>
        <FieldErrorContext value={errorViews}>{children}</FieldErrorContext>
      </View>
    </Screen>
  );
}
