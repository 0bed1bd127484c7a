import type { ReactNode } from 'react';
import type { TextFieldProps } from '../text-field';
import { describeError } from '@shellhaul/model/failure';
import { useState } from 'react';
import { useSingleAttempt } from '../action';
import { Button, ButtonRow } from '../button';
import { TextField } from '../text-field';
import { Sheet } from './sheet';

export interface TextRequest
  extends Pick<TextFieldProps, 'label' | 'hint' | 'kind' | 'placeholder'> {
  title: string;
  message?: string;
  initial?: string;
  confirmLabel: string;
  destructive?: boolean;
  /** Does the work. If it fails, the sheet stays open with the text, and the reason beside it. */
  submit?: (text: string) => unknown;
}

export function TextSheet(props: TextRequest & { onClose: (text?: string) => void }): ReactNode {
  const { title, message, initial, confirmLabel, destructive, submit, onClose, ...field } = props;
  const [text, setText] = useState(initial ?? '');
  const [error, setError] = useState<string>();
  const { attempt, busy } = useSingleAttempt();

  async function confirm(): Promise<void> {
    try {
      await submit?.(text);
      onClose(text);
    } catch (failure) {
      setError(describeError(failure));
    }
  }

  const footer = (
    <ButtonRow>
      <Button grow variant="secondary" label="Cancel" onPress={() => onClose()} />
      <Button
        grow
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        onPress={() => attempt(confirm)}
      />
    </ButtonRow>
  );
  return (
    <Sheet title={title} message={message} footer={footer}>
      <TextField
        {...field}
        autoFocus
        value={text}
        error={error}
        onChangeText={(next) => {
          setText(next);
          setError(undefined);
        }}
        onSubmitEditing={() => attempt(confirm)}
      />
    </Sheet>
  );
}
