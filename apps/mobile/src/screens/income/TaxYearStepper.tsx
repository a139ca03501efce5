import { MIN_TOUCH_TARGET, radii } from '@dog-walker/design/tokens.ts';
import { formatTaxYear, getTaxYearRange, type TaxYear } from '@dog-walker/domain/income/taxYear.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { layout } from '../../theme/layout.ts';

interface Props {
  taxYear: TaxYear;
  firstTaxYear: TaxYear;
  lastTaxYear: TaxYear;
  onChange: (taxYear: TaxYear) => void;
}

export function TaxYearStepper({ taxYear, firstTaxYear, lastTaxYear, onChange }: Props): ReactNode {
  const { startDate, endDate } = getTaxYearRange(taxYear);

  function renderStepButton(step: -1 | 1): ReactNode {
    const isDisabled = step < 0 ? taxYear <= firstTaxYear : taxYear >= lastTaxYear;
    return (
      <Touchable
        aria-label={step < 0 ? 'Previous tax year' : 'Next tax year'}
        disabled={isDisabled}
        onPress={() => onChange(taxYear + step)}
        style={[layout.centered, styles.stepButton]}
      >
        <Icon icon={step < 0 ? ChevronLeft : ChevronRight} color={isDisabled ? 'textMuted' : 'primary'} size={22} />
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      {renderStepButton(-1)}
      <View accessible aria-live="polite" style={layout.fill}>
        <Text variant="rowTitle" maxFontSizeMultiplier={1.5} style={layout.centeredText}>
          Tax year {formatTaxYear(taxYear)}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5} style={layout.centeredText}>
          {formatDate(startDate, 'dayMonthYear')} to {formatDate(endDate, 'dayMonthYear')}
        </Text>
      </View>
      {renderStepButton(1)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6, gap: 0, flexDirection: 'row', alignItems: 'center' },
  stepButton: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, borderRadius: radii.pill },
});
