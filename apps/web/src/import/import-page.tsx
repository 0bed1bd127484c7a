import type { LeftOut } from '@shellhaul/model/ssh-config/choice';
import type { ReactNode } from 'react';
import { chosenHosts } from '@shellhaul/model/ssh-config/choice';
import { describeIgnoring, IGNORE_INCLUDES_LABEL } from '@shellhaul/model/ssh-config/includes';
import { ignoresIncludes, NO_ANSWERS } from '@shellhaul/model/ssh-config/plan-import';
import { countOf } from '@shellhaul/model/wording';
import { importOf } from '@shellhaul/sync/host-edits';
import { useNavigate } from '@tanstack/react-router';
import { useMemo, useState } from 'react';
import { useWrite } from '../session/undoable-writes';
import { Button } from '../ui/button';
import { useDiscardGuard } from '../ui/discard-guard';
import { SwitchField, TextField } from '../ui/fields';
import { Page } from '../ui/page';
import { ConfigField } from './config-field';
import { ImportPreview } from './import-preview';
import { usePlan } from './use-plan';

export function ImportPage(): ReactNode {
  const navigate = useNavigate();
  const write = useWrite();
  const [text, setText] = useState<string>();
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const [leftOut, setLeftOut] = useState<LeftOut>(() => new Set());
  const { plan, isCurrent } = usePlan(text, answers);
  const chosen = useMemo(() => chosenHosts(plan, leftOut), [plan, leftOut]);
  const amount = countOf(chosen.length, 'host');
  const canImport = chosen.length > 0 && isCurrent;
  useDiscardGuard(Boolean(text));

  function ignoreIncludes(isOn: boolean): void {
    setAnswers({ ...answers, ignoredIncludes: isOn ? plan.generalIncludes : [] });
  }

  async function importChosen(): Promise<void> {
    await write(chosen.map(importOf), `Imported ${amount}`);
    await navigate({ to: '/', ignoreBlocker: true });
  }

  return (
    <Page title="Import an SSH config">
      <div className="min-h-0 flex-1 grid-cols-[2fr_3fr] max-md:overflow-auto md:grid md:divide-x">
        <div className="space-y-4 p-4 md:overflow-auto">
          <ConfigField error={plan.problem} onChange={setText} />
          {plan.generalIncludes.length > 0 && (
            <SwitchField
              label={IGNORE_INCLUDES_LABEL}
              hint={describeIgnoring(plan.generalIncludes)}
              value={ignoresIncludes(plan, answers)}
              onChange={ignoreIncludes}
            />
          )}
          {plan.usesDefaultUsername && (
            <TextField
              isCode
              label="Username for hosts with no User"
              hint="ssh would take your username on this computer."
              value={answers.defaultUsername}
              onChange={defaultUsername => setAnswers({ ...answers, defaultUsername })}
            />
          )}
        </div>
        <ImportPreview plan={plan} leftOut={leftOut} onLeaveOut={setLeftOut} />
      </div>
      <div className="flex flex-wrap justify-end gap-2 border-t p-2.5">
        <Button variant="plain" onPress={() => navigate({ to: '/' })}>Cancel</Button>
        <Button variant="primary" disabled={!canImport} onPress={importChosen}>
          Import {amount}
        </Button>
      </div>
    </Page>
  );
}
