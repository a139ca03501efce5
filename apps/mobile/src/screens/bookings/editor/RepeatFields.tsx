import { spacing } from '@dog-walker/design/tokens.ts';
import type { BookingFormValues } from '@dog-walker/domain/forms/bookingForm.ts';
import { listPlannedDates, PLANNING_HORIZON_DAYS } from '@dog-walker/domain/schedule/bookingPlan.ts';
import { describeNextDates } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { addDays, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.tsx';
import { DateButton } from '../../../components/form/DateButton.tsx';
import { FieldError } from '../../../components/form/FieldError.tsx';
import { PickerRow } from '../../../components/form/PickerRow.tsx';
import { SegmentedControl } from '../../../components/SegmentedControl.tsx';
import { Text } from '../../../components/Text.tsx';
import { TextButton } from '../../../components/TextButton.tsx';
import type { Form } from '../../../hooks/useForm.ts';
import { useHasLargeText } from '../../../hooks/useHasLargeText.ts';
import { layout } from '../../../theme/layout.ts';
import { WeekdayPicker } from './WeekdayPicker.tsx';

const intervalOptions = [
  { value: null, label: 'Once' },
  { value: 1, label: 'Weekly' },
  { value: 2, label: 'Every 2 weeks' },
] as const;

export function RepeatFields({ form, anchorDate }: { form: Form<BookingFormValues>; anchorDate: IsoDate }): ReactNode {
  const { intervalWeeks, weekdays, repeatEndDate } = form.values;
  const hasLargeText = useHasLargeText();
  const toggleEndDate = (): void =>
    form.setFields({ repeatEndDate: repeatEndDate ? null : addDays(anchorDate, PLANNING_HORIZON_DAYS) });
  return (
    <Card isCompact>
      <SegmentedControl
        label="Repeat"
        options={intervalOptions}
        value={intervalWeeks}
        onChange={(interval) => form.setFields({ intervalWeeks: interval })}
      />
      {intervalWeeks !== null && (
        <>
          <WeekdayPicker weekdays={weekdays} onChange={(selection) => form.setFields({ weekdays: selection })} />
          <FieldError message={form.getError('weekdays')} />
          {repeatEndDate !== null && (
            <PickerRow label="Until" error={form.getError('repeatEndDate')}>
              <DateButton
                label="Repeat until"
                date={repeatEndDate}
                onChange={(date) => form.setFields({ repeatEndDate: date })}
              />
            </PickerRow>
          )}
          <View style={!hasLargeText && [layout.row, styles.preview]}>
            <Text variant="caption" color="textMuted" style={styles.previewText}>
              {describeNextDates(
                listPlannedDates({ date: anchorDate, recurrence: { intervalWeeks, weekdays, endDate: repeatEndDate } }),
              ) || 'No dates'}
            </Text>
            <TextButton label={repeatEndDate ? 'Remove end date' : 'Add end date'} onPress={toggleEndDate} />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { marginVertical: -spacing.sm },
  previewText: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
});
