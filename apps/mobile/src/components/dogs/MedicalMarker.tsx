import { radii } from '@dog-walker/design/tokens.ts';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { Icon } from '../Icon.tsx';

/** Marks a medical alert where there is no room for an avatar. The control around it names the alert to screen readers. */
export function MedicalMarker({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.marker, style]}>
      <Icon icon={Pill} color="onError" size={9} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
