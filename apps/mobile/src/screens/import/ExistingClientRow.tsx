import type { ImportedClient } from '@dog-walker/domain/import/ImportedClient.ts';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon.tsx';
import { ListRow } from '../../components/ListRow.tsx';

export function ExistingClientRow({ client }: { client: ImportedClient }): ReactNode {
  return (
    <ListRow
      title={client.name}
      subtitle="Already your client"
      leading={<Icon icon={UserCheck} color="textMuted" size={26} />}
    />
  );
}
