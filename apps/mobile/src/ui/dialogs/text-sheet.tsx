import type { ReactNode } from 'react';
import type { TextFieldProps } from '../text-field';
import { TextField } from '../text-field';
import { useTextEntry } from '../use-text-entry';
import { AnswerButtons } from './answer-buttons';
import { Sheet } from './sheet';

export interface TextRequest<Result>
  extends Pick<TextFieldProps, 'label' | 'hint' | 'error' | 'kind' | 'placeholder'> {
  title: string;
  message?: string;
  initial?: string;
  confirmLabel: string;
  destructive?: boolean;
  /** Does the work. If it fails, the sheet stays open with the text, and the reason beside it. */
  submit: (text: string) => Result | Promise<Result>;
}

interface TextSheetProps<Result> extends TextRequest<Result> {
  onClose: (result?: Result) => void;
}

export function TextSheet<Result>(props: TextSheetProps<Result>): ReactNode {
  const { title, message, initial, confirmLabel, destructive, submit, onClose, ...field } = props;
  const entry = useTextEntry(async text => onClose(await submit(text)), initial);

  const footer = (
    <AnswerButtons
      variant={destructive ? 'danger' : 'primary'}
      label={confirmLabel}
      busy={entry.busy}
      onPress={entry.submit}
      onCancel={onClose}
    />
  );
  return (
    <Sheet title={title} message={message} footer={footer}>
      <TextField autoFocus {...field} {...entry.field} error={entry.field.error ?? field.error} />
    </Sheet>
  );
}
