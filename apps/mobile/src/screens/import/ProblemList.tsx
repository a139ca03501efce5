import { spacing } from '@dog-walker/design/tokens.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { RowList } from '../../components/RowList.tsx';
import { Text } from '../../components/Text.tsx';
import { layout } from '../../theme/layout.ts';
import type { ListedProblem } from './listProblems.ts';

function ProblemRow({ problem: { rowNumber, clientName, message } }: { problem: ListedProblem }): ReactNode {
  return (
    <View accessible style={[layout.columns, styles.row]}>
      {clientName ? <IconTile icon={TriangleAlert} tone="warning" /> : <IconTile icon={CircleX} tone="error" />}
      <View style={layout.fill}>
        <Text variant="rowTitle" numberOfLines={2}>
          {clientName ? `Row ${rowNumber} · ${clientName}` : `Row ${rowNumber} can’t be added`}
        </Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}

export function ProblemList({
  problems,
  header,
}: {
  problems: readonly ListedProblem[];
  header: ReactNode;
}): ReactNode {
  const footer =
    problems.length === 0 ? (
      <EmptyState icon={CircleCheck} title="No problems" message="Every row could be read." />
    ) : (
      <Text variant="caption" color="textMuted" style={layout.centeredText}>
        Correct the file and choose it again, or carry on and fill in the gaps afterwards.
      </Text>
    );
  return (
    <RowList
      header={header}
      items={problems}
      getKey={(problem) => problem.key}
      renderRow={(problem) => <ProblemRow problem={problem} />}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
