import { spacing } from '@dog-walker/design/tokens.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { convertFromDeviceDate, convertToDeviceDate } from '@dog-walker/domain/time/deviceDate.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import { calendarThemes } from '../../theme/paperThemes.ts';
import { useActiveScheme } from '../../theme/useColors.ts';
import { Sheet } from '../Sheet.tsx';

registerTranslation('en-GB', enGB);

interface Props {
  title: string;
  date: IsoDate;
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
}

export function DatePickerSheet({ title, date, onSelect, onDismiss }: Props): ReactNode {
  const theme = calendarThemes[useActiveScheme()];
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View style={styles.calendar}>
        <ThemeProvider theme={theme}>
          <Calendar
            locale="en-GB"
            mode="single"
            startWeekOnMonday
            startYear={1995}
            endYear={2099}
            date={convertToDeviceDate(date)}
            onChange={(selection) => {
              if (selection.date) onSelect(convertFromDeviceDate(selection.date));
              onDismiss();
            }}
          />
        </ThemeProvider>
      </View>
    </Sheet>
  );
}

// The calendar fills its parent. This height fits a month of six weeks.
const styles = StyleSheet.create({ calendar: { height: 420, marginHorizontal: -spacing.sm } });
