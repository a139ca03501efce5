import { spacing } from '@dog-walker/design/tokens.ts';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip.tsx';
import type { InvoiceFilter } from '../../data/ledger/getLedgerOverview.ts';

const filters: InvoiceFilter[] = ['unpaid', 'draft', 'sent', 'overdue', 'paid', 'void'];

export function InvoiceFilters({
  value,
  onChange,
}: {
  value: InvoiceFilter;
  onChange: (filter: InvoiceFilter) => void;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Invoices to show"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {filters.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={capitalize(filter)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

// The row scrolls to the edges of the screen, and is tall enough to contain the chips' hit areas.
const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, gap: 6 },
});
