import type { ReactNode, Ref } from 'react';
import type { TextInputProps } from 'react-native';
import { undoSmartPunctuation } from '@shellhaul/model/smart-punctuation';
import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { usePalette } from './theme';

export const UNCORRECTED: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
};

/**
 * What every field is typed in. React Native can turn iOS's smart punctuation off only by asking
 * for the ASCII keyboard, which types no other script, so it is undone here instead. Prose,
 * passwords and pasted text stay as they come.
 */
export function Input(props: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { value = '', autoCorrect = true, secureTextEntry, onChangeText, onKeyPress } = props;
  const palette = usePalette();
  const wantsPlain = Platform.OS === 'ios' && !autoCorrect && !secureTextEntry;
  // iOS reports a key before each change, except a paste.
  const wasKeyRef = useRef(false);
  return (
    <TextInput
      placeholderTextColor={palette.faint}
      cursorColor={palette.accent}
      // In landscape, Android would cover the label, the error and the matches with its own editor.
      disableFullscreenUI
      {...props}
      onKeyPress={(event) => {
        wasKeyRef.current = true;
        onKeyPress?.(event);
      }}
      onChangeText={(text) => {
        onChangeText?.(wantsPlain && wasKeyRef.current ? undoSmartPunctuation(value, text) : text);
        wasKeyRef.current = false;
      }}
    />
  );
}
