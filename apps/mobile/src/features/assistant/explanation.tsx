/* eslint-disable react/no-array-index-key -- An answer never changes once it is shown. */
import type { Block, Span } from '@shellhaul/workbench/assistant/markdown';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '../../ui/card';
import { CodeBlock } from '../../ui/code-block';
import { Text } from '../../ui/text';

const SPAN_CLASSES = { plain: '', strong: 'font-semibold', code: 'bg-well text-[13px]' };

export function Explanation({ blocks }: { blocks: Block[] }): ReactNode {
  return (
    <Section padded title="Explanation">
      <View className="gap-2">
        {blocks.map((block, index) => block.kind === 'code'
          ? <CodeBlock key={index}>{block.text}</CodeBlock>
          : <Prose key={index} spans={block.spans} />)}
      </View>
    </Section>
  );
}

function Prose({ spans }: { spans: Span[] }): ReactNode {
  return (
    <Text selectable>
      {spans.map(({ style, text }, index) => (
        <Text key={index} mono={style === 'code'} className={SPAN_CLASSES[style]}>{text}</Text>
      ))}
    </Text>
  );
}
