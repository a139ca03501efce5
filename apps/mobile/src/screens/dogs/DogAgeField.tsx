import type { DogFormValues } from '@dog-walker/domain/forms/dogForm.ts';
import { addDays } from '@dog-walker/domain/time/calendarDate.ts';
import { useState, type ReactNode } from 'react';
import { DateButton } from '../../components/form/DateButton.tsx';
import { PickerRow } from '../../components/form/PickerRow.tsx';
import { TextField } from '../../components/form/TextField.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import type { Form } from '../../hooks/useForm.ts';

const ageOptions = [
  { value: 'ageYears', label: 'Age' },
  { value: 'birthDate', label: 'Date of birth' },
] as const;

export function DogAgeField({ form }: { form: Form<DogFormValues> }): ReactNode {
  const currentDate = useCurrentDate();
  const { ageYears, birthDate } = form.values;
  // The hidden field is emptied, so that it is neither validated nor saved. Its value returns with the field.
  const [previousValues, setPreviousValues] = useState({ ageYears, birthDate });
  const visibleField = birthDate ? 'birthDate' : 'ageYears';

  function showField(field: typeof visibleField): void {
    if (field === visibleField) return;
    setPreviousValues({ ageYears, birthDate });
    if (field === 'ageYears') form.setFields({ ageYears: previousValues.ageYears, birthDate: null });
    else form.setFields({ ageYears: '', birthDate: previousValues.birthDate ?? addDays(currentDate, -365) });
  }

  return (
    <>
      <SegmentedControl label="How to record the age" options={ageOptions} value={visibleField} onChange={showField} />
      {birthDate ? (
        <PickerRow label="Born" error={form.getError('birthDate')}>
          <DateButton label="Born" date={birthDate} onChange={(date) => form.setFields({ birthDate: date })} />
        </PickerRow>
      ) : (
        <TextField label="Age in years" kind="decimal" {...form.bindText('ageYears')} />
      )}
    </>
  );
}
