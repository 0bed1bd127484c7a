import type { ReactNode } from 'react';
import { LoaderCircle } from 'lucide-react';

export function Loading({ message }: { message: string }): ReactNode {
  return (
    <p role="status" className="m-auto flex items-center gap-2 text-soft">
      <LoaderCircle size={16} className="motion-safe:animate-spin" />
      {message}
    </p>
  );
}
