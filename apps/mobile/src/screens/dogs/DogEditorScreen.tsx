import { createDogFormSchema, getDogFormValues } from '@dog-walker/domain/forms/dogForm.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { TextField } from '../../components/form/TextField.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { createDog, updateDog } from '../../data/dogs/dogCommands.ts';
import { findRow } from '../../database/readRows.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { DogAgeField } from './DogAgeField.tsx';
import { DogArchiveButton } from './DogArchiveButton.tsx';
import { DogDeleteButton } from './DogDeleteButton.tsx';
import { DogPhotoField } from './DogPhotoField.tsx';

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
  const { photoUri } = form.values;

  return (
    <FormScreen form={form} header={<StackHeader title={dog?.name ?? 'New dog'} isEditor />} submitLabel="Save dog">
      <DogPhotoField dogId={dog?.id} photoUri={photoUri} onChange={(uri) => form.setFields({ photoUri: uri })} />
      <Card>
        <TextField label="Name" kind="name" {...form.bindText('name')} />
        <TextField label="Breed" kind="name" {...form.bindText('breed')} />
        <DogAgeField form={form} />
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
          <DogDeleteButton dog={dog} form={form} />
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
