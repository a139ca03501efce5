import { importFields, type ColumnMapping, type ImportField } from '@dog-walker/domain/import/importFields.ts';
import type { ImportColumn } from '@dog-walker/domain/import/parseClientCsv.ts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Icon } from '../../components/Icon.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowList } from '../../components/RowList.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { Text } from '../../components/Text.tsx';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { layout } from '../../theme/layout.ts';
import { FieldChoices } from './FieldChoices.tsx';

interface Props {
  columns: readonly ImportColumn[];
  header: ReactNode;
  onChange: (mapping: ColumnMapping) => void;
}

function getColumnTitle({ heading, index }: ImportColumn): string {
  return heading || `Column ${index + 1}`;
}

function getFieldLabel(field: ImportField | null): string {
  return field ? importFields[field].label : 'Left out';
}

function describeExample({ example, field }: ImportColumn): string {
  if (example === '') return 'Empty';
  return field === 'entryInstructions' ? '••••••' : example.replaceAll('\n', ', ');
}

export function ColumnList({ columns, header, onChange }: Props): ReactNode {
  const hasLargeText = useHasLargeText();
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);
  const usedColumnCount = columns.filter((column) => column.field).length;

  function assignField(field: ImportField | null): void {
    onChange(columns.map((column) => (column === editedColumn ? field : column.field)));
    setEditedColumn(null);
  }

  return (
    <>
      <RowList
        header={
          <>
            {header}
            <SectionHeader title={`${usedColumnCount} of ${columns.length} used · tap one to change it`} />
          </>
        }
        items={columns}
        getKey={(column) => String(column.index)}
        renderRow={(column) => (
          <ListRow
            title={getColumnTitle(column)}
            subtitle={describeExample(column)}
            trailing={
              <View style={[layout.tightRow, !hasLargeText && styles.field]}>
                <Text variant="link" color={column.field ? 'primary' : 'textMuted'} style={styles.fieldLabel}>
                  {getFieldLabel(column.field)}
                </Text>
                <Icon icon={ChevronDown} color="textMuted" size={16} />
              </View>
            }
            onPress={() => setEditedColumn(column)}
          />
        )}
      />
      {editedColumn && (
        <Sheet
          title={`What’s in “${getColumnTitle(editedColumn)}”?`}
          onDismiss={() => setEditedColumn(null)}
          footer={<Button label="Leave this column out" variant="neutral" onPress={() => assignField(null)} />}
        >
          <Text color="textMuted" numberOfLines={2}>
            {editedColumn.example ? `For example: ${describeExample(editedColumn)}` : 'This column is empty.'}
          </Text>
          <FieldChoices value={editedColumn.field} onChange={assignField} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { maxWidth: '48%' }, fieldLabel: { flexShrink: 1, textAlign: 'right' } });
