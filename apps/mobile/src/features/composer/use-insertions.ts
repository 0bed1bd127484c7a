import type { Host } from '@shellhaul/model/records';
import type { TextRange } from '@shellhaul/workbench/composer/insertion';
import type { Workbench } from '@shellhaul/workbench/workbench';
import type { Choice } from '../../ui/dialogs/choice-sheet';
import { sortByName } from '@shellhaul/model/name-order';
import { parseOrFail } from '@shellhaul/model/parse';
import { placeholderOf } from '@shellhaul/model/placeholders';
import { variableNameField } from '@shellhaul/model/variable';
import { pathsAsWords, selectionAt, spacedAt } from '@shellhaul/workbench/composer/insertion';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { contextChoices } from './context-choices';

interface Cursor {
  get: () => TextRange;
  set: (range: TextRange) => void;
}

interface Insertions {
  insertContext: () => Promise<void>;
  insertVariable: () => Promise<void>;
}

export function useInsertions(cursor: Cursor): Insertions {
  const workbench = useWorkbench();
  const { composer, library, store } = workbench;
  const dialogs = useDialogs();

  function insert(text: string): void {
    const range = cursor.get();
    composer.insert(text, range);
    cursor.set({ start: range.start + text.length, end: range.start + text.length });
  }

  async function insertContext(): Promise<void> {
    const hosts = store.get(composer.hosts);
    const choices = hosts.flatMap(host => contextOf(workbench, host, cursor.get()));
    if (choices.length === 0) {
      const message = 'Open a folder in the host’s Files, or select text in its terminal. Either '
        + 'can then be inserted here.';
      return dialogs.tell(hosts.length > 0 ? 'No context yet' : 'Choose a host first', message);
    }
    const text = await dialogs.choose({ title: 'Insert context', choices });
    if (text !== undefined) {
      insert(text);
    }
  }

  async function insertVariable(): Promise<void> {
    const names = new Set(store.get(library.all('variable')).map(({ data }) => data.name));
    const saved = sortByName(names, name => name).map(name => ({ value: name, label: name }));
    if (saved.length === 0) {
      return askForName();
    }
    const choices = [{ value: '', label: 'Another name…' }, ...saved];
    const name = await dialogs.choose({ title: 'Insert a variable', choices });
    if (name === '') {
      await askForName();
    } else if (name !== undefined) {
      insert(placeholderOf(name));
    }
  }

  async function askForName(): Promise<void> {
    await dialogs.askText({
      title: 'Insert a variable',
      label: 'Name',
      kind: 'code',
      placeholder: 'LINES',
      confirmLabel: 'Insert',
      submit: name => insert(placeholderOf(parseOrFail(variableNameField, name.toUpperCase()))),
    });
  }

  return { insertContext, insertVariable };
}

/** Each choice's value is the text to insert at `range`. */
function contextOf(workbench: Workbench, host: Host, range: TextRange): Choice<string>[] {
  const { body } = workbench.composer.drafts.get();
  return contextChoices(workbench, host, {
    folder: path => spacedAt(body, range, pathsAsWords([path])),
    selection: text => selectionAt(body, range, text),
  });
}
