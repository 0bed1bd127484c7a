import type { OutputBlock } from '@shellhaul/workbench/runner/output/output-text';
import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import { textOf } from '@shellhaul/workbench/runner/output/output-text';
import { seemsToWantTerminal } from '@shellhaul/workbench/runner/run-wording';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useWorkbench } from '../../app-context';
import { IconButton } from '../../ui/button';
import { GoneScreen } from '../../ui/gone-screen';
import { Screen } from '../../ui/screen';
import { OutputPane } from './output/output-pane';
import { OutputSearchBar } from './output/output-search-bar';
import { useOutputSearch } from './output/use-output-search';
import { RunFooter } from './run-footer';
import { RunMenu } from './run-menu';
import { RunSummary } from './run-summary';

const NO_BLOCKS: OutputBlock[] = [];

export function RunScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const run = useAtomValue(useWorkbench().runner.byId).get(id);
  return run ? <RunDetail key={id} run={run} /> : <GoneScreen noun="run" />;
}

function RunDetail({ run }: { run: Run }): ReactNode {
  const { runner } = useWorkbench();
  const output = useAtomValue(useMemo(() => runner.output(run.id), [runner, run.id]));
  const blocks = output.kind === 'ready' ? output.blocks : NO_BLOCKS;
  const search = useOutputSearch(blocks);
  const [wraps, setWraps] = useState(true);
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const wantsTerminal = seemsToWantTerminal(run, textOf(blocks.slice(-2)));

  const actions = (
    <>
      <IconButton
        icon={Search}
        label="Search output"
        selected={search.isOpen}
        disabled={blocks.length === 0}
        onPress={search.isOpen ? search.close : search.open}
      />
      <RunMenu run={run} blocks={blocks} wraps={wraps} onWrapsChange={setWraps} />
    </>
  );
  return (
    <Screen
      title={run.hostLabel}
      actions={actions}
      footer={search.isOpen ? <OutputSearchBar search={search} /> : <RunFooter run={run} />}
    >
      <View className="flex-1" style={{ flexDirection: isLandscape ? 'row' : 'column' }}>
        {!search.isOpen && !isTyping && (
          <RunSummary run={run} wantsTerminal={wantsTerminal} isBesideOutput={isLandscape} />
        )}
        <OutputPane run={run} output={output} search={search} wraps={wraps} />
      </View>
    </Screen>
  );
}
