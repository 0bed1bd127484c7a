import type { z } from 'zod';
import { hostSchema, hostTemplateSchema } from './host';
import { parseOrFail } from './parse';
import { preferencesSchema } from './preferences';
import { publishedKeySchema } from './published-key';
import { savedCommandSchema } from './saved-command';
import { variableSchema } from './variable';

/** The sync allowlist. Each schema is strict, so a field that is not named here never leaves. */
export const dataSchemas = {
  host: hostSchema,
  hostTemplate: hostTemplateSchema,
  savedCommand: savedCommandSchema,
  variable: variableSchema,
  publishedKey: publishedKeySchema,
  preferences: preferencesSchema,
};

export type RecordType = keyof typeof dataSchemas;
export type DataOf<Type extends RecordType> = z.infer<(typeof dataSchemas)[Type]>;

export const RECORD_TYPES = Object.keys(dataSchemas) as RecordType[];

/** A record's key is `(workspaceId, id)` everywhere. */
export interface RecordRef<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
  workspaceId: string;
}

export type LiveRecord<Type extends RecordType = RecordType> = {
  [Each in Type]: RecordRef<Each> & { updatedAt: string; data: DataOf<Each>; deletedAt?: never }
}[Type];

export interface Tombstone extends RecordRef {
  updatedAt: string;
  deletedAt: string;
  data?: never;
}

export type LibraryRecord = LiveRecord | Tombstone;

export type Host = LiveRecord<'host'>;
export type HostTemplate = LiveRecord<'hostTemplate'>;
export type SavedCommand = LiveRecord<'savedCommand'>;
export type Variable = LiveRecord<'variable'>;
export type PublishedKey = LiveRecord<'publishedKey'>;

export function recordKey({ workspaceId, id }: Omit<RecordRef, 'type'>): string {
  return `${workspaceId}/${id}`;
}

/** Returns `data` cleaned by its schema, or fails with the first rule that it breaks. */
export function parseData<Type extends RecordType>(type: Type, data: unknown): DataOf<Type> {
  return parseOrFail<unknown>(dataSchemas[type], data, 'invalid-record') as DataOf<Type>;
}
