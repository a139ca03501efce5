import { radii } from '@dog-walker/design/tokens.ts';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import { Icon } from '../Icon.tsx';
import { PhotoImage } from '../PhotoImage.tsx';

/** A photo in a rounded frame. `size` sets the frame's dimensions. */
export function PhotoTile({ photoId, size }: { photoId: string; size: ViewStyle }): ReactNode {
  const placeholder = (
    <View style={[layout.fill, layout.centered]}>
      <Icon icon={ImageIcon} color="textMuted" size={26} />
    </View>
  );
  return (
    <View style={[useStyles().frame, size]}>
      <PhotoImage photoId={photoId} fallback={placeholder} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: radii.field, backgroundColor: colors.surfaceVariant, overflow: 'hidden' },
}));
