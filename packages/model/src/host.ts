import { z } from 'zod';
import { idField, lineField, portField, requiredLineField, tagsField, textField } from './fields';

const MAX_HOSTNAME_CHARACTERS = 253;
const MAX_USERNAME_CHARACTERS = 255;
const MAX_NOTES_CHARACTERS = 2000;
const ipv6Address = z.ipv6();

function isHostname(text: string): boolean {
  const withoutZone = text.replace(/%[\w.-]+$/, '');
  return /^\w[\w.-]*$/.test(text) || ipv6Address.safeParse(withoutZone).success;
}

export const hostSchema = z.strictObject({
  label: requiredLineField('Label'),
  hostname: requiredLineField('Hostname', MAX_HOSTNAME_CHARACTERS)
    .refine(isHostname, 'Hostname must be a name such as example.org, or an IP address'),
  port: portField,
  username: requiredLineField('Username', MAX_USERNAME_CHARACTERS),
  authMethod: z.enum(['key', 'password']),
  /** A hint, since keys never sync: a device without this key asks which of its own to use. */
  keyId: idField.optional(),
  jumpHostId: idField.optional(),
  tags: tagsField,
  templateId: idField.optional(),
});

export const hostTemplateSchema = z.strictObject({
  name: requiredLineField('Name'),
  port: portField,
  username: lineField('Username', MAX_USERNAME_CHARACTERS),
  tags: tagsField,
  notes: textField('Notes', MAX_NOTES_CHARACTERS),
});

export type HostData = z.infer<typeof hostSchema>;
export type HostTemplateData = z.infer<typeof hostTemplateSchema>;
