import { v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { idField, textField } from './fields';

const MAX_NAME_CHARACTERS = 64;
const MAX_VALUE_CHARACTERS = 8000;
const VARIABLE_ID_NAMESPACE = '7d1c0f0e-5b0a-4d55-9c53-2f8f6f0b8a41';

export const variableNameField = z.string()
  .trim()
  .max(MAX_NAME_CHARACTERS, `Name must be at most ${MAX_NAME_CHARACTERS} characters`)
  .regex(/^[A-Z_][A-Z0-9_]*$/, 'Name must be capitals, digits and _, and not start with a digit');

export const variableSchema = z.strictObject({
  name: variableNameField,
  value: textField('Value', MAX_VALUE_CHARACTERS),
  scope: z.enum(['global', 'host']),
  hostId: idField.optional(),
}).refine(({ scope, hostId }) => (scope === 'host') === (hostId !== undefined), {
  path: ['hostId'],
  message: 'A host variable needs a host, and a global one has none',
});

export type VariableData = z.infer<typeof variableSchema>;

/** Made from what identifies the variable, so that two devices that define it agree. */
export function variableId({ scope, hostId, name }: Omit<VariableData, 'value'>): string {
  return uuidFromName(`${scope}/${hostId ?? ''}/${name}`, VARIABLE_ID_NAMESPACE);
}
