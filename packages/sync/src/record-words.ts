import type { UncheckedRecord } from '@shellhaul/model/api/sync';
import type { RecordCounts } from '@shellhaul/model/backup';
import type { RecordType } from '@shellhaul/model/records';
import type { Edit } from './replica-store';
import { RECORD_TYPES } from '@shellhaul/model/records';
import { countOf } from '@shellhaul/model/wording';
import { z } from 'zod';

export const TYPE_NAMES: Record<RecordType, string> = {
  host: 'Host',
  hostTemplate: 'Template',
  savedCommand: 'Command',
  variable: 'Variable',
  publishedKey: 'Published key',
  preferences: 'Preferences',
};

/** In the order in which they are shown. A field that is not named here is not shown. */
const FIELD_NAMES: Record<string, string> = {
  label: 'Label',
  title: 'Title',
  name: 'Name',
  hostname: 'Hostname',
  port: 'Port',
  username: 'Username',
  authMethod: 'Logs in with',
  keyId: 'Key',
  jumpHostId: 'Jump host',
  tags: 'Tags',
  templateId: 'Template',
  notes: 'Notes',
  body: 'Command',
  pinned: 'Pinned',
  shared: 'Shared',
  artifactPath: 'Artifact path',
  workingFolder: 'Working folder',
  timeoutMinutes: 'Timeout in minutes',
  loginShell: 'Login shell',
  needsTerminal: 'Needs a terminal',
  value: 'Value',
  hostId: 'Host',
  fingerprint: 'Fingerprint',
  provisionedHostIds: 'Installed on',
  runTimeoutMinutes: 'Run timeout in minutes',
  showHiddenFiles: 'Show hidden files',
  fileSort: 'Sort files by',
  fileSortDescending: 'Sort descending',
  editorWrap: 'Wrap lines',
};

const namedSchema = z.object({ label: z.string(), title: z.string(), name: z.string() }).partial();

function nameIn(data: unknown): string | undefined {
  const names = namedSchema.safeParse(data).data;
  return names?.label ?? names?.title ?? names?.name;
}

/** What the user calls a record. Without data, it is the name of its type. */
export function recordName({ type, data }: { type: RecordType; data?: unknown }): string {
  return nameIn(data) ?? TYPE_NAMES[type];
}

export function unreadableName(record: UncheckedRecord): string {
  return nameIn(record.data) ?? 'An unnamed item';
}

/** "20 hosts, 3 commands, preferences". */
export function describeCounts(counts: RecordCounts): string {
  const parts = RECORD_TYPES.filter(type => counts[type]).map((type) => {
    const name = TYPE_NAMES[type].toLowerCase();
    return type === 'preferences' ? name : countOf(counts[type]!, name);
  });
  return parts.join(', ') || 'Empty';
}

export interface FieldDifference {
  name: string;
  left: string;
  right: string;
}

/** The fields in which two values of a record differ. `nameOfId` names a host, template or key. */
export function listDifferences(
  left: Edit['data'],
  right: Edit['data'],
  nameOfId: (id: string) => string,
): FieldDifference[] {
  const leftFields: Record<string, unknown> = left ?? {};
  const rightFields: Record<string, unknown> = right ?? {};
  return Object.entries(FIELD_NAMES)
    .filter(([field]) => JSON.stringify(leftFields[field]) !== JSON.stringify(rightFields[field]))
    .map(([field, name]) => {
      const nameOf = /Ids?$/.test(field) ? nameOfId : String;
      return {
        name,
        left: describeValue(leftFields[field], nameOf),
        right: describeValue(rightFields[field], nameOf),
      };
    });
}

function describeValue(value: unknown, nameOf: (text: string) => string): string {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  const items = [value ?? []].flat();
  return items.map(item => nameOf(String(item))).join(', ') || 'None';
}
