import { MIN_TOUCH_TARGET, radii, spacing } from '@dog-walker/design/tokens.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { compact, upperFirst } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge.tsx';
import { describeInvoiceState, formatInvoiceDate } from '../../components/billing/describeInvoice.ts';
import { Icon } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import type { InvoiceListItem } from '../../data/invoices/invoiceSummaries.ts';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { useIsNarrow } from '../../hooks/useIsNarrow.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';

interface Props {
  invoice: InvoiceListItem;
  currentDate: IsoDate;
  /** In a list of one client's invoices, the number replaces the name as the title. */
  isClientHidden?: boolean;
  /** One action serves the whole list, so that a double tap cannot also pay the row that moves up. */
  onMarkPaid: (invoice: InvoiceListItem) => void;
}

/** On a narrow row, the date does not fit beside a longer badge. */
const MAX_SHORT_BADGE_LENGTH = 7;

/** "£20.00 of £50.00 paid". Null unless a part of the total is still due. */
function describeProgress({ totalPence, amountDuePence, writtenOffPence }: InvoiceListItem): string | null {
  if (amountDuePence === 0 || amountDuePence >= totalPence) return null;
  const verb = writtenOffPence > 0 ? 'settled' : 'paid';
  return `${formatPence(totalPence - amountDuePence)} of ${formatPence(totalPence)} ${verb}`;
}

export function InvoiceRow({ invoice, currentDate, isClientHidden, onMarkPaid }: Props): ReactNode {
  const { id, number, clientName, state, amountDuePence, totalPence } = invoice;
  const styles = useStyles();
  const navigation = useStackNavigation();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const isUnpaid = amountDuePence > 0;
  const amountText = formatPence(isUnpaid ? amountDuePence : totalPence);
  const progressText = describeProgress(invoice);
  const dateText = formatInvoiceDate(invoice, currentDate);
  const badge = describeInvoiceState(invoice, currentDate);
  const labelParts = [!isClientHidden && clientName, number, dateText, amountText, badge.label, progressText];

  const hasRoomForDate = hasLargeText || !isNarrow || badge.label.length <= MAX_SHORT_BADGE_LENGTH;
  const numberAndDate = hasRoomForDate ? `${number} · ${dateText}` : number;
  const lineStyle = hasLargeText ? styles.stackedLine : layout.tightRow;

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: id })}
        style={[styles.content, isUnpaid && !hasLargeText && styles.contentBesideButton]}
        aria-label={compact(labelParts).join(' ')}
      >
        <View style={lineStyle}>
          <View style={!hasLargeText && layout.fill}>
            <Text variant="rowTitle" numberOfLines={hasLargeText ? 4 : 2}>
              {isClientHidden ? number : clientName}
            </Text>
          </View>
          <Text variant="rowTitle" color={state === 'void' ? 'textMuted' : 'text'} isTabular>
            {amountText}
          </Text>
        </View>
        <View style={lineStyle}>
          <View style={hasLargeText ? styles.stackedCaptions : layout.fill}>
            <Text variant="caption" color="textMuted">
              {isClientHidden ? upperFirst(dateText) : numberAndDate}
            </Text>
            {progressText !== null && (
              <Text variant="caption" color="primary">
                {progressText}
              </Text>
            )}
          </View>
          <Badge {...badge} />
        </View>
      </Touchable>
      {isUnpaid && (
        <Touchable
          aria-label={`Mark ${number} paid`}
          onPress={() => onMarkPaid(invoice)}
          style={[layout.centered, styles.button, hasLargeText && styles.buttonBesideBadge]}
        >
          <View style={[layout.centered, styles.ring]}>
            <Icon icon={Check} color="textMuted" size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  content: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 10, gap: 2 },
  stackedLine: { alignItems: 'flex-start', gap: 2 },
  stackedCaptions: { marginBottom: spacing.xs },
  contentBesideButton: { paddingRight: 0 },
  button: { width: MIN_TOUCH_TARGET + spacing.md },
  // Large text needs the full width of the row, so the button moves to the badge's line.
  buttonBesideBadge: { position: 'absolute', right: 0, bottom: 0, height: MIN_TOUCH_TARGET + spacing.sm },
  ring: { width: 32, height: 32, borderRadius: radii.pill, borderWidth: 1.5, borderColor: colors.outline },
}));
