import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EntryInstructions } from '../../hooks/useEntryInstructions.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { Text } from '../Text.tsx';

/** Renders nothing while `instructions` are masked. It is not a live region, which would speak the code unprompted. */
export function EntryInstructionsPanel({ instructions }: { instructions: EntryInstructions }): ReactNode {
  const styles = useStyles();
  if (!instructions.isRevealed) return null;
  return (
    <View accessible style={styles.panel}>
      <Text variant="title" color="warning">
        {instructions.plaintext ?? 'These instructions can’t be read. Enter them again on the client’s page.'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.warningContainer },
}));
