import { priceListItemFormSchema } from '@dog-walker/domain/forms/priceListForm.ts';
import type { PriceListItem } from '@dog-walker/domain/model/walker.ts';
import { formatPoundsInput } from '@dog-walker/domain/money.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card.tsx';
import { FieldRow } from '../../components/form/FieldRow.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { SwitchField } from '../../components/form/SwitchField.tsx';
import { TextField } from '../../components/form/TextField.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { createPriceListItem, deletePriceListItem, updatePriceListItem } from '../../data/walker/priceListCommands.ts';
import { findRow } from '../../database/readRows.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useUndoableCommand } from '../../hooks/useUndoableCommand.ts';

function PriceListItemForm({ item }: { item: PriceListItem | null }): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const runUndoableCommand = useUndoableCommand();
  const form = useForm({
    schema: priceListItemFormSchema,
    initialValues: {
      name: item?.name ?? '',
      durationMin: String(item?.durationMin ?? ''),
      ratePence: formatPoundsInput(item?.ratePence ?? null),
      extraDogRatePence: formatPoundsInput(item?.extraDogRatePence ?? null),
      isTracked: item?.isTracked ?? true,
    },
    onSubmit: async (details, changes) => {
      await (item ? runCommand(updatePriceListItem, item.id, changes) : runCommand(createPriceListItem, details));
      navigation.goBack();
    },
  });
  const removal = useAction(({ id, name }: PriceListItem) =>
    form.runSave(async () => {
      await runUndoableCommand(`${name} removed. Existing bookings keep its price.`, deletePriceListItem, id);
      navigation.goBack();
    }),
  );

  return (
    <FormScreen
      form={form}
      header={<StackHeader title={item ? 'Edit service' : 'New service'} isEditor />}
      submitLabel="Save service"
    >
      <Card>
        <TextField label="Name" placeholder="Pop-in, day care, 30 min walk" {...form.bindText('name')} />
        <TextField label="Length in minutes" kind="integer" {...form.bindText('durationMin')} />
        <FieldRow>
          <TextField label="Rate, per dog" kind="pounds" {...form.bindText('ratePence')} />
          <TextField label="Extra dog" kind="pounds" placeholder="Optional" {...form.bindText('extraDogRatePence')} />
        </FieldRow>
      </Card>
      <Card>
        <SwitchField
          label="This is a walk"
          hint="Walks can record a route and join a group. Turn off for pop-ins and day care."
          isOn={form.values.isTracked}
          onChange={(isTracked) => form.setFields({ isTracked })}
        />
      </Card>
      {item && <TextButton label="Remove from price list" color="error" onPress={() => removal.run(item)} />}
    </FormScreen>
  );
}

export function PriceListItemEditorScreen({ route }: StaticScreenProps<{ itemId?: string }>): ReactNode {
  const { itemId = null } = route.params;
  const query = useScreenQuery(findRow<'priceListItem'>, 'priceListItem', itemId);
  if (itemId && !query.data) return <QueryFallbackScreen query={query} recordName="service" />;
  return <PriceListItemForm item={query.data ?? null} />;
}
