import type { TimeOffDetails } from '@dog-walker/domain/forms/timeOffForm.ts';
import { addDays, countDaysBetween } from '@dog-walker/domain/time/calendarDate.ts';
import { useState, type ReactNode } from 'react';
import { Card } from '../../components/Card.tsx';
import { ClientPickerSheet } from '../../components/clients/ClientPickerSheet.tsx';
import { DateButton } from '../../components/form/DateButton.tsx';
import { PickerButton } from '../../components/form/PickerButton.tsx';
import { PickerRow } from '../../components/form/PickerRow.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { listClients } from '../../data/clients/clientQueries.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import type { Form } from '../../hooks/useForm.ts';

const subjectOptions = [
  { value: 'walker', label: 'I’m away' },
  { value: 'client', label: 'A client is away' },
] as const;

export function TimeOffFields({ form }: { form: Form<TimeOffDetails> }): ReactNode {
  const { clientId, startDate, endDate } = form.values;
  const clients = useScreenQuery(listClients).data ?? [];
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const client = clients.find(({ id }) => id === clientId);
  return (
    <>
      <SegmentedControl
        label="Who is away"
        options={subjectOptions}
        value={clientId ? 'client' : 'walker'}
        onChange={(subject) => (subject === 'client' ? setIsPickerOpen(true) : form.setFields({ clientId: null }))}
      />
      <Card>
        {client && (
          <PickerRow label="Client">
            <PickerButton label="Client" valueText={client.name} onPress={() => setIsPickerOpen(true)} />
          </PickerRow>
        )}
        <PickerRow label="First day">
          <DateButton
            label="First day"
            date={startDate}
            onChange={(date) =>
              form.setFields({ startDate: date, endDate: addDays(endDate, countDaysBetween(startDate, date)) })
            }
          />
        </PickerRow>
        <PickerRow label="Last day" error={form.getError('endDate')}>
          <DateButton label="Last day" date={endDate} onChange={(date) => form.setFields({ endDate: date })} />
        </PickerRow>
      </Card>
      {isPickerOpen && (
        <ClientPickerSheet
          clients={clients}
          onSelect={({ id }) => form.setFields({ clientId: id })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
