import { describe, expect, it } from 'vitest';
import { MessageReader } from './message-reader';

function read(stream: string, chunkBytes: number = stream.length) {
  const heard = { messages: [] as string[], output: '', text: '' };
  const reader = new MessageReader('@mark', {
    onMessage: words => heard.messages.push(words.join(' ')),
    onOutput: bytes => heard.output += new TextDecoder().decode(bytes),
    onText: bytes => heard.text += new TextDecoder().decode(bytes),
  });
  for (let start = 0; start < stream.length; start += chunkBytes) {
    reader.read(new TextEncoder().encode(stream.slice(start, start + chunkBytes)));
  }
  reader.end();
  return heard;
}

describe('reading what a script says', () => {
  it.each([1, 2, 3, 7, 100])('gives the same in packets of %i bytes', (chunkBytes) => {
    const heard = read('me@host\n@mark hello\n@mark output 0 2\nok@mark end exit 0\n', chunkBytes);

    expect(heard).toEqual({ messages: ['hello', 'end exit 0'], output: 'ok', text: 'me@host\n' });
  });

  it('takes no outcome from the command\'s output, even one with the right marker', () => {
    const heard = read('@mark output 0 17\n@mark end exit 0\n');

    expect(heard).toMatchObject({ messages: [], output: '@mark end exit 0\n' });
  });

  it('takes no outcome from a message that is cut short', () => {
    expect(read('@mark end exit 1').messages).toEqual([]);
  });

  it('keeps final text that only began like the marker', () => {
    expect(read('mail me @ma').text).toBe('mail me @ma');
  });
});
