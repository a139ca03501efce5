import { spacing, typeScale } from '@dog-walker/design/tokens.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { MedicalMarker } from '../../components/dogs/MedicalMarker.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import type { PositionedBlock } from './layOutBlocks.ts';

export interface BlockProps {
  block: PositionedBlock;
  top: number;
  height: number;
  /** The part of `height` that no later block covers. */
  visibleHeight: number;
  isCompact: boolean;
  onPress: () => void;
}

interface Props extends BlockProps {
  variant: keyof typeof textColors;
  accessibleLabel: string;
  hasMedicalAlert?: boolean;
  /** Shown in a compact block. */
  dogNames: readonly string[];
  /** These three are shown in any other block. */
  title: string;
  details: string;
  trailing: ReactNode;
}

const textColors = { scheduled: 'onPrimary', completed: 'primary', requested: 'warning' } as const;

const COMPACT_LINE_HEIGHT = 14;
const MAX_COMPACT_FONT_SIZE = 11;
const MAX_FONT_SCALE = 1.3;
const FULL_CONTENT_VERTICAL_PADDING = 10;
/** At this ratio of the window's width to the font size, "6 dogs" fits a column of the week view. */
const WIDTH_TO_FONT_SIZE_RATIO = 32;

function listCompactLines(dogNames: readonly string[], height: number): readonly string[] {
  const hasRoomForTwoLines = 2 * COMPACT_LINE_HEIGHT + spacing.sm < height;
  return dogNames.length <= (hasRoomForTwoLines ? 2 : 1) ? dogNames : [formatCount(dogNames.length, 'dog')];
}

function CompactContent({ dogNames, visibleHeight, variant }: Props): ReactNode {
  const styles = useStyles();
  const fontSize = Math.min(MAX_COMPACT_FONT_SIZE, useWindowDimensions().width / WIDTH_TO_FONT_SIZE_RATIO);
  return (
    <>
      {listCompactLines(dogNames, visibleHeight).map((line, index) => (
        <Text
          key={index}
          variant="badge"
          color={textColors[variant]}
          numberOfLines={1}
          ellipsizeMode="clip"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: COMPACT_LINE_HEIGHT }}
        >
          {line}
        </Text>
      ))}
      {variant === 'completed' && (
        <View style={styles.compactCheck}>
          <Icon icon={Check} color="primary" size={11} />
        </View>
      )}
    </>
  );
}

function FullContent({ block, height, variant, hasMedicalAlert, title, details, trailing }: Props): ReactNode {
  const styles = useStyles();
  const color = textColors[variant];
  const lineHeight = typeScale.caption.lineHeight * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // The title takes the first line.
  const detailLineCount = Math.floor((height - FULL_CONTENT_VERTICAL_PADDING) / lineHeight) - 1;
  return (
    <View style={[layout.columns, styles.fullContent]}>
      <View style={layout.fill}>
        <View style={styles.titleRow}>
          <Text
            variant="link"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={layout.shrink}
          >
            {title}
          </Text>
          {hasMedicalAlert && <MedicalMarker />}
          {variant === 'completed' && <Icon icon={Check} color="primary" size={16} />}
        </View>
        {detailLineCount > 0 && (
          <Text variant="caption" color={color} numberOfLines={detailLineCount} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {details}
          </Text>
        )}
      </View>
      {block.columnCount === 1 && trailing}
    </View>
  );
}

export function GridBlock(props: Props): ReactNode {
  const { top, height, isCompact, variant, hasMedicalAlert } = props;
  const { columnIndex, columnCount } = props.block;
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        { top, height, left: `${(columnIndex / columnCount) * 100}%`, width: `${100 / columnCount}%` },
      ]}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={props.accessibleLabel}
        onPress={props.onPress}
        style={({ pressed }) => [styles.block, styles[variant], pressed && styles.pressedBlock]}
      >
        {isCompact ? <CompactContent {...props} /> : <FullContent {...props} />}
      </Pressable>
      {isCompact && hasMedicalAlert && <MedicalMarker style={styles.cornerMarker} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The padding outlines a block against one that it covers.
  frame: { position: 'absolute', padding: 1, borderRadius: spacing.sm + 1, backgroundColor: colors.surface },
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
  compactCheck: { marginTop: -2, marginLeft: 1 },
  cornerMarker: { position: 'absolute', top: -spacing.sm, right: 0 },
  fullContent: { paddingHorizontal: spacing.sm, paddingTop: 5, alignItems: 'flex-start' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
