import type { ReactNode } from 'react';
import type { ButtonProps } from '../button';
import { Button, ButtonRow } from '../button';

interface AnswerButtonsProps extends ButtonProps {
  cancelLabel?: string;
  onCancel: () => void;
}

/** A sheet's footer: Cancel, and the button that answers. */
export function AnswerButtons(props: AnswerButtonsProps): ReactNode {
  const { cancelLabel = 'Cancel', onCancel, ...answer } = props;
  return (
    <ButtonRow>
      <Button grow variant="secondary" label={cancelLabel} onPress={onCancel} />
      <Button grow {...answer} />
    </ButtonRow>
  );
}
