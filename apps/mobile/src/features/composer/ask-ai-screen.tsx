import type { Host } from '@shellhaul/model/records';
import type { Attachment } from '@shellhaul/workbench/assistant/question';
import type { Workbench } from '@shellhaul/workbench/workbench';
import type { ReactNode } from 'react';
import type { Choice } from '../../ui/dialogs/choice-sheet';
import { useWorkbench } from '../../app-context';
import { AssistantPanel } from '../assistant/assistant-panel';
import { contextChoices } from './context-choices';
import { DraftGate } from './draft-gate';

/** Hands the AI panel the Composer's context as plain text, since it may not look for itself. */
export function AskAiScreen(): ReactNode {
  const workbench = useWorkbench();
  const listContext = (): Choice<Attachment>[] =>
    workbench.store.get(workbench.composer.hosts).flatMap(host => attachable(workbench, host));
  return <DraftGate title="Ask AI"><AssistantPanel listContext={listContext} /></DraftGate>;
}

function attachable(workbench: Workbench, host: Host): Choice<Attachment>[] {
  return contextChoices(workbench, host, {
    folder: text => ({ label: 'Current folder', text }),
    selection: text => ({ label: 'Terminal selection', text }),
  });
}
