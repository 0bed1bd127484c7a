import type { OutputView } from '@shellhaul/workbench/runner/output/output-view';
import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import type { OutputSearch } from './use-output-search';
import { isLive } from '@shellhaul/workbench/runner/run';
import prettyBytes from 'pretty-bytes';
import { View } from 'react-native';
import { LoadingState } from '../../../ui/spinner';
import { Text } from '../../../ui/text';
import { useScheme } from '../../../ui/theme';
import { terminalBackground } from '../../terminal/page/terminal-theme';
import { OutputList } from './output-list';

interface OutputPaneProps {
  run: Run;
  output: OutputView;
  search: OutputSearch;
  wraps: boolean;
}

export function OutputPane(props: OutputPaneProps): ReactNode {
  const { run, output } = props;
  const backgroundColor = terminalBackground(useScheme());
  const droppedBytes = output.kind === 'ready' ? output.droppedBytes : 0;
  return (
    <View className="flex-1 border-t border-rule" style={{ backgroundColor }}>
      {droppedBytes > 0 && (
        <Note>{`${prettyBytes(droppedBytes)} of earlier output was dropped.`}</Note>
      )}
      {run.diskFilled && <Note>The host’s disk filled up, so the output ends early.</Note>}
      <Content {...props} />
    </View>
  );
}

function Note({ children }: { children: string }): ReactNode {
  return (
    <View className="border-b border-rule px-4 py-1.5">
      <Text variant="detail" tone="warn">{children}</Text>
    </View>
  );
}

function Content({ run, output, search, wraps }: OutputPaneProps): ReactNode {
  if (output.kind === 'loading') {
    return <LoadingState message="Opening the output…" />;
  }
  if (output.kind === 'unreadable') {
    return <Blank message={output.message} />;
  }
  if (output.blocks.length === 0) {
    return <Blank message={isLive(run) ? 'No output yet.' : 'No output.'} />;
  }
  return <OutputList blocks={search.blocks} matchIndex={search.currentIndex} wraps={wraps} />;
}

function Blank({ message }: { message: string }): ReactNode {
  return (
    <View className="flex-1 justify-center p-4">
      <Text variant="detail" tone="faint" className="text-center">{message}</Text>
    </View>
  );
}
