import { MIN_TOUCH_TARGET, spacing } from '@dog-walker/design/tokens.ts';
import {
  listWorkingDayValues,
  workingHoursFormSchema,
  type WorkingDayValues,
} from '@dog-walker/domain/forms/bookingPageForm.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { WEEKDAY_NAMES } from '@dog-walker/domain/schedule/describeSchedule.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.tsx';
import { FieldError } from '../../components/form/FieldError.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { TimeButton } from '../../components/form/TimeButton.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { updateBookingPage } from '../../data/autopilot/bookingPageCommands.ts';
import { getWalker } from '../../data/walker/walkerQueries.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';

interface RowProps {
  day: WorkingDayValues;
  error: string | undefined;
  onChange: (changes: Partial<WorkingDayValues>) => void;
}

function getWeekdayName({ weekday }: WorkingDayValues): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

function WorkingDayRow({ day, error, onChange }: RowProps): ReactNode {
  const name = getWeekdayName(day);
  return (
    <View style={styles.row}>
      <View style={styles.controls}>
        <View style={styles.weekday}>
          <Chip
            role="checkbox"
            label={name.slice(0, 3)}
            accessibleLabel={name}
            isSelected={day.isWorking}
            onPress={() => onChange({ isWorking: !day.isWorking })}
          />
        </View>
        {day.isWorking ? (
          <View style={layout.tightRow}>
            <TimeButton
              label={`${name} start`}
              time={day.startTime}
              onChange={(startTime) => onChange({ startTime })}
            />
            <Text aria-hidden color="textMuted" maxFontSizeMultiplier={1.6}>
              to
            </Text>
            <TimeButton label={`${name} finish`} time={day.endTime} onChange={(endTime) => onChange({ endTime })} />
          </View>
        ) : (
          <Text color="textMuted">Day off</Text>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

function WorkingHoursForm({ walker }: { walker: Walker }): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const form = useForm({
    schema: workingHoursFormSchema,
    initialValues: { workingHours: listWorkingDayValues(walker.workingHours) },
    onSubmit: async (_settings, changes) => {
      await runCommand(updateBookingPage, changes);
      navigation.goBack();
    },
  });
  const days = form.values.workingHours;
  const [firstDay, ...laterDays] = days.filter((day) => day.isWorking);
  const hasDifferentHours = laterDays.some(
    (day) => day.startTime !== firstDay?.startTime || day.endTime !== firstDay.endTime,
  );

  function copyHours({ startTime, endTime }: WorkingDayValues): void {
    form.setFields({ workingHours: days.map((day) => ({ ...day, startTime, endTime })) });
  }

  return (
    <FormScreen form={form} header={<StackHeader title="Working hours" isEditor />} submitLabel="Save hours">
      <Text color="textMuted">Your page offers walks in these hours, around your bookings and time off.</Text>
      <RowGroup>
        {days.map((day, index) => (
          <WorkingDayRow
            key={day.weekday}
            day={day}
            error={form.getError(`workingHours.${index}.endTime`)}
            onChange={(changes) =>
              form.setFields({ workingHours: days.map((other) => (other === day ? { ...day, ...changes } : other)) })
            }
          />
        ))}
      </RowGroup>
      {firstDay && hasDifferentHours && (
        <TextButton label={`Use ${getWeekdayName(firstDay)}’s hours every day`} onPress={() => copyHours(firstDay)} />
      )}
    </FormScreen>
  );
}

export function WorkingHoursEditorScreen(): ReactNode {
  const query = useScreenQuery(getWalker);
  return query.data ? <WorkingHoursForm walker={query.data} /> : <QueryFallbackScreen query={query} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.xs },
  controls: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  weekday: { minWidth: 72 },
});
