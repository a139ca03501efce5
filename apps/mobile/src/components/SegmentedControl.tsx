import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles.ts';
import { layout } from '../theme/layout.ts';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface Props<Value> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[layout.centered, styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="link"
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.4}
              style={layout.centeredText}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: TRACK_PADDING,
    borderRadius: radii.field,
    flexDirection: 'row',
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surface, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
}));
