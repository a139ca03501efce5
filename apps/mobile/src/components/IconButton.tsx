import { MIN_TOUCH_TARGET, radii } from '@dog-walker/design/tokens.ts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createThemedStyles } from '../theme/createThemedStyles.ts';
import { layout } from '../theme/layout.ts';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

export function IconButton({ icon, label, onPress, isPrimary }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[layout.centered, styles.button, isPrimary && styles.primary]}
    >
      <Icon icon={icon} color={isPrimary ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  primary: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
