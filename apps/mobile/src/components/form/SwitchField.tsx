import { MIN_TOUCH_TARGET } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { layout } from '../../theme/layout.ts';
import { Text } from '../Text.tsx';
import { Touchable } from '../Touchable.tsx';

interface Props {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row toggles the switch. */
export function SwitchField({ label, hint, isOn, onChange }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <Text variant="rowTitle">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch value={isOn} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_TARGET }, indicator: { pointerEvents: 'none' } });
