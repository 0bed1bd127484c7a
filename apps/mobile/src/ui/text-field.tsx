import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Input, UNCORRECTED } from './input';
import { Text } from './text';
import { MONOSPACE } from './theme';

const KINDS = {
  /** Labels and titles, which are full of words that no dictionary has. */
  text: { autoCorrect: false, spellCheck: false },
  prose: {},
  /** Commands and paths. They are monospaced. */
  code: UNCORRECTED,
  fileName: UNCORRECTED,
  secret: { ...UNCORRECTED, secureTextEntry: true },
  number: { inputMode: 'numeric' },
  email: { ...UNCORRECTED, inputMode: 'email', autoComplete: 'email' },
  url: { ...UNCORRECTED, inputMode: 'url' },
} satisfies Record<string, TextInputProps>;

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  kind?: keyof typeof KINDS;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hint, error, kind = 'text', className, ...input } = props;
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        {...KINDS[kind]}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={kind === 'code' && MONOSPACE}
        className={classes(
          'min-h-12 rounded-xl border border-outline bg-card px-3 py-2.5 text-[15px] text-ink',
          input.multiline && 'max-h-56 min-h-28',
          focused && 'border-accent',
          error !== undefined && 'border-danger',
          className,
        )}
      />
    </FieldFrame>
  );
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }): ReactNode {
  const { label, hint, error, children } = props;
  return (
    <View className="gap-1.5">
      <Text variant="detail" className="font-medium">{label}</Text>
      {children}
      {error !== undefined && (
        <Text
          role="alert"
          accessibilityLiveRegion="polite"
          variant="detail"
          tone="danger"
          selectable
        >
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="detail" tone="faint">{hint}</Text>
      )}
    </View>
  );
}
