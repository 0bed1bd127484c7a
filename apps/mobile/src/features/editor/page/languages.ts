import type { StreamParser } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import type { Language } from '@shellhaul/workbench/editor/language';
import { json } from '@codemirror/lang-json';
import { yaml } from '@codemirror/lang-yaml';
import { StreamLanguage } from '@codemirror/language';
import { dockerFile } from '@codemirror/legacy-modes/mode/dockerfile';
import { javascript } from '@codemirror/legacy-modes/mode/javascript';
import { nginx } from '@codemirror/legacy-modes/mode/nginx';
import { properties } from '@codemirror/legacy-modes/mode/properties';
import { python } from '@codemirror/legacy-modes/mode/python';
import { shell } from '@codemirror/legacy-modes/mode/shell';
import { standardSQL } from '@codemirror/legacy-modes/mode/sql';
import { toml } from '@codemirror/legacy-modes/mode/toml';
import { xml } from '@codemirror/legacy-modes/mode/xml';

function streamed(parser: StreamParser<unknown>): () => Extension {
  return () => StreamLanguage.define(parser);
}

export const LANGUAGES: Record<Language, () => Extension> = {
  'Dockerfile': streamed(dockerFile),
  'INI': streamed(properties),
  'JavaScript': streamed(javascript),
  'JSON': json,
  'nginx': streamed(nginx),
  'Plain text': () => [],
  'Python': streamed(python),
  'Shell': streamed(shell),
  'SQL': streamed(standardSQL),
  'TOML': streamed(toml),
  'XML': streamed(xml),
  'YAML': yaml,
};
