import { standardRatesFormSchema } from '@dog-walker/domain/forms/priceListForm.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { formatPoundsInput } from '@dog-walker/domain/money.ts';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card.tsx';
import { FieldRow } from '../../components/form/FieldRow.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { TextField } from '../../components/form/TextField.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { updateStandardRates } from '../../data/walker/walkerCommands.ts';
import { getWalker } from '../../data/walker/walkerQueries.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

function StandardRatesForm({ walker }: { walker: Walker }): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const form = useForm({
    schema: standardRatesFormSchema,
    initialValues: {
      defaultWalkRatePence: formatPoundsInput(walker.defaultWalkRatePence),
      extraDogWalkRatePence: formatPoundsInput(walker.extraDogWalkRatePence),
      defaultSitRatePerNightPence: formatPoundsInput(walker.defaultSitRatePerNightPence),
      extraDogSitRatePence: formatPoundsInput(walker.extraDogSitRatePence),
      maxDogsPerWalk: String(walker.maxDogsPerWalk),
    },
    onSubmit: async (_rates, changes) => {
      await runCommand(updateStandardRates, changes);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} header={<StackHeader title="Standard rates" isEditor />} submitLabel="Save rates">
      <SectionHeader title="Walks" />
      <Card>
        <FieldRow>
          <TextField label="Walk, per dog" kind="pounds" {...form.bindText('defaultWalkRatePence')} />
          <TextField
            label="Extra dog, per walk"
            kind="pounds"
            placeholder="Optional"
            {...form.bindText('extraDogWalkRatePence')}
          />
        </FieldRow>
        <Text variant="caption" color="textMuted">
          The extra-dog rate is for a client’s second and further dogs. Without one, each dog pays the full rate.
        </Text>
        <TextField
          label="Most dogs at once"
          kind="integer"
          hint="You’ll be warned when a booking goes over this."
          {...form.bindText('maxDogsPerWalk')}
        />
      </Card>
      <SectionHeader title="Sits" />
      <Card>
        <FieldRow>
          <TextField label="Sit, per night" kind="pounds" {...form.bindText('defaultSitRatePerNightPence')} />
          <TextField
            label="Extra dog, per night"
            kind="pounds"
            placeholder="Optional"
            {...form.bindText('extraDogSitRatePence')}
          />
        </FieldRow>
        <Text variant="caption" color="textMuted">
          Without an extra-dog rate, one nightly rate covers all of a client’s dogs.
        </Text>
      </Card>
    </FormScreen>
  );
}

export function StandardRatesEditorScreen(): ReactNode {
  const query = useScreenQuery(getWalker);
  return query.data ? <StandardRatesForm walker={query.data} /> : <QueryFallbackScreen query={query} />;
}
