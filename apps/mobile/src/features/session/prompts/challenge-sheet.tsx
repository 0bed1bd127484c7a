import type { Prompt } from '@shellhaul/workbench/connections/prompts';
import type { ReactNode } from 'react';
import MessageSquareLock from 'lucide-react-native/icons/message-square-lock';
import { useState } from 'react';
import { useAttempt } from '../../../ui/action';
import { CodeBlock } from '../../../ui/code-block';
import { AnswerButtons } from '../../../ui/dialogs/answer-buttons';
import { Sheet } from '../../../ui/dialogs/sheet';
import { TextField } from '../../../ui/text-field';

/** The server's own questions, such as for a one-time code. Its words never pass for ours. */
export function ChallengeSheet({ prompt }: { prompt: Prompt<'challenge'> }): ReactNode {
  const { hostname, label } = prompt.host.data;
  const { name, instructions, prompts } = prompt.challenge;
  const fields = prompts.map((field, place) => ({ ...field, place }));
  const preamble = `${name}\n${instructions}`.trim();
  const [answers, setAnswers] = useState(() => prompts.map(() => ''));
  const attempt = useAttempt();
  const send = (): Promise<void> => prompt.answer(answers);

  return (
    <Sheet
      icon={MessageSquareLock}
      title={`${label} asks`}
      message={`What you type here is sent to ${hostname}.`}
      footer={<AnswerButtons label="Continue" onPress={send} onCancel={prompt.decline} />}
    >
      {preamble !== '' && <CodeBlock>{preamble}</CodeBlock>}
      {fields.map(({ text, echo, place }) => (
        <TextField
          key={place}
          autoFocus={place === 0}
          kind={echo ? 'code' : 'secret'}
          label={text.trim().replace(/:$/, '') || 'Answer'}
          value={answers[place]}
          onChangeText={answer => setAnswers(answers.with(place, answer))}
          onSubmitEditing={place === fields.length - 1 ? () => attempt(send) : undefined}
        />
      ))}
    </Sheet>
  );
}
