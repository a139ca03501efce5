import { buildCallUrl, buildEmailUrl } from '@dog-walker/domain/contactUrls.ts';
import { formatPhoneNumber } from '@dog-walker/domain/phoneNumber.ts';
import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { EntryInstructionsRow } from '../../components/clients/EntryInstructionsRow.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import type { ClientProfile } from '../../data/clients/clientQueries.ts';
import { useOpenUrl } from '../../hooks/useOpenUrl.ts';

interface PhoneRowProps {
  title: string;
  description?: string;
  phone: string | null;
  icon: LucideIcon;
}

function PhoneRow({ title, description, phone, icon }: PhoneRowProps): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      title={title}
      subtitle={compact([description, phone && formatPhoneNumber(phone)]).join(' · ')}
      leading={<IconTile icon={icon} />}
      trailingIcon={phone ? Phone : undefined}
      onPress={phone ? () => openUrl(buildCallUrl(phone)) : undefined}
    />
  );
}

export function ClientContactRows({ client }: { client: ClientProfile }): ReactNode {
  const { phone, email, vetName, vetPhone } = client;
  const openUrl = useOpenUrl();
  return (
    <RowGroup>
      <EntryInstructionsRow client={client} />
      {phone !== null && <PhoneRow title="Phone" phone={phone} icon={Smartphone} />}
      {email !== null && (
        <ListRow
          title="Email"
          subtitle={email}
          leading={<IconTile icon={Mail} />}
          onPress={() => openUrl(buildEmailUrl(email))}
        />
      )}
      {(vetName ?? vetPhone) !== null && (
        <PhoneRow
          title={vetName ?? 'Vet'}
          description={vetName ? 'Vet' : undefined}
          phone={vetPhone}
          icon={Stethoscope}
        />
      )}
      {client.emergencyContacts.map((contact) => (
        <PhoneRow
          key={contact.id}
          title={compact([contact.name, contact.relation]).join(', ')}
          description="Emergency"
          phone={contact.phone}
          icon={LifeBuoy}
        />
      ))}
    </RowGroup>
  );
}
