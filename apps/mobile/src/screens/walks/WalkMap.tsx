import { MIN_TOUCH_TARGET, radii, spacing } from '@dog-walker/design/tokens.ts';
import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ToastOutlet } from '../../components/screen/ToastOutlet.tsx';
import { Text } from '../../components/Text.tsx';
import { RouteView } from '../../components/visits/RouteView.tsx';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { useLocationAccess } from '../../hooks/useLocationAccess.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import type { LocationAccess } from '../../services/LocationService.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import { LocationAccessCard } from './LocationAccessCard.tsx';

function getTrackingStatus(
  access: LocationAccess,
  hasFix: boolean,
  isOnline: boolean,
): { label: string; icon: LucideIcon } {
  if (access !== 'precise') return { label: 'Timing only', icon: LocateOff };
  if (!hasFix) return { label: 'Finding your position…', icon: Locate };
  return isOnline
    ? { label: 'Recording route', icon: LocateFixed }
    : { label: 'No signal · still recording', icon: CloudOff };
}

/** The upper part of Live walk. The panel below overlaps it by `radii.sheet`. */
export function WalkMap({ points, onStop }: { points: readonly RoutePoint[]; onStop: () => void }): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const headerTop = useSafeAreaInsets().top + spacing.xs;
  const { data: access = 'precise', refetch: refreshAccess } = useLocationAccess(true);
  const status = getTrackingStatus(access, points.length > 0, useIsOnline());
  const coveredInsets = useMemo(() => ({ top: headerTop + MIN_TOUCH_TARGET, bottom: radii.sheet }), [headerTop]);

  return (
    <View style={[styles.map, { paddingTop: headerTop }]}>
      <RouteView points={points} isInteractive coveredInsets={coveredInsets} />
      <View style={styles.header}>
        <IconButton icon={ChevronDown} label="Hide walk" onPress={() => navigation.goBack()} />
        <View accessible aria-live="polite" style={styles.status}>
          <Icon icon={status.icon} size={15} />
          <Text variant="label" maxFontSizeMultiplier={1.3} style={layout.shrink}>
            {status.label}
          </Text>
        </View>
        <IconButton icon={Plus} label="Add a dog" onPress={() => navigation.navigate('AddWalkDog')} />
      </View>
      {access !== 'precise' && (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.prompt}>
          <LocationAccessCard
            access={access}
            onAccessChange={refreshAccess}
            onLogWithoutRoute={points.length > 1 ? undefined : onStop}
          />
        </ScrollView>
      )}
      {access === 'precise' && points.length === 0 && (
        <View style={[layout.fill, layout.centered, styles.placeholder]}>
          <Icon icon={Footprints} color="primary" size={36} />
          <Text color="textMuted" maxFontSizeMultiplier={1.3} style={layout.centeredText}>
            Set off when you like. Your route appears here once GPS finds you.
          </Text>
        </View>
      )}
      <View style={styles.toast}>
        <ToastOutlet />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { flex: 1, marginBottom: -radii.sheet, paddingBottom: radii.sheet },
  header: {
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  status: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    // A shadow instead of a border, because the longest label needs the full width at 320 points.
    boxShadow: `0 0 0 1px ${colors.outline}`,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    backgroundColor: colors.surface,
  },
  prompt: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, justifyContent: 'center' },
  placeholder: { maxWidth: 260, alignSelf: 'center', gap: spacing.md },
  toast: { position: 'absolute', left: 0, right: 0, bottom: radii.sheet },
}));
