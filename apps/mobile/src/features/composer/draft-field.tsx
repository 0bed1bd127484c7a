import type { TextRange } from '@shellhaul/workbench/composer/insertion';
import type { ReactNode } from 'react';
import { lengthProblem, sourceOf } from '@shellhaul/workbench/composer/draft';
import { endOf } from '@shellhaul/workbench/composer/insertion';
import { useAtomValue } from 'jotai';
import Braces from 'lucide-react-native/icons/braces';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useRef } from 'react';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { TextField } from '../../ui/text-field';
import { useInsertions } from './use-insertions';
import { VariableChips } from './variable-chips';

/** The draft's text, the tools that write into it, and a chip for each of its variables. */
export function DraftField(): ReactNode {
  const { composer } = useWorkbench();
  const draft = useAtomValue(composer.drafts.current);
  const variables = useAtomValue(composer.values.all);
  const cursorRef = useRef<{ body: string; range: TextRange }>(undefined);

  // A cursor that was set in some other text says nothing about this one.
  function cursor(): TextRange {
    const { body } = composer.drafts.get();
    return cursorRef.current?.body === body ? cursorRef.current.range : endOf(body);
  }

  function moveCursor(range: TextRange): void {
    cursorRef.current = { body: composer.drafts.get().body, range };
  }

  const { insertContext, insertVariable } = useInsertions({ get: cursor, set: moveCursor });
  const { title } = sourceOf(draft);
  return (
    <Section padded>
      <View className="gap-1">
        <TextField
          multiline
          kind="code"
          label="Command"
          placeholder="tail -n {{LINES}} app.log"
          hint={title && `Saved as ${title}`}
          error={lengthProblem(draft.body)}
          value={draft.body}
          onChangeText={body => composer.drafts.edit({ body })}
          onSelectionChange={event => moveCursor(event.nativeEvent.selection)}
        />
        <View className="flex-row flex-wrap gap-x-2">
          <Chip icon={TextCursorInput} tone="ink" label="Insert context" onPress={insertContext} />
          <Chip
            icon={Braces}
            tone="ink"
            label="Variable"
            spokenLabel="Insert a variable"
            onPress={insertVariable}
          />
        </View>
      </View>
      <VariableChips variables={variables} />
    </Section>
  );
}
