import type { LogViewer } from '@shellhaul/workbench/editor/log-viewer';
import type { OpenFile } from '@shellhaul/workbench/editor/open-file';
import type { ReactNode } from 'react';
import { MAX_EDITABLE_BYTES } from '@shellhaul/workbench/editor/snapshot';
import { useAtomValue } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { useBackButton } from '../../../ui/back-button';
import { Button, IconButton } from '../../../ui/button';
import { MenuButton } from '../../../ui/menu';
import { Notice } from '../../../ui/notice';
import { Screen, Toolbar } from '../../../ui/screen';
import { LoadingState } from '../../../ui/spinner';
import { TextField } from '../../../ui/text-field';
import { useFileNames } from '../file-names';
import { PathLine } from '../path-line';
import { useFileMenu } from '../use-file-menu';
import { FollowBar } from './follow-bar';
import { LogLines } from './log-lines';
import { LogMatches } from './log-matches';

/** `context` is the lines around the match that was tapped. */
type Mode = 'reading' | 'searching' | 'context';

export function LogScreen({ file, viewer }: { file: OpenFile; viewer: LogViewer }): ReactNode {
  const { activity, search, size, problem } = useAtomValue(viewer.state);
  const names = useFileNames(viewer.file);
  const fileItems = useFileMenu(viewer.file);
  const [mode, setMode] = useState<Mode>('reading');
  const [query, setQuery] = useState('');
  const isSearching = activity === 'searching';
  const isEditable = size <= MAX_EDITABLE_BYTES;

  function endSearch(): void {
    viewer.endSearch();
    setMode('reading');
  }

  function showMatch(offset: number): void {
    setMode('context');
    void viewer.goTo(offset);
  }

  function goToStart(): Promise<void> {
    endSearch();
    return viewer.goTo(0);
  }

  useBackButton(mode !== 'reading', () => mode === 'context' ? setMode('searching') : endSearch());

  const actions = (
    <>
      <IconButton
        icon={Search}
        label="Search"
        selected={mode !== 'reading'}
        onPress={() => mode === 'reading' ? setMode('searching') : endSearch()}
      />
      <MenuButton
        label="More for this file"
        items={[
          { label: 'Go to start', onPress: goToStart },
          {
            label: isEditable ? 'Edit' : 'Too large to edit (over 2 MB)',
            disabled: !isEditable,
            onPress: () => file.load({ sudo: viewer.sudo }),
          },
          ...fileItems,
        ]}
      />
    </>
  );

  const footers: Record<Mode, ReactNode> = {
    reading: <FollowBar viewer={viewer} />,
    searching: <SearchBar viewer={viewer} query={query} onChange={setQuery} />,
    context: (
      <Button variant="secondary" label="All matches" onPress={() => setMode('searching')} />
    ),
  };

  function content(): ReactNode {
    if (mode === 'searching' && search) {
      return <LogMatches search={search} isSearching={isSearching} onPick={showMatch} />;
    }
    if (activity === 'jumping') {
      return <LoadingState message={`Reading from ${names.host}…`} />;
    }
    return <LogLines viewer={viewer} />;
  }

  return (
    <Screen title={names.name} actions={actions} footer={footers[mode]}>
      <PathLine names={names} usesSudo={viewer.sudo !== undefined} />
      {problem !== null && <Toolbar><Notice tone="danger" message={problem} /></Toolbar>}
      <View className="flex-1 border-t border-rule bg-card">{content()}</View>
    </Screen>
  );
}

interface SearchBarProps {
  viewer: LogViewer;
  query: string;
  onChange: (query: string) => void;
}

function SearchBar({ viewer, query, onChange }: SearchBarProps): ReactNode {
  const { activity } = useAtomValue(viewer.state);

  function search(): void {
    if (query !== '') {
      void viewer.search(query);
    }
  }

  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <TextField
          autoFocus={query === ''}
          kind="code"
          label="Find in the whole file"
          enterKeyHint="search"
          value={query}
          onChangeText={onChange}
          onSubmitEditing={search}
        />
      </View>
      {activity === 'searching'
        ? <Button variant="secondary" label="Stop" onPress={() => viewer.stop()} />
        : <Button label="Find" disabled={query === ''} onPress={search} />}
    </View>
  );
}
