import type { RecordType } from '@shellhaul/model/records';
import type { LucideIcon } from 'lucide-react';
import { Braces, KeyRound, LayoutTemplate, Server, SlidersHorizontal, SquareTerminal } from 'lucide-react';

export const RECORD_ICONS: Record<RecordType, LucideIcon> = {
  host: Server,
  hostTemplate: LayoutTemplate,
  savedCommand: SquareTerminal,
  variable: Braces,
  publishedKey: KeyRound,
  preferences: SlidersHorizontal,
};
