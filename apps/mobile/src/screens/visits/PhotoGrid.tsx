import { spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { PhotoTile } from '../../components/visits/PhotoTile.tsx';
import { layout } from '../../theme/layout.ts';

interface Props {
  photos: readonly { photoId: string; caption?: string }[];
  onOpen: (photoId: string) => void;
}

const TILE_HEIGHT = 168;

export function PhotoGrid({ photos, onOpen }: Props): ReactNode {
  if (photos.length === 0) return null;
  return (
    <View style={layout.wrappingRow}>
      {photos.map(({ photoId, caption }, index) => (
        <Touchable
          key={photoId}
          aria-label={caption ? `Photo ${index + 1}, ${caption}` : `Photo ${index + 1}`}
          onPress={() => onOpen(photoId)}
          style={styles.photo}
        >
          <PhotoTile photoId={photoId} size={{ height: TILE_HEIGHT }} />
          {caption ? (
            <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.caption}>
              {caption}
            </Text>
          ) : null}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two to a row. An odd last photo fills its row.
  photo: { flexBasis: '40%', flexGrow: 1, gap: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
});
