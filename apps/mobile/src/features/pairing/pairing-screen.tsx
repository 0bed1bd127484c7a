import type { AskingBrowser } from '@shellhaul/model/api/pairing';
import type { ReactNode } from 'react';
import { PAIRING_CODE_CHARACTERS } from '@shellhaul/model/api/pairing';
import { confirmPairing, lookUpPairing } from '@shellhaul/sync/pairing-api';
import { useAtomValue } from 'jotai';
import Link from 'lucide-react-native/icons/link';
import { useRef } from 'react';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { CodeField } from '../../ui/code-field';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { goBack } from '../../ui/leaving';
import { Notice } from '../../ui/notice';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useIfStillHere } from '../../ui/use-if-still-here';
import { useTextEntry } from '../../ui/use-text-entry';
import { AccountGate } from '../account/account-gate';
import { useSyncActions } from '../sync/use-sync-actions';

const TITLE = 'Pair a browser';
const PURPOSE = 'A paired browser edits your hosts and commands on a large screen.';
const WARNING = 'It will be able to read and change your hosts and commands, but no password or '
  + 'private key. Pair only a browser that is in front of you, never a code that someone sent.';
const SYNC_IS_OFF = 'Sync is off, so this phone and the browser will not see each other’s changes.';

export function PairingScreen(): ReactNode {
  return (
    <AccountGate title={TITLE} icon={Link} purpose={PURPOSE} needs="subscription">
      <Pairing />
    </AccountGate>
  );
}

/** The code is only ever typed: one in a link could come from a stranger's browser. */
function Pairing(): ReactNode {
  const { account, sync } = useWorkbench();
  const state = useAtomValue(account.state);
  const isSyncOn = useAtomValue(sync.isOn);
  const { turnOn } = useSyncActions();
  const dialogs = useDialogs();
  const toast = useToast();
  const ifStillHere = useIfStillHere();
  const agreedRef = useRef<{ code: string; browser: AskingBrowser }>(undefined);
  const { field, busy, submit } = useTextEntry(pair);

  function askAbout({ name, networkAddress }: AskingBrowser): Promise<boolean> {
    const message = `It asks from ${networkAddress}. ${WARNING}`;
    return dialogs.confirm({ title: `Pair ${name}?`, message, confirmLabel: 'Pair' });
  }

  async function pair(code: string): Promise<void> {
    // A confirmation whose answer was lost has used the code up, so a retry cannot look it up.
    const agreed = agreedRef.current?.code === code ? agreedRef.current : undefined;
    const browser = agreed?.browser ?? await lookUpPairing(account.api(), code);
    if (agreed || await askAbout(browser)) {
      agreedRef.current = { code, browser };
      await confirmPairing(account.api(), code);
      toast(`${browser.name} is paired`);
      ifStillHere(goBack);
    }
  }

  const address = state.kind === 'signed-out' ? 'the web editor' : state.serverUrl;
  return (
    <ScrollScreen
      title={TITLE}
      footer={<Button label="Continue" busy={busy} onPress={submit} />}
    >
      <Text tone="soft" className="px-4">
        On your computer, open <Text selectable>{address}</Text> and enter its code here.
      </Text>
      <Section padded>
        <CodeField
          label="Pairing code"
          kind="code"
          autoCapitalize="characters"
          hint={`${PAIRING_CODE_CHARACTERS} letters and digits, in any case.`}
          {...field}
        />
      </Section>
      {!isSyncOn && (
        <Notice tone="warn" message={SYNC_IS_OFF}>
          <Button grow variant="secondary" label="Turn on sync" onPress={turnOn} />
        </Notice>
      )}
    </ScrollScreen>
  );
}
