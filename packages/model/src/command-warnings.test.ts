import { describe, expect, it } from 'vitest';
import { warningsFor } from './command-warnings';
import { spellOutUnseen, withPlainCharacters } from './odd-characters';
import { resolve } from './resolve';

function kindsFor(template, value) {
  return warningsFor(resolve(template, () => value)).map(warning => warning.kind);
}

describe('odd characters', () => {
  it.each([
    ['curly-quote', 'echo “hi”'],
    ['long-dash', 'ls —all'],
    ['invisible', 'ls\u00A0-l'],
    ['invisible', 'ls\u200B'],
    ['invisible', 'rm \u202Etxt.a'],
    ['control', 'ls\r\n'],
    ['control', 'ls\x1B[201~'],
  ])('warns of %s in %j', (kind, command) => {
    expect(kindsFor(command)).toEqual([kind]);
  });

  it('finds them in a value too', () => {
    expect(kindsFor('ls {{A}}', '–l')).toEqual(['long-dash']);
  });

  it('accepts tabs, line ends and any script', () => {
    expect(kindsFor('cat café.txt\n\tcat 日本語.txt')).toEqual([]);
  });

  it('spells out those that cannot be seen', () => {
    expect(spellOutUnseen('a\u200Bb\r\n')).toBe('a<U+200B>b<U+000D>\n');
  });

  it('replaces them with what was meant', () => {
    const plain = withPlainCharacters('grep\u00A0–r —count “it’s”\u200B\r\nls');

    expect(plain).toBe('grep -r --count "it\'s"\nls');
  });
});

describe('values', () => {
  it.each([
    ['rm {{A}}', 'my file'],
    ['rm {{A}}', 'a;reboot'],
    ['echo \'{{A}}\'', 'it\'s here'],
    ['echo "$(cat {{A}})"', 'my file'],
    ['echo \\"{{A}}\\"', 'my file'],
    ['# don\'t wait\nrm {{A}}', 'my file'],
    ['ls # {{A}}', 'note\nreboot'],
  ])('warns that %j splits %j', (template, value) => {
    expect(kindsFor(template, value)).toEqual(['split-value']);
  });

  it.each([
    ['rm {{A}}', '~/logs/app.log'],
    ['rm "{{A}}"', 'it\'s my file'],
    ['rm \'{{A}}\'', 'a; "b"'],
    ['rm {{A}}', '"my file"'],
    ['rm {{A}}', 'my\\ file'],
    ['echo "$(cat "{{A}}") {{A}}"', 'my file'],
  ])('accepts %j with %j', (template, value) => {
    expect(kindsFor(template, value)).toEqual([]);
  });

  it('warns of a quote that the value leaves open', () => {
    expect(kindsFor('id {{A}}', 'o\'brien')).toEqual(['open-quote']);
  });

  it('warns once of an empty value, however often it is used', () => {
    expect(kindsFor('rm -r /srv/{{A}} /tmp/{{A}}', '')).toEqual(['empty-value']);
  });
});
