import { formatPhotoUri } from '@dog-walker/domain/photoUri.ts';
import { useState, type ReactNode } from 'react';
import { NIL as NIL_UUID } from 'uuid';
import { DogAvatar } from '../../components/dogs/DogAvatar.tsx';
import { PhotoSourceSheet } from '../../components/PhotoSourceSheet.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useAction } from '../../hooks/useAction.ts';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.ts';
import type { PhotoSource } from '../../services/PhotoPicker.ts';
import { layout } from '../../theme/layout.ts';

interface Props {
  /** Undefined for a dog that has not been saved. */
  dogId: string | undefined;
  photoUri: string | null;
  onChange: (photoUri: string | null) => void;
}

export function DogPhotoField({ dogId, photoUri, onChange }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickPhotos = usePhotoPicker();
  const photoPick = useAction(async (source: PhotoSource) => {
    const [photoId] = await pickPhotos(source, 1);
    if (photoId) onChange(formatPhotoUri(photoId));
  });
  const hasImage = dogId !== undefined || photoUri !== null;

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={[layout.centered, layout.tightStack]}>
        <DogAvatar dog={hasImage ? { id: dogId ?? NIL_UUID, photoUri } : undefined} size={96} />
        <Text variant="link" color="primary">
          {photoUri ? 'Change photo' : 'Add photo'}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <PhotoSourceSheet
          title="Photo"
          onSelect={photoPick.run}
          onRemove={photoUri ? () => onChange(null) : undefined}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
