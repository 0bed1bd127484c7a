import type { ReactNode } from 'react';
import { CodeBlock } from '../code-block';
import { AnswerButtons } from './answer-buttons';
import { Sheet } from './sheet';

export interface ConfirmRequest {
  title: string;
  message: string;
  /** A path or a command, shown whole below the message. */
  code?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmSheetProps extends ConfirmRequest {
  onClose: (confirmed: boolean) => void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { title, message, code, confirmLabel, cancelLabel, destructive, onClose } = props;
  const footer = (
    <AnswerButtons
      variant={destructive ? 'danger' : 'primary'}
      label={confirmLabel}
      cancelLabel={cancelLabel}
      onPress={() => onClose(true)}
      onCancel={() => onClose(false)}
    />
  );
  return (
    <Sheet title={title} message={message} footer={footer}>
      {code !== undefined && <CodeBlock>{code}</CodeBlock>}
    </Sheet>
  );
}
