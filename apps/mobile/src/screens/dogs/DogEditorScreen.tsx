import { createDogFormSchema, getDogFormValues } from '@dog-walker/domain/forms/dogForm.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import { addDays } from '@dog-walker/domain/time/calendarDate.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { DateButton } from '../../components/form/DateButton.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { PickerRow } from '../../components/form/PickerRow.tsx';
import { TextField } from '../../components/form/TextField.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { createDog, updateDog } from '../../data/dogs/dogCommands.ts';
import { findRow } from '../../database/readRows.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { DogArchiveButton } from './DogArchiveButton.tsx';
import { DogDeleteButton } from './DogDeleteButton.tsx';
import { DogPhotoField } from './DogPhotoField.tsx';

const ageOptions = [
  { value: 'age', label: 'Age' },
  { value: 'birthDate', label: 'Date of birth' },
] as const;

function DogForm({ clientId, dog }: { clientId: string; dog: Dog | null }): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const currentDate = useCurrentDate();
  const form = useForm({
    schema: createDogFormSchema(currentDate),
    initialValues: getDogFormValues(dog, currentDate),
    onSubmit: async (details, changes) => {
      await (dog ? runCommand(updateDog, dog.id, changes) : runCommand(createDog, clientId, details));
      navigation.goBack();
    },
  });
  const { birthDate, photoUri } = form.values;

  return (
    <FormScreen form={form} header={<StackHeader title={dog?.name ?? 'New dog'} isEditor />} submitLabel="Save dog">
      <DogPhotoField dogId={dog?.id} photoUri={photoUri} onChange={(uri) => form.setFields({ photoUri: uri })} />
      <Card>
        <TextField label="Name" kind="name" {...form.bindText('name')} />
        <TextField label="Breed" kind="name" {...form.bindText('breed')} />
        <SegmentedControl
          label="How to record the age"
          options={ageOptions}
          value={birthDate ? 'birthDate' : 'age'}
          onChange={(option) =>
            form.setFields({ birthDate: option === 'age' ? null : (dog?.birthDate ?? addDays(currentDate, -365)) })
          }
        />
        {birthDate ? (
          <PickerRow label="Born" error={form.getError('birthDate')}>
            <DateButton label="Born" date={birthDate} onChange={(date) => form.setFields({ birthDate: date })} />
          </PickerRow>
        ) : (
          <TextField label="Age in years" kind="decimal" {...form.bindText('ageYears')} />
        )}
      </Card>
      <SectionHeader title="Good to know" />
      <Card>
        <TextField
          label="Medical notes"
          kind="paragraph"
          hint="Shown as an alert on every booking."
          {...form.bindText('medicalNotes')}
        />
        <TextField
          label="Temperament"
          kind="paragraph"
          placeholder="Friendly, pulls, nervous of bikes"
          {...form.bindText('temperament')}
        />
        <TextField label="Diet" kind="paragraph" placeholder="Meals and treats" {...form.bindText('diet')} />
      </Card>
      {dog && (
        <View>
          <DogArchiveButton dog={dog} />
          <DogDeleteButton dog={dog} />
        </View>
      )}
    </FormScreen>
  );
}

export function DogEditorScreen({ route }: StaticScreenProps<{ clientId: string; dogId?: string }>): ReactNode {
  const { clientId, dogId = null } = route.params;
  const query = useScreenQuery(findRow<'dog'>, 'dog', dogId);
  if (dogId && !query.data) return <QueryFallbackScreen query={query} recordName="dog" />;
  return <DogForm clientId={clientId} dog={query.data ?? null} />;
}
