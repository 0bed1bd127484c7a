import type { ReactNode } from 'react';
import { listNames } from '@shellhaul/model/wording';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { nameOf } from '@shellhaul/workbench/files/remote-path';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useWorkbench } from '../../app-context';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { useOpenInEditor } from './use-open-in-editor';

/** Leads to the unsaved edits of one host, or of all. It is not there when there are none. */
export function DraftsNotice({ hostId }: { hostId?: string }): ReactNode {
  const all = useAtomValue(useWorkbench().editor.drafts);
  const open = useOpenInEditor();
  const drafts = hostId === undefined ? all : all.filter(draft => draft.hostId === hostId);
  const [first] = drafts;
  if (!first) {
    return null;
  }
  return (
    <Card>
      <Row
        leadsOn
        icon={FilePen}
        iconTone="warn"
        title="Unsaved edits"
        subtitle={listNames(drafts.map(draft => showName(nameOf(draft.path))))}
        onPress={() => drafts.length > 1 ? router.push('/editor') : open(first.hostId, first.path)}
      />
    </Card>
  );
}
