import type { Browser } from '@shellhaul/workbench/files/browser';
import type { ReactNode } from 'react';
import type { RowProps } from '../../ui/row';
import { describeError } from '@shellhaul/model/failure';
import { completionsOf, folderBeingTyped } from '@shellhaul/workbench/files/path-completion';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { abbreviateHome, ROOT } from '@shellhaul/workbench/files/remote-path';
import { useAtomValue } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import House from 'lucide-react-native/icons/house';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useSingleAttempt } from '../../ui/action';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { Section } from '../../ui/card';
import { Chip, ChipRow } from '../../ui/chip';
import { Sheet } from '../../ui/dialogs/sheet';
import { Row } from '../../ui/row';
import { TextField } from '../../ui/text-field';
import { lookOf } from './entry-look';
import { useSideListing } from './use-side-listing';

interface GoToSheetProps {
  browser: Browser;
  onClose: () => void;
}

/** A typed path, with completions, above the host's bookmarks and recent folders. */
export function GoToSheet({ browser, onClose }: GoToSheetProps): ReactNode {
  const home = useAtomValue(browser.home) ?? ROOT;
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const { attempt, busy } = useSingleAttempt();
  const typedFolder = folderBeingTyped(typed, { home, folder: browser.folder });
  const { entries } = useSideListing(browser, typedFolder);

  function type(text: string): void {
    setTyped(text);
    setError(undefined);
  }

  async function go(): Promise<void> {
    try {
      await browser.goTo(typed);
      onClose();
    } catch (failure) {
      setError(describeError(failure));
    }
  }

  function open(folder: string): Promise<void> {
    onClose();
    return browser.open(folder);
  }

  const footer = (
    <ButtonRow>
      <Button grow variant="secondary" label="Cancel" onPress={onClose} />
      <Button grow label="Go" busy={busy} onPress={() => attempt(go)} />
    </ButtonRow>
  );
  return (
    <Sheet title="Go to" footer={footer}>
      <View className="gap-1">
        <TextField
          label="Path"
          kind="code"
          placeholder="/var/log or ~/app"
          enterKeyHint="go"
          value={typed}
          error={error}
          onChangeText={type}
          onSubmitEditing={() => attempt(go)}
        />
        <View className="min-h-11">
          <ChipRow>
            {typed === '' && <Chip icon={House} label="Home" onPress={() => open(home)} />}
            {typed === '' && <Chip icon={HardDrive} label="Root" onPress={() => open(ROOT)} />}
            {completionsOf(typed, entries).map(({ entry, text }) => (
              <Chip
                key={entry.id}
                {...lookOf(entry)}
                mono
                label={showName(entry.name)}
                onPress={() => type(text)}
              />
            ))}
          </ChipRow>
        </View>
      </View>
      <Places browser={browser} home={home} onOpen={open} />
    </Sheet>
  );
}

interface PlacesProps {
  browser: Browser;
  home: string;
  onOpen: (folder: string) => Promise<void>;
}

function Places({ browser, home, onOpen }: PlacesProps): ReactNode {
  const { bookmarks, recent } = useAtomValue(browser.places.all);
  const others = recent.filter((folder) => {
    return ![browser.folder, home, ROOT].includes(folder) && !bookmarks.includes(folder);
  });

  function rowOf(folder: string): RowProps {
    const title = showName(abbreviateHome(folder, home));
    return { title, mono: 'title', lines: 2, onPress: () => onOpen(folder) };
  }

  return (
    <>
      {bookmarks.length > 0 && (
        <Section title="Bookmarks">
          {bookmarks.map(folder => (
            <Row
              key={folder}
              {...rowOf(folder)}
              icon={Bookmark}
              control={(
                <IconButton
                  icon={X}
                  tone="faint"
                  label={`Remove the bookmark ${rowOf(folder).title}`}
                  onPress={() => browser.places.toggleBookmark(folder)}
                />
              )}
            />
          ))}
        </Section>
      )}
      {others.length > 0 && (
        <Section title="Recent">
          {others.map(folder => (
            <Row key={folder} {...rowOf(folder)} icon={Clock} iconTone="soft" />
          ))}
        </Section>
      )}
    </>
  );
}
