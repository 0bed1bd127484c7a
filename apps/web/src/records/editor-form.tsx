import type { ReactNode } from 'react';
import type { LiveFormProps } from '../ui/live-form';
import { use } from 'react';
import { Button } from '../ui/button';
import { ReadOnlyContext } from '../ui/fields';
import { LiveForm } from '../ui/live-form';
import { usePanel } from './panel-request';

/** A panel's fields, which scroll, above its buttons, which do not. */
export function EditorForm({ children, ...form }: LiveFormProps): ReactNode {
  const panel = usePanel();
  const duplicate = (): Promise<void> => panel.show({ panel: 'copy', record: panel.record });
  return (
    <LiveForm {...form}>
      <div className="relative flex-1 space-y-4 overflow-auto p-4">{children}</div>
      <div className="flex justify-end gap-2 border-t p-2.5">
        <Button variant="plain" onPress={() => panel.show({})}>Cancel</Button>
        {use(ReadOnlyContext)
          ? <Button variant="primary" onPress={duplicate}>Duplicate</Button>
          : <Button variant="primary" type="submit">Save</Button>}
      </div>
    </LiveForm>
  );
}
