import { buildCallUrl, buildEmailUrl } from '@dog-walker/domain/contactUrls.ts';
import type { Requester } from '@dog-walker/domain/model/schedule.ts';
import { formatPhoneNumber } from '@dog-walker/domain/phoneNumber.ts';
import { formatAddressLine } from '@dog-walker/domain/text.ts';
import Mail from 'lucide-react-native/icons/mail';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { useIsNarrow } from '../../hooks/useIsNarrow.ts';
import { useOpenDirections, useOpenUrl } from '../../hooks/useOpenUrl.ts';

export function RequesterRows({ requester: { name, addressText, email, phone } }: { requester: Requester }): ReactNode {
  const isNarrow = useIsNarrow();
  const openUrl = useOpenUrl();
  const openDirections = useOpenDirections();
  return (
    <RowGroup>
      <ListRow
        title={name}
        subtitle={formatAddressLine(addressText)}
        leading={!isNarrow && <IconTile icon={User} />}
        action={<IconButton icon={Navigation} label="Directions" onPress={() => openDirections(addressText)} />}
      />
      <ListRow
        title="Email"
        subtitle={email}
        leading={!isNarrow && <IconTile icon={Mail} />}
        onPress={() => openUrl(buildEmailUrl(email))}
      />
      {phone !== null && (
        <ListRow
          title="Phone"
          subtitle={formatPhoneNumber(phone)}
          leading={!isNarrow && <IconTile icon={Phone} />}
          onPress={() => openUrl(buildCallUrl(phone))}
        />
      )}
    </RowGroup>
  );
}
