import { getDogAvatarSvg } from '@dog-walker/design/dogAvatars.ts';
import { radii } from '@dog-walker/design/tokens.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import { parsePhotoId } from '@dog-walker/domain/photoUri.ts';
import { memoize } from 'es-toolkit';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import { Icon } from '../Icon.tsx';
import { PhotoImage } from '../PhotoImage.tsx';

export type AvatarDog = Pick<Dog, 'id' | 'photoUri'>;

const parseSvg = memoize((svg: string) => parse(svg));

/** The dog's photo, or else its drawing. Without `dog`, a paw print. */
export function DogAvatar({ dog, size = 42 }: { dog: AvatarDog | undefined; size?: number }): ReactNode {
  const frameStyle = [useStyles().frame, { width: size, height: size }];
  if (!dog) {
    return (
      <View style={[frameStyle, layout.centered]}>
        <Icon icon={PawPrint} color="textMuted" size={size / 2} />
      </View>
    );
  }
  const photoId = parsePhotoId(dog.photoUri);
  const drawing = <SvgAst ast={parseSvg(getDogAvatarSvg(dog.id))} override={{ width: size, height: size }} />;
  return (
    <View aria-hidden style={frameStyle}>
      {photoId ? <PhotoImage photoId={photoId} fallback={drawing} /> : drawing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: radii.pill, backgroundColor: colors.surfaceVariant, overflow: 'hidden' },
}));
