import { MIN_TOUCH_TARGET, radii, spacing } from '@dog-walker/design/tokens.ts';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';
import { Icon } from '../Icon.tsx';
import { Touchable } from '../Touchable.tsx';
import { TextInput } from './TextInput.tsx';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[layout.tightRow, styles.box]}>
      <Icon icon={Search} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={hasLargeText ? 'Search' : label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChangeText('')}
          style={[layout.centered, styles.clearButton]}
        >
          <Icon icon={X} color="textMuted" size={18} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { paddingLeft: spacing.md, borderRadius: radii.field, backgroundColor: colors.surfaceVariant },
  clearButton: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
}));
