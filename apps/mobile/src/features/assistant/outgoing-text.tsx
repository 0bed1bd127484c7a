import type { Outgoing } from '@shellhaul/workbench/assistant/question';
import type { AiEndpoint } from '@shellhaul/workbench/assistant/setup-form';
import type { ReactNode } from 'react';
import { countOf, formatCount } from '@shellhaul/model/wording';
import { MAX_SENT_BYTES } from '@shellhaul/workbench/assistant/question';
import { Section } from '../../ui/card';
import { CodeBlock } from '../../ui/code-block';
import { Text } from '../../ui/text';
import { FieldFrame } from '../../ui/text-field';

const AUTHORS = { system: 'Shellhaul’s instructions', user: 'Your text' };

export function OutgoingText(props: { outgoing: Outgoing; endpoint: AiEndpoint }): ReactNode {
  const { outgoing: { messages, bytes }, endpoint: { url, model } } = props;
  const usersFirst = messages.filter(({ content }) => content !== '').reverse();
  return (
    <Section
      padded
      title="What is sent"
      note="Nothing else is sent. Variables go by name, without their values."
    >
      <Text variant="detail">
        <Text variant="detail" tone={bytes > MAX_SENT_BYTES ? 'danger' : 'ink'}>
          {formatCount(bytes)} of {countOf(MAX_SENT_BYTES, 'byte')}
        </Text>
        {`, to ${model} at ${url}`}
      </Text>
      {usersFirst.map(({ role, content }) => (
        <FieldFrame key={role} label={AUTHORS[role]}><CodeBlock>{content}</CodeBlock></FieldFrame>
      ))}
    </Section>
  );
}
