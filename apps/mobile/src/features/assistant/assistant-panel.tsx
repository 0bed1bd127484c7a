import type { ReactNode } from 'react';
import type { ListContext } from './attachments';
import { useAtomValue } from 'jotai';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useAssistant } from '../../app-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/screen';
import { LoadingState } from '../../ui/spinner';
import { AnswerStep } from './answer-step';
import { QuestionStep } from './question-step';
import { showAiSetup } from './routes';

export function AssistantPanel({ listContext }: { listContext: ListContext }): ReactNode {
  const assistant = useAssistant();
  const endpoint = useAtomValue(assistant.setup.endpoint);
  const exchange = useAtomValue(assistant.exchange);
  if (!endpoint) {
    return <NotSetUp />;
  }

  switch (exchange.kind) {
    case 'asking':
      return <Waiting model={endpoint.model} onCancel={() => assistant.discard()} />;
    case 'answered':
      return <AnswerStep answer={exchange.answer} askedAbout={exchange.draft} />;
    case 'idle':
    case 'failed':
      return (
        <QuestionStep
          endpoint={endpoint}
          listContext={listContext}
          failure={exchange.kind === 'failed' ? exchange.message : undefined}
        />
      );
  }
}

function Waiting({ model, onCancel }: { model: string; onCancel: () => void }): ReactNode {
  const cancel = <Button variant="secondary" label="Cancel" onPress={onCancel} />;
  return (
    <ScrollScreen title="Ask AI" footer={cancel}>
      <LoadingState message={`Waiting for ${model}. Some models take a minute or two.`} />
    </ScrollScreen>
  );
}

function NotSetUp(): ReactNode {
  return (
    <ScrollScreen title="Ask AI">
      <EmptyState
        icon={Sparkles}
        title="Add an AI key"
        message={'A model of your choice can draft, explain, review and transform commands. It '
          + 'sees only what you send, and runs nothing.'}
      >
        <Button label="Add key" onPress={showAiSetup} />
      </EmptyState>
    </ScrollScreen>
  );
}
