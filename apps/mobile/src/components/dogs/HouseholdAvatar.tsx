import { radii } from '@dog-walker/design/tokens.ts';
import { hasMedicalNotes } from '@dog-walker/domain/clients/hasMedicalNotes.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { Icon } from '../Icon.tsx';
import { DogAvatar } from './DogAvatar.tsx';

/** One of `dogs`. A dog with medical notes has priority, and is marked. */
export function HouseholdAvatar({ dogs, size }: { dogs: readonly Dog[]; size?: number }): ReactNode {
  const styles = useStyles();
  const alertDog = dogs.find(hasMedicalNotes);
  return (
    <View>
      <DogAvatar dog={alertDog ?? dogs[0]} size={size} />
      {alertDog && (
        <View role="img" aria-label="Medical alert" style={styles.marker}>
          <Icon icon={Pill} color="onError" size={10} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    position: 'absolute',
    right: -4,
    bottom: -3,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.error,
  },
}));
