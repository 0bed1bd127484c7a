import type { Workspace } from '@shellhaul/model/api/sync';
import type { LiveRecord, RecordType } from '@shellhaul/model/records';
import type { Session } from './session';
import { useAtomValue } from 'jotai';
import { createContext, use } from 'react';

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  return use(SessionContext)!;
}

export function useRecords<Type extends RecordType>(type: Type): LiveRecord<Type>[] {
  return useAtomValue(useSession().replica.all(type));
}

export function useWorkspaces(): Workspace[] {
  return useAtomValue(useSession().replica.checkpoint).workspaces;
}
