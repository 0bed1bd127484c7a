import type { OneTimeValue } from '@shellhaul/model/one-time-value';
import type { Host } from '@shellhaul/model/records';
import type { FindVariable } from '@shellhaul/model/resolve';
import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { DraftVariable } from './draft-variables';
import type { Drafts } from './drafts';
import { escapeVariable } from '@shellhaul/model/placeholders';
import { variableFinder } from '@shellhaul/model/resolve';
import { variableEdits, variableFromForm } from '@shellhaul/model/variable-form';
import { atom } from 'jotai/vanilla';
import { PERSONAL_WORKSPACE } from '../library/library';
import { draftVariables, scopesOf } from './draft-variables';

/** The draft's variables, and what their chips can do. */
export class DraftValues {
  readonly findSaved: Atom<FindVariable>;
  readonly all: Atom<DraftVariable[]>;

  constructor(
    private readonly core: Core,
    private readonly drafts: Drafts,
    private readonly hosts: Atom<Host[]>,
  ) {
    this.findSaved = atom(get => variableFinder(get(core.library.all('variable'))
      .filter(variable => variable.workspaceId === PERSONAL_WORKSPACE)
      .map(variable => variable.data)));
    this.all = atom(get => draftVariables(get(drafts.current), get(hosts), get(this.findSaved)));
  }

  /** It fills in for the hosts that have no saved value. If all have one, it overrides them. */
  giveOnce(name: string, value: string, { isSecret = false }: { isSecret?: boolean } = {}): void {
    const { store } = this.core;
    const findSaved = store.get(this.findSaved);
    const overridesSaved = scopesOf(store.get(this.hosts)).every(id => findSaved(name, id));
    const given = { name, value, isSecret, overridesSaved };
    this.drafts.edit({ oneTimeValues: [...this.allBut(name), given] });
  }

  forgetOnce(name: string): void {
    this.drafts.edit({ oneTimeValues: this.allBut(name) });
  }

  /** Saves the value in the Library, in place of any that was given for this once. */
  async save(name: string, value: string, hostIds: string[] | 'all'): Promise<void> {
    const edits = (hostIds === 'all' ? [''] : hostIds).flatMap(hostId =>
      variableEdits(variableFromForm({ name, value, hostId }), PERSONAL_WORKSPACE));
    await this.core.library.write(edits);
    this.forgetOnce(name);
  }

  /** The host then gets `{{NAME}}` itself. */
  keepAsText(name: string): void {
    const { body, options } = this.drafts.get();
    const { workingFolder, artifactPath } = options;
    this.drafts.edit({
      body: escapeVariable(body, name),
      options: {
        ...options,
        ...workingFolder && { workingFolder: escapeVariable(workingFolder, name) },
        ...artifactPath && { artifactPath: escapeVariable(artifactPath, name) },
      },
    });
  }

  private allBut(name: string): OneTimeValue[] {
    return this.drafts.get().oneTimeValues.filter(each => each.name !== name);
  }
}
