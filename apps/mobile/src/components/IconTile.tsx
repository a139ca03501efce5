import { radii } from '@dog-walker/design/tokens.ts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../theme/layout.ts';
import { tones, type Tone } from '../theme/tones.ts';
import { useColors } from '../theme/useColors.ts';
import { Icon } from './Icon.tsx';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'primary', isLarge }: Props): ReactNode {
  const backgroundColor = useColors()[tones[tone].container];
  const size = isLarge ? 72 : 38;
  const borderRadius = isLarge ? radii.hero : radii.tile;
  return (
    <View style={[layout.centered, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon icon={icon} color={tones[tone].content} size={isLarge ? 32 : 20} />
    </View>
  );
}
