import { spacing } from '@dog-walker/design/tokens.ts';
import type { ImportedClient } from '@dog-walker/domain/import/ImportedClient.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { formatPhoneNumber } from '@dog-walker/domain/phoneNumber.ts';
import { formatCount, getStreet } from '@dog-walker/domain/text.ts';
import { compact, partition } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import PawPrint from 'lucide-react-native/icons/paw-print';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { useIsNarrow } from '../../hooks/useIsNarrow.ts';
import { layout } from '../../theme/layout.ts';

interface Props {
  client: ImportedClient;
  isSelected: boolean;
  onToggle: () => void;
}

function listBadges(client: ImportedClient): BadgeProps[] {
  const { dogs, walkRatePence, problems } = client;
  const balancePence = client.openingBalancePence ?? 0;
  return compact<BadgeProps | false>([
    dogs.length > 0 && { label: formatDogNames(dogs), tone: 'primary', icon: PawPrint },
    walkRatePence !== null && { label: `${formatPence(walkRatePence)} a walk` },
    balancePence > 0 && { label: `Owes ${formatPence(balancePence)}` },
    balancePence < 0 && { label: `${formatPence(-balancePence)} credit` },
    client.entryInstructions !== '' && { label: 'Entry code', icon: KeyRound },
    client.isInactive && { label: 'Inactive' },
    problems.length > 0 && { label: formatCount(problems.length, 'problem'), tone: 'warning', icon: TriangleAlert },
  ]);
}

export function ImportedClientRow({ client, isSelected, onToggle }: Props): ReactNode {
  const isNarrow = useIsNarrow();
  const contacts = compact([formatPhoneNumber(client.phone ?? ''), client.email ?? getStreet(client.addressText)]);
  const badges = listBadges(client);
  // Badges would take a line each on a narrow row, so there the neutral ones join the caption.
  const [captionBadges, drawnBadges] = partition(badges, (badge) => isNarrow && !badge.tone);
  const captionParts = [...contacts.slice(0, isNarrow ? 1 : 2), ...captionBadges.map((badge) => badge.label)];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[client.name, ...contacts, ...badges.map((badge) => badge.label)].join(', ')}
      onPress={onToggle}
      style={[layout.columns, styles.row]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'primary' : 'textMuted'} size={26} />
      <View style={layout.fill}>
        <Text variant="rowTitle" numberOfLines={2}>
          {client.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {captionParts.join(' · ') || 'No contact details'}
        </Text>
        {drawnBadges.length > 0 && (
          <View style={[layout.wrappingRow, styles.badges]}>
            {drawnBadges.map((badge, index) => (
              <Badge key={index} {...badge} />
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  badges: { marginTop: 6, gap: spacing.xs },
});
