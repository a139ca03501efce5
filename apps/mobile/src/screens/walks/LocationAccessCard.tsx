import { spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { useServices } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import type { LocationAccess } from '../../services/LocationService.ts';
import type { Services } from '../../services/Services.ts';
import { layout } from '../../theme/layout.ts';

type MissingAccess = Exclude<LocationAccess, 'precise'>;

interface Props {
  access: MissingAccess;
  onAccessChange: () => unknown;
  /** Undefined once part of a route has been recorded. */
  onLogWithoutRoute: (() => void) | undefined;
}

interface Prompt {
  title: string;
  message: string;
  actionLabel: string;
  runAction: (services: Services) => Promise<void>;
}

const promptsByAccess: Record<MissingAccess, Prompt> = {
  notAsked: {
    title: 'Record your route',
    message:
      'Your location draws the route and counts the miles, even with your phone locked. It’s only used until you tap Stop.',
    actionLabel: 'Continue',
    runAction: ({ location }) => location.requestAccess(),
  },
  denied: {
    title: 'Location off',
    message: 'Still timing, but the route needs your location.',
    actionLabel: 'Allow location',
    runAction: ({ location }) => location.requestAccess(),
  },
  blocked: {
    title: 'Location off',
    message: 'Still timing. To record the route, allow location in settings.',
    actionLabel: 'Open settings',
    runAction: ({ linking }) => linking.openSettings(),
  },
  servicesOff: {
    title: 'Location off',
    message: 'Still timing. To record the route, turn on location services.',
    actionLabel: 'Open settings',
    runAction: ({ location }) => location.openLocationSettings(),
  },
  approximate: {
    title: 'Precise location off',
    message: 'Still timing. To record the route, allow precise location.',
    actionLabel: 'Open settings',
    runAction: ({ linking }) => linking.openSettings(),
  },
};

export function LocationAccessCard({ access, onAccessChange, onLogWithoutRoute }: Props): ReactNode {
  const services = useServices();
  const { title, message, actionLabel, runAction } = promptsByAccess[access];
  const action = useAction(async () => {
    await runAction(services);
    await onAccessChange();
  });
  return (
    <Card>
      <View accessible aria-live="polite" style={layout.tightStack}>
        <Text variant="headline">{title}</Text>
        <Text color="textMuted" maxFontSizeMultiplier={1.5}>
          {message}
        </Text>
      </View>
      <Button label={actionLabel} variant="accent" onPress={action.run} />
      {access !== 'notAsked' && onLogWithoutRoute && (
        <View style={styles.alternative}>
          <TextButton label="Log without a route" onPress={onLogWithoutRoute} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ alternative: { marginTop: -spacing.sm, marginBottom: -spacing.md } });
