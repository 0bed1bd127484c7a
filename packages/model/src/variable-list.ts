import type { Host, SavedCommand, Variable } from './records';
import { sortByName } from './name-order';
import { filterByWords } from './search';
import { listNames } from './wording';

export interface VariableGroup {
  title: string;
  items: Variable[];
}

/** The variables that match `query`: the global ones, then each host's in the order given. */
export function groupVariables(
  variables: readonly Variable[],
  hosts: readonly Host[],
  query: string,
): VariableGroup[] {
  const byHost = new Map<string | undefined, VariableGroup>();
  byHost.set(undefined, { title: 'All hosts', items: [] });
  hosts.forEach(host => byHost.set(host.id, { title: host.data.label, items: [] }));
  const orphans: VariableGroup = { title: 'Deleted hosts', items: [] };

  for (const variable of sortByName(variables, ({ data }) => data.name)) {
    (byHost.get(variable.data.hostId) ?? orphans).items.push(variable);
  }
  return [...byHost.values(), orphans]
    .map(({ title, items }) => ({
      title,
      items: filterByWords(items, query, ({ data }) => [data.name, data.value, title]),
    }))
    .filter(group => group.items.length > 0);
}

export function describeVariableDeletion(name: string, commands: readonly SavedCommand[]): string {
  const titles = commands
    .filter(({ data }) => data.variables.includes(name))
    .map(({ data }) => data.title);
  return titles.length === 0
    ? 'No saved command uses it.'
    : `It is used by ${listNames(titles)}. Where no value is left, the Composer asks for one.`;
}
