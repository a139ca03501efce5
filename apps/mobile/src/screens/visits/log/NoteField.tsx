import { MIN_TOUCH_TARGET, radii, spacing } from '@dog-walker/design/tokens.ts';
import Mic from 'lucide-react-native/icons/mic';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { FieldError } from '../../../components/form/FieldError.tsx';
import { TextInput } from '../../../components/form/TextInput.tsx';
import { Icon } from '../../../components/Icon.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { createThemedStyles } from '../../../theme/createThemedStyles.ts';
import { textStyles } from '../../../theme/fonts.ts';
import { layout } from '../../../theme/layout.ts';

interface Props {
  dogName: string;
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export function NoteField({ dogName, text, error, onChangeText }: Props): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null);
  const [initialText] = useState(text);
  const [isFocused, setIsFocused] = useState(false);
  const [isHintVisible, setIsHintVisible] = useState(false);
  const label = `How did ${dogName} get on?`;

  // No API starts the keyboard's dictation, so the button opens the keyboard and points to its key.
  function showDictationHint(): void {
    inputRef.current?.focus();
    setIsHintVisible(true);
  }

  return (
    <View style={layout.tightStack}>
      <View style={[styles.box, isFocused && styles.focusedBox, error !== undefined && styles.invalidBox]}>
        {/* Uncontrolled, so that no render writes to the field while the keyboard is dictating into it. */}
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          multiline
          defaultValue={initialText}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            setIsHintVisible(false);
          }}
          style={styles.input}
        />
        <Touchable
          aria-label={`Dictate a note for ${dogName}`}
          onPress={showDictationHint}
          style={[layout.centered, styles.microphone]}
        >
          <Icon icon={Mic} color="primary" />
        </Touchable>
      </View>
      <FieldError message={error} />
      {isHintVisible && (
        <Notice tone="primary" icon={Mic} message="Tap the microphone key on your keyboard, then speak." />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.background,
    flexDirection: 'row',
    alignItems: 'flex-start',
    backgroundColor: colors.background,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: { maxHeight: 200, fontSize: textStyles.body.fontSize, textAlignVertical: 'top' },
  microphone: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
}));
