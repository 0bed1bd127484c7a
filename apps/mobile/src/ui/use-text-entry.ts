import type { TextFieldProps } from './text-field';
import { describeError } from '@shellhaul/model/failure';
import { useState } from 'react';
import { useSingleAttempt } from './action';

interface TextEntry {
  text: string;
  /** For the `TextField`. */
  field: Partial<TextFieldProps>;
  busy: boolean;
  setText: (text: string) => void;
  submit: () => void;
}

/** A form of one field. If `onSubmit` fails, the text stays, with the reason beside it. */
export function useTextEntry(
  onSubmit: (text: string) => Promise<void>,
  initial: string = '',
): TextEntry {
  const [value, setValue] = useState(initial);
  const [error, setError] = useState<string>();
  const { attempt, busy } = useSingleAttempt();

  function setText(text: string): void {
    setValue(text);
    setError(undefined);
  }

  function submit(): void {
    setError(undefined);
    attempt(() => onSubmit(value).catch(failure => setError(describeError(failure))));
  }

  const field = { value, error, onChangeText: setText, onSubmitEditing: submit };
  return { text: value, field, busy, setText, submit };
}
