import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../button';
import { CodeBlock } from '../code-block';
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
  const { title, message, code, confirmLabel, cancelLabel = 'Cancel', onClose } = props;
  const variant = props.destructive ? 'danger' : 'primary';
  const footer = (
    <ButtonRow>
      <Button grow variant="secondary" label={cancelLabel} onPress={() => onClose(false)} />
      <Button grow variant={variant} label={confirmLabel} onPress={() => onClose(true)} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} message={message} footer={footer}>
      {code !== undefined && <CodeBlock>{code}</CodeBlock>}
    </Sheet>
  );
}
