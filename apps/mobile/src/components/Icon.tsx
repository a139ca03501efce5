import type { ColorRole } from '@dog-walker/design/tokens.ts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/useColors.ts';

interface Props {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 20 }: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
