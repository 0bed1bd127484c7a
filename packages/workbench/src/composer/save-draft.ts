import type { CommandForm } from '@shellhaul/model/command-form';
import type { SavedCommand } from '@shellhaul/model/records';
import type { Library } from '../library/library';
import type { Composer } from './composer';
import { commandFormSchema, commandToForm, mergeCommandForms } from '@shellhaul/model/command-form';
import { parseOrFail } from '@shellhaul/model/parse';
import { PERSONAL_WORKSPACE } from '../library/library';

interface Parts {
  composer: Composer;
  library: Library;
}

/** The saved command that the draft came from, as it is now. */
export function commandOfDraft({ composer, library }: Parts): SavedCommand | undefined {
  const { command } = composer.drafts.get();
  return command && library.get('savedCommand', command.id, command.workspaceId);
}

/** Saves the draft's text and options. Its hosts and one-time values are no part of that. */
export function saveDraftAs(parts: Parts, title: string): Promise<void> {
  const { body, options } = parts.composer.drafts.get();
  return save(parts, commandToForm({ ...options, title, body }));
}

/** Writes what the user changed in the draft, and keeps what another device changed meanwhile. */
export function updateFromDraft(parts: Parts, command: SavedCommand): Promise<void> {
  const { body, options, origin } = parts.composer.drafts.get();
  const latest = parts.library.get('savedCommand', command.id, command.workspaceId) ?? command;
  const form = mergeCommandForms(
    commandToForm({ ...origin?.options, body: origin?.body }),
    commandToForm({ ...options, body }),
    commandToForm(latest.data),
  );
  return save(parts, form, command);
}

async function save(parts: Parts, form: CommandForm, target?: SavedCommand): Promise<void> {
  const { drafts } = parts.composer;
  const { body, options } = drafts.get();
  const data = parseOrFail(commandFormSchema, form);
  const id = await parts.library.save('savedCommand', data, target);
  drafts.edit({
    origin: { title: data.title, body, options },
    command: { id, workspaceId: target?.workspaceId ?? PERSONAL_WORKSPACE },
  });
}
