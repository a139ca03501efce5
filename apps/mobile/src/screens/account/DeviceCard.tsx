import { spacing } from '@dog-walker/design/tokens.ts';
import type { DeviceSummary } from '@dog-walker/domain/api/account.ts';
import { formatPastInstant } from '@dog-walker/domain/time/formatDate.ts';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge.tsx';
import { Card } from '../../components/Card.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Text } from '../../components/Text.tsx';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { layout } from '../../theme/layout.ts';

const badgesByStatus: Record<DeviceSummary['status'], BadgeProps> = {
  current: { label: 'This phone', tone: 'primary' },
  signedIn: { label: 'Signed in', tone: 'primary' },
  revoked: { label: 'Signed out', tone: 'neutral' },
};

/** `children` are the buttons for the device. */
export function DeviceCard({ device, children }: { device: DeviceSummary; children: ReactNode }): ReactNode {
  const currentDate = useCurrentDate();
  const badge = badgesByStatus[device.status];
  return (
    <Card>
      <View style={layout.columns}>
        <IconTile icon={Smartphone} tone={badge.tone} />
        <View style={layout.fill}>
          <View style={[layout.wrappingRow, styles.title]}>
            <Text variant="rowTitle" numberOfLines={4} style={layout.shrink}>
              {device.name}
            </Text>
            <Badge {...badge} />
          </View>
          {device.status !== 'current' && (
            <Text variant="caption" color="textMuted">
              Last used {formatPastInstant(device.lastActiveAt, currentDate)}
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {device.invoiceNumberSuffix
              ? `Invoice numbers end in ${device.invoiceNumberSuffix}`
              : 'Invoice numbers have no letter'}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: 'center', justifyContent: 'space-between', rowGap: spacing.xs, marginBottom: 2 },
});
