import { MIN_TOUCH_TARGET, radii, spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { Text } from '../Text.tsx';
import { Touchable } from '../Touchable.tsx';

interface Props {
  /** For screen readers. */
  label: string;
  valueText: string;
  onPress: () => void;
}

export function PickerButton({ label, valueText, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={`${label}, ${valueText}`} onPress={onPress} style={useStyles().button}>
      <Text variant="rowTitle" isTabular maxFontSizeMultiplier={1.6}>
        {valueText}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
