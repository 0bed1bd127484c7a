import type { Answer } from '@shellhaul/workbench/assistant/answer';
import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useAssistant } from '../../app-context';
import { Button, ButtonRow } from '../../ui/button';
import { Section } from '../../ui/card';
import { Chip, ChipRow } from '../../ui/chip';
import { CodeBlock } from '../../ui/code-block';
import { useCopy } from '../../ui/copy';
import { Notice } from '../../ui/notice';
import { ScrollScreen } from '../../ui/screen';
import { Explanation } from './explanation';

interface AnswerStepProps {
  answer: Answer;
  /** The draft as it was when the question was sent. */
  askedAbout: string;
}

export function AnswerStep({ answer, askedAbout }: AnswerStepProps): ReactNode {
  const { draft } = useAtomValue(useAssistant().outgoing);
  const { suggestions, explanation, isCutOff } = answer;
  const [chosen, setChosen] = useState(suggestions[0]);
  const note = chosen === draft.trim()
    ? 'This is your draft, unchanged.'
    : 'Models make mistakes, so read it first. Applying it runs nothing.';

  return (
    <ScrollScreen title="Ask AI" footer={<AnswerActions answer={answer} suggestion={chosen} />}>
      {draft !== askedAbout && (
        <Notice tone="warn" message="This answer is about an earlier draft than the current one." />
      )}
      {chosen === undefined && <NoSuggestion isCutOff={isCutOff} />}
      {chosen !== undefined && (
        <Section padded title="Suggestion" note={note}>
          {suggestions.length > 1 && (
            <ChipRow>
              {suggestions.map((suggestion, index) => (
                <Chip
                  key={suggestion}
                  tone="ink"
                  label={`${index + 1} of ${suggestions.length}`}
                  selected={suggestion === chosen}
                  onPress={() => setChosen(suggestion)}
                />
              ))}
            </ChipRow>
          )}
          <CodeBlock>{chosen}</CodeBlock>
        </Section>
      )}
      {explanation.length > 0 && <Explanation blocks={explanation} />}
    </ScrollScreen>
  );
}

function NoSuggestion({ isCutOff }: { isCutOff: boolean }): ReactNode {
  if (isCutOff) {
    const message = 'Part of a command can do harm, so it cannot be applied. Discard it, and ask '
      + 'for something shorter.';
    return <Notice tone="warn" title="The answer was cut off" message={message} />;
  }
  const message = 'The answer sets no command apart. Copy what you need, or discard it and ask '
    + 'another way.';
  return <Notice title="Nothing to apply" message={message} />;
}

function AnswerActions(props: { answer: Answer; suggestion: string | undefined }): ReactNode {
  const { answer, suggestion } = props;
  const assistant = useAssistant();
  const copy = useCopy();

  function apply(command: string): void {
    assistant.apply(command);
    router.dismissTo('/composer');
  }

  function copyResult(): Promise<void> {
    return suggestion === undefined ? copy('Answer', answer.text) : copy('Suggestion', suggestion);
  }

  return (
    <ButtonRow>
      <Button grow variant="secondary" label="Discard" onPress={() => assistant.discard()} />
      <Button grow variant="secondary" label="Copy" onPress={copyResult} />
      {suggestion !== undefined && (
        <Button grow label="Apply to draft" onPress={() => apply(suggestion)} />
      )}
    </ButtonRow>
  );
}
