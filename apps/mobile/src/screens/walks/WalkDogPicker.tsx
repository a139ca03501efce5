import { radii, spacing } from '@dog-walker/design/tokens.ts';
import { hasMedicalNotes } from '@dog-walker/domain/clients/hasMedicalNotes.ts';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { HouseholdAvatar } from '../../components/dogs/HouseholdAvatar.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import type { VisitDog } from '../../data/visits/listVisitDogs.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';

interface Props {
  visitDogs: readonly VisitDog[];
  selectedKey: string | undefined;
  onSelect: (key: string) => void;
}

const FULL_COLUMN_COUNT = 6;
const MAX_AVATAR_SIZE = 46;
/** The width of a column that the selection ring and the gap to the next column take. */
const AVATAR_MARGIN = 10;

/** Six dogs fit on any phone. With more, half of the seventh is visible, which shows that the row scrolls. */
function calculateColumnWidth(windowWidth: number, dogCount: number): number {
  if (dogCount > FULL_COLUMN_COUNT) return (windowWidth - spacing.md) / (FULL_COLUMN_COUNT + 0.5);
  return (windowWidth - 2 * spacing.md) / FULL_COLUMN_COUNT;
}

export function WalkDogPicker({ visitDogs, selectedKey, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const columnWidth = calculateColumnWidth(useWindowDimensions().width, visitDogs.length);
  const avatarSize = Math.min(MAX_AVATAR_SIZE, Math.floor(columnWidth) - AVATAR_MARGIN);
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label="Dogs on the walk"
      style={styles.picker}
      contentContainerStyle={styles.content}
    >
      {visitDogs.map(({ key, dog }) => {
        const isSelected = key === selectedKey;
        return (
          <Touchable
            key={key}
            role="radio"
            aria-label={hasMedicalNotes(dog) ? `${dog.name}, medical alert` : dog.name}
            aria-checked={isSelected}
            onPress={() => onSelect(key)}
            style={[styles.option, { width: columnWidth }]}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <HouseholdAvatar dogs={[dog]} size={avatarSize} />
            </View>
            <Text
              variant={isSelected ? 'label' : 'caption'}
              color={isSelected ? 'primary' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.name}
            >
              {dog.name}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.md },
  option: { alignItems: 'center' },
  name: { maxWidth: '100%' },
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.surface },
  selectedRing: { borderColor: colors.primary },
}));
