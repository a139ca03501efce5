import type { Client } from '@dog-walker/domain/model/client.ts';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card.tsx';
import { SwitchField } from '../../../components/form/SwitchField.tsx';
import { updateClient } from '../../../data/clients/clientCommands.ts';
import { useRuntime } from '../../../hooks/AppContext.ts';
import { useAction } from '../../../hooks/useAction.ts';

export function ReminderSwitch({ client }: { client: Client }): ReactNode {
  const { runCommand } = useRuntime();
  const change = useAction((areRemindersEnabled: boolean) =>
    runCommand(updateClient, client.id, { areRemindersEnabled }),
  );
  return (
    <Card>
      <SwitchField
        label="Automatic reminders"
        hint={client.email ? 'At 1, 7 and 14 days overdue' : 'These need an email address'}
        isOn={client.areRemindersEnabled}
        onChange={change.run}
      />
    </Card>
  );
}
