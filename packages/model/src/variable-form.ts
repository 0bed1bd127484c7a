import type { RecordRef, Variable } from './records';
import type { VariableData } from './variable';
import { z } from 'zod';
import { variableId, variableSchema } from './variable';

/** An empty `hostId` is a global variable. */
export type VariableForm = Record<'name' | 'value' | 'hostId', string>;

export type VariableEdit = RecordRef<'variable'> & { data: VariableData | null };

export function variableToForm(variable: Partial<VariableData>): VariableForm {
  const { name = '', value = '', hostId = '' } = variable;
  return { name, value, hostId };
}

export function variableFromForm({ name, value, hostId }: VariableForm): VariableData {
  return hostId === '' ? { name, value, scope: 'global' } : { name, value, scope: 'host', hostId };
}

/** Turns a form into a variable. `id` is the one being edited, and `saved` all that there are. */
export function variableFormSchema(
  saved: readonly Variable[],
  id?: string,
): z.ZodType<VariableData, VariableForm> {
  return z.custom<VariableForm>()
    .transform(form => variableFromForm({ ...form, name: form.name.toUpperCase() }))
    .pipe(variableSchema)
    .superRefine(({ name, hostId }, context) => {
      const twin = saved.find(({ data }) => data.name === name && data.hostId === hostId);
      if (twin && twin.id !== id) {
        const message = `${name} already exists for ${hostId ? 'this host' : 'all hosts'}`;
        context.addIssue({ code: 'custom', path: ['name'], message });
      }
    });
}

/** What saves a variable. Its id follows its name and host, so a change of those moves it. */
export function variableEdits(
  data: VariableData,
  workspaceId: string,
  earlierId?: string,
): VariableEdit[] {
  const saved: VariableEdit = { type: 'variable', id: variableId(data), workspaceId, data };
  const hasMoved = earlierId !== undefined && earlierId !== saved.id;
  return hasMoved ? [{ ...saved, id: earlierId, data: null }, saved] : [saved];
}
