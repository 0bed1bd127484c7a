import { readAnswer } from '@shellhaul/workbench/assistant/answer';
import { childPath } from '@shellhaul/workbench/files/remote-name';
import { parentOf, resolvePath } from '@shellhaul/workbench/files/remote-path';
import { MessageReader } from '@shellhaul/workbench/runner/message-reader';
import { OutputText, readableText, textOf } from '@shellhaul/workbench/runner/output/output-text';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { forAll, resultOrRefused, textFrom } from './fuzz';

const utf8 = text => new TextEncoder().encode(text);
const packetSizes = fc.integer({ min: 1, max: 12 });

function inPackets(text, packetBytes, take) {
  const bytes = utf8(text);
  for (let start = 0; start < bytes.length; start += packetBytes) {
    take(bytes.subarray(start, start + packetBytes));
  }
}

describe('what a run’s script says', () => {
  const streams = textFrom('@mark ', '@ma', '@mark output 0 ', 'end exit 0', ...'@3- \né');

  function hear(stream, packetBytes) {
    const heard = { messages: [], output: [], text: [] };
    const reader = new MessageReader('@mark', {
      onMessage: words => heard.messages.push(words.join(' ')),
      onOutput: bytes => heard.output.push(...bytes),
      onText: bytes => heard.text.push(...bytes),
    });
    inPackets(stream, packetBytes, packet => reader.read(packet));
    reader.end();
    return heard;
  }

  it('is heard the same however it is cut into packets', () => {
    forAll(fc.tuple(streams, packetSizes), ([stream, packetBytes]) => {
      expect(hear(stream, packetBytes)).toEqual(hear(stream, Infinity));
    });
  });

  it('keeps the command’s output apart from the outcome', () => {
    forAll(fc.tuple(streams, packetSizes), ([printed, packetBytes]) => {
      const output = [...utf8(printed)];
      const stream = `@mark output 0 ${output.length}\n${printed}@mark end exit 1\n`;

      expect(hear(stream, packetBytes)).toEqual({ messages: ['end exit 1'], output, text: [] });
    });
  });
});

describe('a run’s output', () => {
  it('reads the same however it is cut into packets', () => {
    const escapes = ['[31m', '[0m', '[38;5;208m', '[K', '[2K', '[1G', '[?25l', '(B', ']0;title\x07']
      .map(rest => `\x1B${rest}`);
    const outputs = textFrom(...'ab é🙂\r\n\b\t', '\x1B]8;;link\x1B\\', ...escapes);

    forAll(fc.tuple(outputs, packetSizes), ([output, packetBytes]) => {
      const text = new OutputText();

      inPackets(output, packetBytes, packet => text.append(packet));

      expect(textOf(text.blocks)).toBe(readableText(utf8(output)));
    });
  });

  it('shows no control character, even from broken escapes', () => {
    const outputs = textFrom('\x1B[', '\x1B[38;', '\x1B[48;2;', ...'\x1B];5m9K\\\x07\0\x9B\r\n\b');

    forAll(outputs, (output) => {
      expect(readableText(utf8(output))).not.toMatch(/[^\P{Cc}\t\n]/u);
    });
  });
});

describe('a name that a host lists', () => {
  it('is refused, unless it stays in its folder', () => {
    forAll(fc.string({ unit: fc.constantFrom(...'./\\~ a\0'), maxLength: 4 }), (name) => {
      const folderOf = () => parentOf(resolvePath(childPath('/srv', name), { home: '/home' }));

      expect(['refused', '/srv']).toContain(resultOrRefused(folderOf));
    });
  });
});

describe('a model’s answer', () => {
  it('never crashes its reader', () => {
    const marks = ['```', '```sh\n', '~~~', '<think>', '</think>', '- ', '1. ', '> ', '[ ] ', '$ '];

    forAll(textFrom(...marks, ...'\n\n\r\t *`#|-a'), (text) => {
      expect(() => resultOrRefused(() => readAnswer({ text, isCutOff: false }, ''))).not.toThrow();
    });
  });

  const lines = textFrom(...'ab \t*_`$#>-\\&<"é').map(rest => `echo ${rest};`);
  const commands = fc.array(lines, { minLength: 1, maxLength: 3 }).map(each => each.join('\n'));

  it('gives its command exactly as it was written', () => {
    forAll(fc.tuple(commands, fc.constantFrom('\n', '\r\n')), ([command, lineEnd]) => {
      const text = `Try:\n\`\`\`sh\n${command}\n\`\`\`\nDone.`.replaceAll('\n', lineEnd);

      expect(readAnswer({ text, isCutOff: false }, '').suggestions).toEqual([command]);
    });
  });

  it('offers no command when it stops in the middle of one', () => {
    forAll(fc.tuple(commands, fc.nat(60)), ([command, length]) => {
      const text = `Try:\n\`\`\`sh\n${command.slice(0, length)}`;

      expect(readAnswer({ text, isCutOff: false }, '').suggestions).toEqual([]);
    });
  });
});
