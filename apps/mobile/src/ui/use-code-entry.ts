import type { TextFieldProps } from './text-field';
import { describeError } from '@shellhaul/model/failure';
import { useState } from 'react';
import { useSingleAttempt } from './action';

interface CodeEntry {
  /** For the `TextField` that takes the code. */
  field: Partial<TextFieldProps>;
  busy: boolean;
  submit: () => void;
  clear: () => void;
}

/** A short code that the server checks. Whatever `check` throws is shown under the field. */
export function useCodeEntry(check: (code: string) => Promise<void>): CodeEntry {
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const { attempt, busy } = useSingleAttempt();

  function type(text: string): void {
    setCode(text);
    setProblem(undefined);
  }

  function submit(): void {
    attempt(() => check(code).catch(error => setProblem(describeError(error))));
  }

  const field = {
    className: 'text-center text-[22px] tracking-[4px]',
    value: code,
    error: problem,
    onChangeText: type,
    onSubmitEditing: submit,
  };
  return { field, busy, submit, clear: () => type('') };
}
