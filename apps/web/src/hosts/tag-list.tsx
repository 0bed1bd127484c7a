import type { ReactNode } from 'react';
import { Badge } from '../ui/badge';

const MAX_SHOWN_TAGS = 3;

export function TagList({ tags }: { tags: string[] }): ReactNode {
  return (
    <span title={tags.join(', ')} className="flex min-w-0 items-center gap-1 text-xs">
      {tags.slice(0, MAX_SHOWN_TAGS).map(tag => <Badge key={tag} label={tag} />)}
      {tags.length > MAX_SHOWN_TAGS && `+${tags.length - MAX_SHOWN_TAGS}`}
    </span>
  );
}
