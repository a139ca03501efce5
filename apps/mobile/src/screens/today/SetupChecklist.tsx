import { MIN_TOUCH_TARGET, radii, spacing } from '@dog-walker/design/tokens.ts';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import type { SetupProgress } from '../../data/session/findSetupProgress.ts';
import { useAddClient } from '../../hooks/useAddClient.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';

interface Step {
  title: string;
  hint: string;
  isComplete: boolean;
  onPress: () => void;
}

function StepRow({ step, stepNumber, isNext }: { step: Step; stepNumber: number; isNext: boolean }): ReactNode {
  const { title, hint, isComplete, onPress } = step;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={isComplete ? `${title}, done` : title}
      accessibilityHint={hint}
      onPress={onPress}
      style={[layout.row, styles.step]}
    >
      <View style={[layout.centered, styles.marker, isComplete && styles.completeMarker, isNext && styles.nextMarker]}>
        {isComplete ? (
          <Icon icon={Check} color="hero" size={17} />
        ) : (
          <Text variant="link" color={isNext ? 'onAccent' : 'onHero'} maxFontSizeMultiplier={1.3}>
            {stepNumber}
          </Text>
        )}
      </View>
      <View style={layout.fill}>
        <Text variant="rowTitle" color={isNext ? 'onHero' : 'onHeroMuted'}>
          {title}
        </Text>
        {isNext && (
          <Text variant="caption" color="onHeroMuted">
            {hint}
          </Text>
        )}
      </View>
      {!isComplete && <Icon icon={ChevronRight} color={isNext ? 'accent' : 'onHeroMuted'} />}
    </Touchable>
  );
}

/** A card of every step until there is a booking. After that it is one row, which names the next step. */
export function SetupChecklist({ progress }: { progress: SetupProgress }): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const addClient = useAddClient();
  const steps: Step[] = [
    {
      title: 'Add a client',
      hint: 'By hand or from your contacts',
      isComplete: progress.hasClient,
      onPress: addClient,
    },
    {
      title: 'Book a walk',
      hint: 'Once, or the same every week',
      isComplete: progress.hasBooking,
      onPress: () => navigation.navigate('NewBooking', {}),
    },
    {
      title: 'Send an invoice',
      hint: 'Logged walks wait in the Ledger',
      isComplete: progress.hasSentInvoice,
      onPress: () => navigation.navigate('Tabs', { screen: 'Ledger' }),
    },
  ];
  const nextStep = steps.find((step) => !step.isComplete);
  const progressText = `${steps.filter((step) => step.isComplete).length} of ${steps.length} done`;

  if (progress.hasBooking && nextStep) {
    return (
      <>
        <SectionHeader title={`Get started · ${progressText}`} />
        <RowGroup>
          <ListRow
            title={nextStep.title}
            subtitle={nextStep.hint}
            leading={<IconTile icon={ListChecks} />}
            onPress={nextStep.onPress}
          />
        </RowGroup>
      </>
    );
  }
  return (
    <Card isHero style={styles.card}>
      <View style={layout.row}>
        <Text role="heading" variant="headline" color="onHero" style={layout.fill}>
          Get started
        </Text>
        <Text variant="label" color="accent" maxFontSizeMultiplier={1.5}>
          {progressText}
        </Text>
      </View>
      <View>
        {steps.map((step, index) => (
          <StepRow key={step.title} step={step} stepNumber={index + 1} isNext={step === nextStep} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingBottom: spacing.sm, gap: spacing.xs },
  step: { minHeight: MIN_TOUCH_TARGET, paddingVertical: 6 },
  marker: { width: 30, height: 30, borderRadius: radii.pill, backgroundColor: colors.heroContainer },
  completeMarker: { backgroundColor: colors.onHeroMuted },
  nextMarker: { backgroundColor: colors.accent },
}));
