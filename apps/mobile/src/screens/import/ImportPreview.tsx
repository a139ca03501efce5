import { parseClientCsv } from '@dog-walker/domain/import/parseClientCsv.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { importClients, type ImportTarget } from '../../data/import/importClients.ts';
import type { ClientFile } from '../../data/import/pickClientFile.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { ColumnList } from './ColumnList.tsx';
import { ImportedClientList } from './ImportedClientList.tsx';
import { listProblems } from './listProblems.ts';
import { ProblemList } from './ProblemList.tsx';
import { useClientSelection } from './useClientSelection.ts';

interface Props {
  file: ClientFile;
  target: ImportTarget;
  /** Null returns to choosing a file. */
  onChange: (file: ClientFile | null) => void;
}

export function ImportPreview({ file, target: { existingClients, remainingCount }, onChange }: Props): ReactNode {
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const { showToast } = useOverlays();
  const [section, setSection] = useState<'clients' | 'columns' | 'problems'>(
    file.clients.length > 0 ? 'clients' : 'columns',
  );
  const [initialFile] = useState(file);
  const isImported = useRef(false);
  const selection = useClientSelection(file.clients, existingClients, remainingCount);
  const selectedCount = selection.selectedClients.size;
  const problems = listProblems(file);

  useDiscardConfirmation({ isDirty: selection.isEdited || file !== initialFile, isSaving: () => isImported.current });

  const clientImport = useAction(async () => {
    if (selectedCount === 0) return showToast({ message: 'Nobody is ticked, so there’s nobody to add.' });
    const addedCount = await importClients(runtime, [...selection.selectedClients]);
    isImported.current = true;
    navigation.popTo('Tabs', { screen: 'Clients' });
    showToast({ message: `${formatCount(addedCount, 'client')} added` });
  });

  const sectionOptions = [
    { value: 'clients', label: 'Clients' },
    { value: 'columns', label: 'Columns' },
    { value: 'problems', label: problems.length > 0 ? formatCount(problems.length, 'problem') : 'Problems' },
  ] as const;
  const usedColumnCount = file.columns.filter((column) => column.field).length;
  const header = (
    <>
      <RowGroup>
        <ListRow
          title={file.name}
          subtitle={`${usedColumnCount} of ${formatCount(file.columns.length, 'column')} used`}
          leading={<IconTile icon={FileSpreadsheet} />}
          action={<TextButton label="Change" accessibleLabel="Change file" onPress={() => onChange(null)} />}
        />
      </RowGroup>
      <SegmentedControl label="Preview" options={sectionOptions} value={section} onChange={setSection} />
      {file.clients.length === 0 && (
        <Notice tone="warning" message="No clients found yet. Under Columns, choose the one with the owner’s name." />
      )}
      {section === 'clients' && file.skippedRows.length > 0 && (
        <Notice
          tone="error"
          message={`${formatCount(file.skippedRows.length, 'row')} can’t be added`}
          onPress={() => setSection('problems')}
        />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Check your clients" />}
      footer={
        <Button
          label={selectedCount > 0 ? `Add ${formatCount(selectedCount, 'client')}` : 'Add clients'}
          variant={selectedCount > 0 ? 'primary' : 'neutral'}
          onPress={clientImport.run}
          isPending={clientImport.isPending}
        />
      }
    >
      {section === 'clients' && (
        <ImportedClientList
          clients={file.clients}
          selection={selection}
          remainingCount={remainingCount}
          header={header}
        />
      )}
      {section === 'columns' && (
        <ColumnList
          columns={file.columns}
          header={header}
          onChange={(mapping) => onChange({ ...file, ...parseClientCsv(file.text, mapping) })}
        />
      )}
      {section === 'problems' && <ProblemList problems={problems} header={header} />}
    </Screen>
  );
}
