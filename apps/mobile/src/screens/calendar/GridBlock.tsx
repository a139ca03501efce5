import { spacing } from '@dog-walker/design/tokens.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import type { BlockPosition } from './layOutBlocks.ts';

export interface BlockProps<Block extends BlockPosition> {
  block: Block;
  top: number;
  height: number;
  isCompact: boolean;
  onPress: () => void;
}

interface Props extends BlockProps<BlockPosition> {
  variant: keyof typeof textColors;
  accessibleLabel: string;
  /** Shown in the week view. */
  dogNames: readonly string[];
  /** These three are shown in the day view. */
  title: string;
  details: string;
  trailing: ReactNode;
}

const textColors = { scheduled: 'onPrimary', completed: 'primary', requested: 'warning' } as const;

const COMPACT_LINE_HEIGHT = 14;
const MIN_HEIGHT_FOR_DETAILS = 60;
/** At this ratio of the window's width to the font size, "6 dogs" fits a column of the week view. */
const WIDTH_TO_FONT_SIZE_RATIO = 32;

function listCompactLines(dogNames: readonly string[], height: number): readonly string[] {
  const hasRoomForNames = dogNames.length <= 2 && dogNames.length * COMPACT_LINE_HEIGHT + spacing.sm < height;
  return hasRoomForNames ? dogNames : [formatCount(dogNames.length, 'dog')];
}

export function GridBlock(props: Props): ReactNode {
  const { top, height, isCompact, variant } = props;
  const { columnIndex, columnCount } = props.block;
  const styles = useStyles();
  const compactFontSize = Math.min(11, useWindowDimensions().width / WIDTH_TO_FONT_SIZE_RATIO);
  const color = textColors[variant];

  const compactContent = listCompactLines(props.dogNames, height).map((line, index) => (
    <Text
      key={index}
      variant="badge"
      color={color}
      numberOfLines={1}
      ellipsizeMode="clip"
      allowFontScaling={false}
      style={{ fontSize: compactFontSize, lineHeight: COMPACT_LINE_HEIGHT }}
    >
      {line}
    </Text>
  ));
  const fullContent = (
    <View style={[layout.columns, styles.fullContent]}>
      <View style={layout.fill}>
        <Text variant="link" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {props.title}
        </Text>
        {height >= MIN_HEIGHT_FOR_DETAILS && (
          <Text variant="caption" color={color} numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {props.details}
          </Text>
        )}
      </View>
      {columnCount === 1 && props.trailing}
    </View>
  );

  return (
    <View
      style={[
        styles.position,
        { top, height, left: `${(columnIndex / columnCount) * 100}%`, width: `${100 / columnCount}%` },
      ]}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={props.accessibleLabel}
        onPress={props.onPress}
        style={({ pressed }) => [styles.block, styles[variant], pressed && styles.pressedBlock]}
      >
        {isCompact ? compactContent : fullContent}
        {variant === 'completed' && height > 44 && (
          <View style={styles.completedMark}>
            <Icon icon={Check} color="primary" size={isCompact ? 11 : 16} />
          </View>
        )}
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { position: 'absolute', padding: 1 },
  block: { height: '100%', paddingLeft: 3, paddingTop: 3, borderRadius: spacing.sm, overflow: 'hidden' },
  scheduled: { backgroundColor: colors.primary },
  completed: { backgroundColor: colors.primaryContainer },
  requested: {
    paddingLeft: 2,
    paddingTop: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warning,
    backgroundColor: colors.warningContainer,
  },
  pressedBlock: { opacity: 0.6 },
  fullContent: { paddingHorizontal: spacing.sm, paddingTop: 5, alignItems: 'flex-start' },
  completedMark: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
}));
