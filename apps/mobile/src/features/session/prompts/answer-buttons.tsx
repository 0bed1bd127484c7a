import type { ReactNode } from 'react';
import type { ButtonProps } from '../../../ui/button';
import { Button, ButtonRow } from '../../../ui/button';

export function AnswerButtons(props: ButtonProps & { onCancel: () => void }): ReactNode {
  const { onCancel, ...answer } = props;
  return (
    <ButtonRow>
      <Button grow variant="secondary" label="Cancel" onPress={onCancel} />
      <Button grow {...answer} />
    </ButtonRow>
  );
}
