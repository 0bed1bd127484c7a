import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyChanges } from './text-change';
import { decodeContent, describeFormat, encodeContent } from './text-format';

const utf8 = (text: string) => new TextEncoder().encode(text);

function afterEdit(file: string, old: string, insert: string) {
  const { text, format } = decodeContent(utf8(file), 'utf-8')!;
  return encodeContent({ text: text.replace(old, insert), format });
}

describe('a file that is not edited', () => {
  it('keeps its bytes, whatever line ends and marks its text has', () => {
    const piece = fc.constantFrom('\r', '\n', '\r\n', '\uFEFF', '\u2028', '\u0085', 'a', 'é', '🙂');

    fc.assert(fc.property(fc.array(piece), (pieces) => {
      const bytes = utf8(pieces.join(''));

      expect(encodeContent(decodeContent(bytes, 'utf-8')!)).toEqual(bytes);
    }), { numRuns: 3000 });
  });

  it('keeps any bytes at all as Latin-1', () => {
    fc.assert(fc.property(fc.uint8Array({ size: 'large' }), (bytes) => {
      expect(encodeContent(decodeContent(bytes, 'latin-1'))).toEqual(bytes);
    }));
  });
});

describe('an edited file', () => {
  it.each([
    ['LF', 'a\nb\n', 'a\nx\ny\n'],
    ['CRLF', 'a\r\nb\r\n', 'a\r\nx\r\ny\r\n'],
    ['CR', 'a\rb\r', 'a\rx\ry\r'],
  ])('ends a new line with %s, as it ends the others', (_name, before, after) => {
    expect(afterEdit(before, 'b', 'x\ny')).toEqual(utf8(after));
  });

  it('keeps the end of each line where they are mixed', () => {
    expect(afterEdit('a\r\nb\nc\r\nd\re', 'b', 'x')).toEqual(utf8('a\r\nx\nc\r\nd\re'));
  });

  it('keeps its BOM when the first line is replaced', () => {
    expect(afterEdit('\uFEFFa\n', 'a\n', 'b\n')).toEqual(utf8('\uFEFFb\n'));
  });

  it('gains no final newline', () => {
    expect(afterEdit('a\nb', 'b', 'c')).toEqual(utf8('a\nc'));
  });

  it('takes several changes at once, each counted in the old text', () => {
    const changes = [{ from: 0, to: 1, insert: 'one' }, { from: 2, to: 3, insert: '' }];

    expect(applyChanges('a b c', changes)).toBe('one  c');
  });
});

describe('encodings', () => {
  it('does not take Latin-1 for UTF-8', () => {
    expect(decodeContent(Uint8Array.of(0x63, 0x61, 0x66, 0xE9), 'utf-8')).toBeNull();
  });

  it('names the character and line that Latin-1 cannot hold', () => {
    const { format } = decodeContent(Uint8Array.of(0xE9), 'latin-1');

    expect(() => encodeContent({ text: 'é\n5 🙂', format })).toThrow('Line 2 has “🙂”');
  });

  it('describes a format in words', () => {
    const { format } = decodeContent(utf8('\uFEFFa\r\nb\n'), 'utf-8')!;

    expect(describeFormat(format)).toBe('UTF-8 with BOM · LF + CRLF');
  });
});
