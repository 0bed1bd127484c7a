import type { ImportAnswers, ImportPlan } from '@shellhaul/model/ssh-config/plan-import';
import type { ReactNode } from 'react';
import { describeIgnoring, IGNORE_INCLUDES_LABEL } from '@shellhaul/model/ssh-config/includes';
import { ignoresIncludes } from '@shellhaul/model/ssh-config/plan-import';
import UserRound from 'lucide-react-native/icons/user-round';
import { Card } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Row, ToggleRow } from '../../ui/row';

export interface QuestionsProps {
  plan: ImportPlan;
  answers: ImportAnswers;
  onAnswer: (answer: Partial<ImportAnswers>) => void;
}

export function ImportQuestions({ plan, answers, onAnswer }: QuestionsProps): ReactNode {
  const { defaultUsername } = answers;
  const dialogs = useDialogs();

  async function askForUsername(): Promise<void> {
    await dialogs.askText({
      title: 'Hosts with no User',
      message: 'For these, ssh would take your username on the computer.',
      label: 'Username',
      kind: 'code',
      initial: defaultUsername,
      confirmLabel: 'Use',
      submit: async username => onAnswer({ defaultUsername: username }),
    });
  }

  return (
    <Card>
      {plan.generalIncludes.length > 0 && (
        <ToggleRow
          title={IGNORE_INCLUDES_LABEL}
          subtitle={describeIgnoring(plan.generalIncludes)}
          value={ignoresIncludes(plan, answers)}
          onChange={isOn => onAnswer({ ignoredIncludes: isOn ? plan.generalIncludes : [] })}
        />
      )}
      {plan.usesDefaultUsername && (
        <Row
          icon={UserRound}
          iconTone={defaultUsername ? 'accent' : 'warn'}
          title="Hosts with no User"
          subtitle={defaultUsername ? `Log in as ${defaultUsername}` : 'Give a username for them'}
          leadsOn
          onPress={askForUsername}
        />
      )}
    </Card>
  );
}
