import { describe, expect, it } from 'vitest';
import { pathForNewName } from './new-name';
import { showName } from './remote-name';

describe('showName', () => {
  it.each([
    ['line\nbreak', 'line↵break'],
    [' padded ', '␣padded␣'],
    ['invoice\u202Efdp.sh', 'invoice‹U+202E›fdp.sh'],
  ])('spells out what cannot be seen in %j', (name, shown) => {
    expect(showName(name)).toBe(shown);
  });

  it('leaves a joined emoji whole', () => {
    expect(showName('👩‍💻 notes')).toBe('👩‍💻 notes');
  });
});

describe('a typed name', () => {
  it.each([
    ['  ', 'Enter a name'],
    ['../up', 'cannot contain a slash'],
    ['..', 'cannot be'],
    ['caf\uFFFD', 'broken character'],
    ['🚀'.repeat(64), 'at most 255 bytes'],
  ])('is refused when it is %j', (name, reason) => {
    expect(() => pathForNewName('/srv', name)).toThrow(reason);
  });
});
