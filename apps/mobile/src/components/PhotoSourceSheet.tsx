import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import type { PhotoSource } from '../services/PhotoPicker.ts';
import { ActionSheet } from './ActionSheet.tsx';

interface Props {
  title: string;
  onSelect: (source: PhotoSource) => void;
  /** Defined when there is a photo to remove. */
  onRemove?: () => void;
  onDismiss: () => void;
}

export function PhotoSourceSheet({ title, onSelect, onRemove, onDismiss }: Props): ReactNode {
  return (
    <ActionSheet
      title={title}
      onDismiss={onDismiss}
      actions={[
        { title: 'Take a photo', icon: Camera, onPress: () => onSelect('camera') },
        { title: 'Choose from library', icon: Images, onPress: () => onSelect('library') },
        onRemove !== undefined && { title: 'Remove photo', icon: Trash2, tone: 'error', onPress: onRemove },
      ]}
    />
  );
}
