import { formatPence } from '@dog-walker/domain/money.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { sumBy } from 'es-toolkit';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card.tsx';
import { IconTile } from '../../../components/IconTile.tsx';
import { ProgressBar } from '../../../components/ProgressBar.tsx';
import { Text } from '../../../components/Text.tsx';
import type { SendListItem } from '../../../data/invoices/sendList.ts';
import { layout } from '../../../theme/layout.ts';

/** `hint` says what happens next while any invoice is unsent. */
export function SendProgress({ items, hint }: { items: readonly SendListItem[]; hint: string }): ReactNode {
  const sentCount = items.filter((item) => item.sendStatus === 'sent').length;
  const isComplete = sentCount === items.length;
  const totalText = formatPence(sumBy(items, (item) => item.totalPence));
  const progressText =
    sentCount === 0 ? `${formatCount(items.length, 'invoice')} to send` : `${sentCount} of ${items.length} sent`;
  return (
    <Card>
      <View style={layout.row}>
        {isComplete && <IconTile icon={PartyPopper} />}
        <View accessible aria-live="polite" style={[layout.fill, layout.tightStack]}>
          <Text variant="headline">{isComplete ? 'All sent' : progressText}</Text>
          <Text color="textMuted">{isComplete ? `That’s ${totalText} invoiced.` : hint}</Text>
        </View>
      </View>
      <ProgressBar label="Invoices sent" fraction={isComplete ? 1 : sentCount / items.length} />
    </Card>
  );
}
