import type { BookingFormValues } from '@dog-walker/domain/forms/bookingForm.ts';
import { moveBookingDate } from '@dog-walker/domain/forms/bookingFormValues.ts';
import type { PriceListItem } from '@dog-walker/domain/model/walker.ts';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { listWalkServices } from '../../../components/bookings/listWalkServices.ts';
import { Card } from '../../../components/Card.tsx';
import { Chip } from '../../../components/Chip.tsx';
import { DateButton } from '../../../components/form/DateButton.tsx';
import { PickerRow } from '../../../components/form/PickerRow.tsx';
import { TextField } from '../../../components/form/TextField.tsx';
import { TimeButton } from '../../../components/form/TimeButton.tsx';
import type { Form } from '../../../hooks/useForm.ts';
import { layout } from '../../../theme/layout.ts';

interface Props {
  form: Form<BookingFormValues>;
  priceListItems: readonly PriceListItem[];
}

/** The window width that a row needs for each of its chips. With less, the chips form two columns. */
const WINDOW_WIDTH_PER_CHIP = 96;

function ServiceChips({ form, priceListItems }: Props): ReactNode {
  const { priceListItemId, durationMin } = form.values;
  const services = listWalkServices(priceListItems);
  const selectedService = services.find((service) => service.id === priceListItemId);
  const [isCustom, setIsCustom] = useState(selectedService?.durationMin !== Number(durationMin));
  const { width, fontScale } = useWindowDimensions();
  const chipCount = services.length + 1;
  const cellStyle = chipCount * WINDOW_WIDTH_PER_CHIP > width / fontScale ? styles.columnCell : styles.cell;

  return (
    <>
      <View role="radiogroup" aria-label="Service" style={layout.wrappingRow}>
        {services.map((service) => (
          <View key={service.id} style={cellStyle}>
            <Chip
              role="radio"
              label={service.name}
              isSelected={!isCustom && service === selectedService}
              onPress={() => {
                setIsCustom(false);
                form.setFields({ priceListItemId: service.id, durationMin: String(service.durationMin) });
              }}
            />
          </View>
        ))}
        <View style={cellStyle}>
          <Chip
            role="radio"
            label="Other"
            isSelected={isCustom}
            onPress={() => {
              setIsCustom(true);
              form.setFields({ priceListItemId: null });
            }}
          />
        </View>
      </View>
      {isCustom && <TextField label="Length in minutes" kind="integer" {...form.bindText('durationMin')} />}
    </>
  );
}

export function TimingFields({ form, priceListItems }: Props): ReactNode {
  const { values } = form;
  return (
    <Card isCompact>
      <PickerRow label={values.type === 'sit' ? 'Arrives' : 'Starts'}>
        <DateButton
          label="Start date"
          date={values.date}
          onChange={(date) => form.setFields(moveBookingDate(values, date))}
        />
        <TimeButton label="Start time" time={values.time} onChange={(time) => form.setFields({ time })} />
      </PickerRow>
      <Divider bold />
      {values.type === 'walk' ? (
        <ServiceChips form={form} priceListItems={priceListItems} />
      ) : (
        <PickerRow label="Leaves" error={form.getError('sitEndDate')}>
          <DateButton
            label="End date"
            date={values.sitEndDate}
            onChange={(sitEndDate) => form.setFields({ sitEndDate })}
          />
          <TimeButton
            label="End time"
            time={values.sitEndTime}
            onChange={(sitEndTime) => form.setFields({ sitEndTime })}
          />
        </PickerRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
  columnCell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
