import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { useAtomValue } from 'jotai';
import Eye from 'lucide-react-native/icons/eye';
import TextWrap from 'lucide-react-native/icons/text-wrap';
import Timer from 'lucide-react-native/icons/timer';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Row, ToggleRow } from '../../ui/row';

export function PreferencesSection(): ReactNode {
  const { library } = useWorkbench();
  const preferences = useAtomValue(library.preferences);
  const dialogs = useDialogs();

  async function askTimeout(): Promise<void> {
    await dialogs.askText({
      title: 'Run timeout',
      message: 'A run that lasts longer is stopped. A command can have a timeout of its own.',
      label: 'Minutes',
      kind: 'number',
      initial: String(preferences.runTimeoutMinutes),
      confirmLabel: 'Save',
      submit: text => library.setPreferences({ runTimeoutMinutes: Number(text) }),
    });
  }

  return (
    <Section title="Preferences">
      <Row
        icon={Timer}
        title="Run timeout"
        subtitle={countOf(preferences.runTimeoutMinutes, 'minute')}
        leadsOn
        onPress={askTimeout}
      />
      <ToggleRow
        icon={Eye}
        title="Show hidden files"
        value={preferences.showHiddenFiles}
        onChange={showHiddenFiles => library.setPreferences({ showHiddenFiles })}
      />
      <ToggleRow
        icon={TextWrap}
        title="Wrap lines in the editor"
        value={preferences.editorWrap}
        onChange={editorWrap => library.setPreferences({ editorWrap })}
      />
    </Section>
  );
}
