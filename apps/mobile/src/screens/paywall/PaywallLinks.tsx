import { spacing } from '@dog-walker/design/tokens.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/TextButton.tsx';
import { useServices } from '../../hooks/AppContext.ts';
import { useOpenUrl } from '../../hooks/useOpenUrl.ts';

/** The links to the terms and the privacy notice, after `children`. */
export function PaywallLinks({ children }: { children?: ReactNode }): ReactNode {
  const { apiUrl } = useServices();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.links}>
      {children}
      <TextButton label="Terms" color="textMuted" onPress={() => openUrl(`${apiUrl}/terms`)} />
      <TextButton label="Privacy" color="textMuted" onPress={() => openUrl(`${apiUrl}/privacy`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
});
