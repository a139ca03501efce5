import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dog from 'lucide-react-native/icons/dog';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon.tsx';
import { Text } from '../components/Text.tsx';
import { Touchable } from '../components/Touchable.tsx';
import { createThemedStyles } from '../theme/createThemedStyles.ts';
import { fontFamilies } from '../theme/fonts.ts';
import { layout } from '../theme/layout.ts';

const iconsByRouteName: Record<string, LucideIcon> = {
  Today: Sun,
  Calendar: CalendarDays,
  Clients: Dog,
  Ledger: Wallet,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        const icon = iconsByRouteName[route.name];
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <View style={[layout.centered, styles.indicator, isSelected && styles.selectedIndicator]}>
              {icon && <Icon icon={icon} color={color} size={21} />}
            </View>
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.2} style={!isSelected && styles.label}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.outline,
    flexDirection: 'row',
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, paddingVertical: spacing.sm, alignItems: 'center', gap: 1 },
  indicator: { width: 54, height: 30, borderRadius: radii.pill, overflow: 'hidden' },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  label: { fontFamily: fontFamilies.semibold },
}));
