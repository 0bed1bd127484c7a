import type { Task } from '@shellhaul/workbench/assistant/question';
import type { AiEndpoint } from '@shellhaul/workbench/assistant/setup-form';
import type { ReactNode } from 'react';
import type { ListContext } from './attachments';
import { needsRequest } from '@shellhaul/workbench/assistant/question';
import { useAtomValue } from 'jotai';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { useAssistant } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Notice } from '../../ui/notice';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { Attachments } from './attachments';
import { OutgoingText } from './outgoing-text';
import { showAiSetup } from './routes';

const TASKS: { task: Task; label: string; example: string }[] = [
  { task: 'draft', label: 'Draft', example: 'Find the ten largest files here' },
  { task: 'explain', label: 'Explain', example: 'What does the second flag do?' },
  { task: 'review', label: 'Review', example: 'Is it safe on a live server?' },
  { task: 'transform', label: 'Transform', example: 'Make it a dry run' },
];

interface QuestionStepProps {
  endpoint: AiEndpoint;
  listContext: ListContext;
  /** Why the last try got no answer. */
  failure: string | undefined;
}

export function QuestionStep({ endpoint, listContext, failure }: QuestionStepProps): ReactNode {
  const assistant = useAssistant();
  const outgoing = useAtomValue(assistant.outgoing);

  function changeSettings(): void {
    // The failure would be about the old settings by the time the user is back.
    assistant.discard();
    showAiSetup();
  }

  const footer = (
    <>
      {outgoing.problem !== undefined && (
        <Text accessibilityLiveRegion="polite" variant="detail" className="text-center">
          {outgoing.problem}
        </Text>
      )}
      <Button
        icon={Sparkles}
        label={failure === undefined ? 'Ask' : 'Ask again'}
        disabled={outgoing.problem !== undefined}
        onPress={() => assistant.ask(outgoing)}
      />
    </>
  );

  return (
    <ScrollScreen title="Ask AI" footer={footer}>
      {failure !== undefined && (
        <Notice tone="danger" title="No answer. Your draft is as it was." message={failure}>
          <Button grow variant="plain" label="AI settings" onPress={changeSettings} />
        </Notice>
      )}
      <RequestFields />
      <Attachments listContext={listContext} />
      <OutgoingText outgoing={outgoing} endpoint={endpoint} />
    </ScrollScreen>
  );
}

function RequestFields(): ReactNode {
  const assistant = useAssistant();
  const question = useAtomValue(assistant.question);
  return (
    <Section padded>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {TASKS.map(({ task, label }) => (
          <Chip
            key={task}
            tone="ink"
            label={label}
            selected={task === question.task}
            onPress={() => assistant.edit({ task })}
          />
        ))}
      </View>
      <TextField
        multiline
        kind="prose"
        label={needsRequest(question.task) ? 'Request' : 'Request (optional)'}
        placeholder={TASKS.find(({ task }) => task === question.task)?.example}
        className="min-h-16"
        value={question.request}
        onChangeText={request => assistant.edit({ request })}
      />
    </Section>
  );
}
