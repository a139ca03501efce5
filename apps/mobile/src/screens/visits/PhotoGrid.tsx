import { spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { PhotoTile } from '../../components/visits/PhotoTile.tsx';
import { layout } from '../../theme/layout.ts';

export interface GridPhoto {
  photoId: string;
  caption?: BadgeProps;
}

interface Props {
  photos: readonly GridPhoto[];
  onOpen: (photoId: string) => void;
}

export function PhotoGrid({ photos, onOpen }: Props): ReactNode {
  if (photos.length === 0) return null;
  const isAloneInRow = (index: number): boolean => index % 2 === 0 && index === photos.length - 1;
  return (
    <View style={layout.wrappingRow}>
      {photos.map(({ photoId, caption }, index) => (
        <Touchable
          key={photoId}
          aria-label={caption ? `Photo ${index + 1}, ${caption.label}` : `Photo ${index + 1}`}
          onPress={() => onOpen(photoId)}
          style={styles.photo}
        >
          <PhotoTile photoId={photoId} size={{ aspectRatio: isAloneInRow(index) ? 4 / 3 : 1 }} />
          {caption && (
            <View style={styles.caption}>
              <Badge {...caption} />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two to a row. An odd last photo fills its row.
  photo: { flexBasis: '40%', flexGrow: 1 },
  caption: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm, alignItems: 'flex-start' },
});
