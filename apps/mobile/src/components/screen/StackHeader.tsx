import { MIN_TOUCH_TARGET, spacing } from '@dog-walker/design/tokens.ts';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout.ts';
import { IconButton } from '../IconButton.tsx';
import { Text } from '../Text.tsx';

interface Props {
  title?: string;
  /** An editor closes with a cross instead of a back arrow. */
  isEditor?: boolean;
  /** One `IconButton`. */
  action?: ReactNode;
}

export function StackHeader({ title, isEditor, action }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={[layout.tightRow, styles.header]}>
      <IconButton
        icon={isEditor ? X : ChevronLeft}
        label={isEditor ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <View style={layout.fill}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={layout.centeredText}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  action: { minWidth: MIN_TOUCH_TARGET },
});
