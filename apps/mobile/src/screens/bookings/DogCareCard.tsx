import type { Dog } from '@dog-walker/domain/model/client.ts';
import Bone from 'lucide-react-native/icons/bone';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { describeDog } from '../../components/dogs/describeDog.ts';
import { HouseholdAvatar } from '../../components/dogs/HouseholdAvatar.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { layout } from '../../theme/layout.ts';

/** What the walker needs to know about a dog before opening the door. Renders nothing for a name alone. */
export function DogCareCard({ dog }: { dog: Dog }): ReactNode {
  const summary = describeDog(dog, useCurrentDate());
  const careNotes = [
    { label: 'Temperament', icon: Smile, text: dog.temperament },
    { label: 'Diet', icon: Bone, text: dog.diet },
  ].filter((note) => note.text !== '');
  if (summary === '' && careNotes.length === 0) return null;

  return (
    <Card>
      <View accessible style={layout.row}>
        <HouseholdAvatar dogs={[dog]} />
        <View style={layout.fill}>
          <Text variant="rowTitle">{dog.name}</Text>
          {summary !== '' && (
            <Text variant="caption" color="textMuted">
              {summary}
            </Text>
          )}
        </View>
      </View>
      {careNotes.map(({ label, icon, text }) => (
        <View key={label} accessible aria-label={`${label}: ${text}`} style={layout.tightRow}>
          <Icon icon={icon} color="textMuted" size={17} />
          <Text style={layout.fill}>{text}</Text>
        </View>
      ))}
    </Card>
  );
}
