import { MIN_TOUCH_TARGET, radii, spacing } from '@dog-walker/design/tokens.ts';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout.ts';
import { tones, type Tone } from '../theme/tones.ts';
import { useColors } from '../theme/useColors.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  message: string;
  tone: Tone;
  icon?: LucideIcon;
  maxLineCount?: number;
  onPress?: () => void;
}

export function Notice({ message, tone, icon = CircleAlert, maxLineCount, onPress }: Props): ReactNode {
  const { content: color, container } = tones[tone];
  const style = [layout.tightRow, styles.notice, { backgroundColor: useColors()[container] }];
  const content = (
    <>
      <Icon icon={icon} color={color} size={17} />
      <Text variant={onPress ? 'link' : 'label'} color={color} numberOfLines={maxLineCount} style={layout.fill}>
        {message}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[style, styles.touchable]}>
      {content}
      <Icon icon={ChevronRight} color={color} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: 9, borderRadius: radii.field },
  touchable: { minHeight: MIN_TOUCH_TARGET },
});
