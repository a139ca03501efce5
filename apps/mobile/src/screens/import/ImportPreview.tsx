import { parseClientCsv } from '@dog-walker/domain/import/parseClientCsv.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import FileUp from 'lucide-react-native/icons/file-up';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { Text } from '../../components/Text.tsx';
import { importClients, type ImportTarget } from '../../data/import/importClients.ts';
import type { ClientFile } from '../../data/import/pickClientFile.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';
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
  const header = (
    <>
      <SegmentedControl label="Preview" options={sectionOptions} value={section} onChange={setSection} />
      {file.clients.length === 0 && (
        <Notice tone="warning" message="No clients found yet. Under Columns, choose the one with the owner’s name." />
      )}
    </>
  );
  const clientsFooter = (
    <>
      {file.skippedRows.length > 0 && (
        <Notice
          tone="error"
          message={`${formatCount(file.skippedRows.length, 'row')} can’t be added`}
          onPress={() => setSection('problems')}
        />
      )}
      <Text variant="caption" color="textMuted" numberOfLines={3} style={layout.centeredText}>
        From {file.name}
      </Text>
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title="Check your clients"
          action={<IconButton icon={FileUp} label="Change file" onPress={() => onChange(null)} />}
        />
      }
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
          footer={clientsFooter}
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
