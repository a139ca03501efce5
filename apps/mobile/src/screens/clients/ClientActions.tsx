import { radii, spacing } from '@dog-walker/design/tokens.ts';
import { buildCallUrl, buildWhatsAppUrl } from '@dog-walker/domain/contactUrls.ts';
import type { Client } from '@dog-walker/domain/model/client.ts';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useOverlays } from '../../hooks/AppContext.ts';
import { useOpenDirections, useOpenUrl } from '../../hooks/useOpenUrl.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';

interface TileProps {
  label: string;
  icon: LucideIcon;
  isAvailable: boolean;
  onPress: () => void;
}

function ActionTile({ label, icon, isAvailable, onPress }: TileProps): ReactNode {
  const styles = useStyles();
  const color = isAvailable ? 'primary' : 'textMuted';
  return (
    <Touchable onPress={onPress} style={[layout.centered, styles.tile, !isAvailable && styles.unavailableTile]}>
      <Icon icon={icon} color={color} />
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ClientActions({ client }: { client: Client }): ReactNode {
  const { id: clientId, phone, addressText } = client;
  const navigation = useStackNavigation();
  const openUrl = useOpenUrl();
  const openDirections = useOpenDirections();
  const { showToast } = useOverlays();

  const offerToAdd = (fieldName: string): void =>
    showToast({
      message: `No ${fieldName} saved.`,
      action: { label: 'Add one', run: () => navigation.navigate('EditClient', { clientId }) },
    });
  const openPhoneUrl = (buildUrl: (e164Number: string) => string): void =>
    phone ? openUrl(buildUrl(phone)) : offerToAdd('phone number');

  return (
    <View style={layout.tightRow}>
      <ActionTile label="Call" icon={Phone} isAvailable={phone !== null} onPress={() => openPhoneUrl(buildCallUrl)} />
      <ActionTile
        label="WhatsApp"
        icon={MessageCircle}
        isAvailable={phone !== null}
        onPress={() => openPhoneUrl(buildWhatsAppUrl)}
      />
      <ActionTile
        label="Directions"
        icon={Navigation}
        isAvailable={addressText !== ''}
        onPress={() => (addressText ? openDirections(addressText) : offerToAdd('address'))}
      />
      <ActionTile
        label="Book"
        icon={CalendarPlus}
        isAvailable
        onPress={() => navigation.navigate('NewBooking', { clientId })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: 56,
    gap: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.primaryContainer,
  },
  unavailableTile: { backgroundColor: colors.surfaceVariant },
}));
