import type { Browser } from '@shellhaul/workbench/files/browser';
import type { ReactNode } from 'react';
import type { RowProps } from '../../ui/row';
import { completionsOf, folderBeingTyped } from '@shellhaul/workbench/files/path-completion';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { abbreviateHome, ROOT } from '@shellhaul/workbench/files/remote-path';
import { useAtomValue } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import House from 'lucide-react-native/icons/house';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Section } from '../../ui/card';
import { Chip, ChipRow } from '../../ui/chip';
import { AnswerButtons } from '../../ui/dialogs/answer-buttons';
import { Sheet } from '../../ui/dialogs/sheet';
import { Row } from '../../ui/row';
import { TextField } from '../../ui/text-field';
import { useTextEntry } from '../../ui/use-text-entry';
import { lookOf } from './entry-look';
import { useSideListing } from './use-side-listing';

interface GoToSheetProps {
  browser: Browser;
  onClose: () => void;
}

/** A typed path, with completions, above the host's bookmarks and recent folders. */
export function GoToSheet({ browser, onClose }: GoToSheetProps): ReactNode {
  const home = useAtomValue(browser.home) ?? ROOT;
  const { text: typed, field, busy, setText, submit } = useTextEntry(go);
  const typedFolder = folderBeingTyped(typed, { home, folder: browser.folder });
  const { entries } = useSideListing(browser, typedFolder);

  async function go(path: string): Promise<void> {
    await browser.goTo(path);
    onClose();
  }

  function open(folder: string): Promise<void> {
    onClose();
    return browser.open(folder);
  }

  const footer = <AnswerButtons label="Go" busy={busy} onPress={submit} onCancel={onClose} />;
  return (
    <Sheet title="Go to" footer={footer}>
      <View className="gap-1">
        <TextField
          label="Path"
          kind="code"
          placeholder="/var/log or ~/app"
          enterKeyHint="go"
          {...field}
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
                onPress={() => setText(text)}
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
