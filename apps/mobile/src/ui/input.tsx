import type { ReactNode, Ref } from 'react';
import type { TextInputProps } from 'react-native';
import { undoSmartPunctuation } from '@shellhaul/model/smart-punctuation';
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
 * for the ASCII keyboard, which types no other script, so it is undone here instead.
 */
export function Input(props: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { value = '', secureTextEntry, onChangeText } = props;
  const palette = usePalette();
  const isSmart = Platform.OS === 'ios' && !secureTextEntry;
  return (
    <TextInput
      placeholderTextColor={palette.faint}
      cursorColor={palette.accent}
      // In landscape, Android would cover the label, the error and the matches with its own editor.
      disableFullscreenUI
      {...props}
      onChangeText={text => onChangeText?.(isSmart ? undoSmartPunctuation(value, text) : text)}
    />
  );
}
