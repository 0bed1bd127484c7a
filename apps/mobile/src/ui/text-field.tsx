import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { use, useRef, useState } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Input, UNCORRECTED } from './input';
import { KeepInViewContext } from './keep-in-view';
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
  /** For a field whose placeholder names it, where there is no room for more. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
}

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  kind?: keyof typeof KINDS;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hidesLabel, hint, error, kind = 'text', className, ...input } = props;
  const [focused, setFocused] = useState(false);
  const frameRef = useRef<View>(null);
  const keepInView = use(KeepInViewContext);
  return (
    <View ref={frameRef} onLayout={() => focused && keepInView(frameRef)}>
      <FieldFrame label={label} hidesLabel={hidesLabel} hint={hint} error={error}>
        <Input
          aria-label={label}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...KINDS[kind]}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            keepInView(frameRef);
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
    </View>
  );
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }): ReactNode {
  const { label, hidesLabel, hint, error, children } = props;
  return (
    <View className="gap-1.5">
      {!hidesLabel && <Text variant="detail" className="font-medium">{label}</Text>}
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
