import { importFields, type ImportField } from '@dog-walker/domain/import/importFields.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip.tsx';
import { Text } from '../../components/Text.tsx';
import { layout } from '../../theme/layout.ts';

const fieldsByGroup: Record<string, ImportField[]> = {
  Owner: ['name', 'firstName', 'lastName', 'email', 'phone'],
  Home: ['address', 'town', 'postcode', 'entryInstructions'],
  Dog: ['dogName', 'dogBreed', 'dogDiet', 'dogBirthDate', 'dogAge', 'dogTemperament', 'dogMedicalNotes'],
  Money: ['walkRate', 'sitRate', 'balance', 'credit'],
  'In an emergency': ['vetName', 'vetPhone', 'emergencyName', 'emergencyPhone', 'emergencyRelation'],
  Other: ['isInactive', 'clientReference', 'dogReference'],
};

export function FieldChoices({
  value,
  onChange,
}: {
  value: ImportField | null;
  onChange: (field: ImportField) => void;
}): ReactNode {
  return Object.entries(fieldsByGroup).map(([groupName, fields]) => (
    <View key={groupName} style={layout.tightStack}>
      <Text variant="label" color="textMuted">
        {groupName}
      </Text>
      <View role="radiogroup" aria-label={groupName} style={layout.wrappingRow}>
        {fields.map((field) => (
          <Chip
            key={field}
            role="radio"
            label={importFields[field].label}
            isSelected={field === value}
            onPress={() => onChange(field)}
          />
        ))}
      </View>
    </View>
  ));
}
