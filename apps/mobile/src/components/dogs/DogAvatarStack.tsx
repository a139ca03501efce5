import { radii, type ColorRole } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors.ts';
import { DogAvatar, type AvatarDog } from './DogAvatar.tsx';

interface Props {
  dogs: readonly AvatarDog[];
  size: number;
  /** The colour behind the stack, which separates the avatars. */
  backgroundColor?: ColorRole;
}

export function DogAvatarStack({ dogs, size, backgroundColor = 'surface' }: Props): ReactNode {
  const ringStyle = { backgroundColor: useColors()[backgroundColor] };
  if (dogs.length === 0) return <DogAvatar dog={undefined} size={size} />;
  return (
    <View style={styles.stack}>
      {dogs.map((dog, index) => (
        <View key={dog.id} style={[styles.ring, ringStyle, index > 0 && { marginLeft: -size * 0.3 }]}>
          <DogAvatar dog={dog} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', margin: -2 },
  ring: { padding: 2, borderRadius: radii.pill },
});
