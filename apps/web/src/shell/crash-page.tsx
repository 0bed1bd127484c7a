import type { ErrorComponentProps } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { describeError } from '@shellhaul/model/failure';
import { CircleAlert } from 'lucide-react';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

export function CrashPage({ error, reset }: ErrorComponentProps): ReactNode {
  return (
    <EmptyState icon={CircleAlert} title="This page failed" message={describeError(error)}>
      <Button onPress={reset}>Try again</Button>
    </EmptyState>
  );
}
