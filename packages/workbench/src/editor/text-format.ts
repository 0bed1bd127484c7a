import { Buffer } from 'buffer';
import { Failure } from '@shellhaul/model/failure';
import { z } from 'zod';

const BOM = '\uFEFF';
const BEYOND_LATIN_1 = /[\u{100}-\u{10FFFF}]/u;

export const textFormatSchema = z.object({
  encoding: z.enum(['utf-8', 'latin-1']),
  hasBom: z.boolean(),
  lineEnds: z.enum(['lf', 'crlf', 'cr', 'mixed']),
});

export type TextFormat = z.infer<typeof textFormatSchema>;
export type Encoding = TextFormat['encoding'];
export type LineEnds = TextFormat['lineEnds'];

/**
 * A file as it is edited: `text` breaks its lines with LF, and `format` leads back to the bytes.
 * Where line ends are mixed, each CR stays in the text, so every line keeps its own.
 */
export interface Content {
  text: string;
  format: TextFormat;
}

const LINE_BREAKS: Record<LineEnds, string> = { lf: '\n', crlf: '\r\n', cr: '\r', mixed: '\n' };

/** `null` when the bytes are not valid in `encoding`. Any bytes are valid Latin-1. */
export function decodeContent(bytes: Uint8Array, encoding: 'latin-1'): Content;
export function decodeContent(bytes: Uint8Array, encoding: Encoding): Content | null;
export function decodeContent(bytes: Uint8Array, encoding: Encoding): Content | null {
  const decoded = encoding === 'utf-8' ? decodeUtf8(bytes) : Buffer.from(bytes).toString('latin1');
  if (decoded === null) {
    return null;
  }
  const hasBom = decoded.startsWith(BOM);
  const body = hasBom ? decoded.slice(BOM.length) : decoded;
  const lineEnds = lineEndsOf(body);
  return {
    text: swapLineBreaks(body, LINE_BREAKS[lineEnds], '\n'),
    format: { encoding, hasBom, lineEnds },
  };
}

export function encodeContent({ text, format }: Content): Uint8Array {
  const body = swapLineBreaks(text, '\n', LINE_BREAKS[format.lineEnds]);
  if (format.encoding === 'utf-8') {
    return new TextEncoder().encode(format.hasBom ? BOM + body : body);
  }
  checkFitsLatin1(text);
  return new Uint8Array(Buffer.from(body, 'latin1'));
}

/** Such as "UTF-8 with BOM · CRLF". */
export function describeFormat({ encoding, hasBom, lineEnds }: TextFormat): string {
  const name = encoding === 'utf-8' ? 'UTF-8' : 'Latin-1';
  const ends = lineEnds === 'mixed' ? 'LF + CRLF' : lineEnds.toUpperCase();
  return `${name}${hasBom ? ' with BOM' : ''} · ${ends}`;
}

export function isSameContent(left: Content, right: Content): boolean {
  return left.text === right.text && describeFormat(left.format) === describeFormat(right.format);
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch {
    return null;
  }
}

function lineEndsOf(text: string): LineEnds {
  if (text.includes('\r\n')) {
    return /(?<!\r)\n/.test(text) ? 'mixed' : 'crlf';
  }
  return text.includes('\r') && !text.includes('\n') ? 'cr' : 'lf';
}

function swapLineBreaks(text: string, from: string, to: string): string {
  return from === to ? text : text.replaceAll(from, to);
}

function checkFitsLatin1(text: string): void {
  const found = BEYOND_LATIN_1.exec(text);
  if (found) {
    const line = text.slice(0, found.index).split('\n').length;
    throw new Failure(
      'not-latin-1',
      `Line ${line} has “${found[0]}”, which Latin-1 cannot hold. Replace it and save again.`,
    );
  }
}
