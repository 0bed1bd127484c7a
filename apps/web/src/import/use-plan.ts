import type { ImportAnswers, ImportPlan } from '@shellhaul/model/ssh-config/plan-import';
import { planImport } from '@shellhaul/model/ssh-config/plan-import';
import { useEffect, useMemo, useState } from 'react';
import { useRecords } from '../session/context';

const TYPING_PAUSE_MS = 300;

interface Planning {
  plan: ImportPlan;
  /** Whether the plan is of what is typed now. */
  isCurrent: boolean;
}

/** Planning a long config holds the page up, so it waits for a pause in the typing. */
export function usePlan(text: string | undefined, answers: ImportAnswers): Planning {
  const savedHosts = useRecords('host');
  const [planned, setPlanned] = useState({ text, answers });
  useEffect(() => {
    const timer = setTimeout(setPlanned, TYPING_PAUSE_MS, { text, answers });
    return () => clearTimeout(timer);
  }, [text, answers]);

  const plan = useMemo(() => {
    const made = planImport(planned.text ?? '', { ...planned.answers, savedHosts });
    // An empty file has a problem, but a page where nothing was typed or picked yet has none.
    return planned.text === undefined ? { ...made, problem: undefined } : made;
  }, [planned, savedHosts]);
  return { plan, isCurrent: planned.text === text && planned.answers === answers };
}
