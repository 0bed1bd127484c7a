import { warningsFor } from '@shellhaul/model/command-warnings';
import { findOddCharacters, withPlainCharacters } from '@shellhaul/model/odd-characters';
import { escapePlaceholders, findVariables } from '@shellhaul/model/placeholders';
import { resolve, textOf } from '@shellhaul/model/resolve';
import { parseSshTarget } from '@shellhaul/model/ssh-target';
import { abbreviateHome, resolvePath, trailTo } from '@shellhaul/workbench/files/remote-path';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { forAll, textFrom } from './fuzz';

describe('a pasted ssh target', () => {
  it('never makes its reader throw', () => {
    const rest = textFrom(...' \n"\'\\@:[]=$a2', '-p', '-o', '-J', 'ssh://', '$\'', '\\U', '\\x');

    forAll(rest, (text) => {
      expect(() => [parseSshTarget(text), parseSshTarget(`ssh ${text}`)]).not.toThrow();
    });
  });

  it('means the same in any order, spelling and spacing', () => {
    const words = fc.tuple(
      fc.constantFrom('-p 2222', '-p2222', '-Ap 2222', '-o Port=2222', '-o "port 2222"'),
      fc.constantFrom('-l ana', '-lana', '-oUSER=ana', '-o \'User = ana\''),
      fc.constantFrom('-v', '-tt', '-i "my key"', '-L 80:db:80'),
      fc.constantFrom('web.test', 'ssh://web.test', '"web.test"'),
    ).chain(parts => fc.shuffledSubarray(parts, { minLength: parts.length }));
    const space = fc.constantFrom(' ', '  ', '\t', '\u00A0', ' \\\n  ', ' \\\r\n');

    forAll(fc.tuple(words, space), ([parts, gap]) => {
      expect(parseSshTarget(['ssh', ...parts].join(gap)))
        .toEqual({ hostname: 'web.test', port: '2222', username: 'ana' });
    });
  });

  it('keeps the password of a URL out of every field', () => {
    forAll(textFrom(...'a1:@/#?%'), (around) => {
      const target = parseSshTarget(`ssh://ana:secret${around}@web.test:2222`);

      expect(JSON.stringify(target ?? {})).not.toContain('secret');
    });
  });
});

describe('a command with variables', () => {
  const templates = textFrom('{{A}}', '{{\\A}}', '{{', '}}', ...'{}\\AB_1 .\n', '$&');

  it('resolves to itself once it is escaped', () => {
    forAll(templates, (text) => {
      expect(textOf(resolve(escapePlaceholders(text), () => 'value'))).toBe(text);
    });
  });

  it('asks for the variables that it lists, and no others', () => {
    forAll(templates, (text) => {
      const asked = new Set();

      resolve(text, name => void asked.add(name));

      expect([...asked]).toEqual(findVariables(text));
    });
  });

  it('takes each value as it is', () => {
    forAll(templates, (value) => {
      expect(textOf(resolve('echo {{A}};', () => value))).toBe(`echo ${value};`);
    });
  });
});

describe('review’s warnings', () => {
  const values = textFrom(...'a \n"\'\\$()#;`');

  it('never quote a value', () => {
    forAll(fc.tuple(values, values), ([before, value]) => {
      const warnings = warningsFor(resolve(`${before}{{A}}`, () => `hunter2${value}`));

      expect(JSON.stringify(warnings)).not.toContain('hunter2');
    });
  });

  it('pass any value between single quotes that holds none itself', () => {
    forAll(values, (value) => {
      const pieces = resolve('echo \'{{A}}\'', () => `a${value.replaceAll('\'', '')}`);

      expect(warningsFor(pieces)).toEqual([]);
    });
  });

  it('find no odd character in text that was made plain', () => {
    forAll(textFrom(...'a “’—–\r\n\t\0\x1B\u0085\u00A0\u200B\u2028\u3164\uFEFF🙂'), (text) => {
      expect(findOddCharacters(withPlainCharacters(text))).toEqual([]);
    });
  });
});

describe('a typed remote path', () => {
  const from = { home: '/home/ana', folder: '/srv' };
  const paths = textFrom('/', '/', '.', '..', '~', ' ', '\\', 'é', '/home/ana');

  it('becomes absolute, with no empty step and no dots left', () => {
    forAll(paths, (typed) => {
      expect(resolvePath(typed, from)).not.toMatch(/^[^/]|\/\/|.\/$|\/\.\.?(?:\/|$)/);
    });
  });

  it('is where its breadcrumbs end', () => {
    forAll(paths, (typed) => {
      const path = resolvePath(typed, from);

      expect(trailTo(path).at(-1)).toBe(path);
    });
  });

  it('leads to the same place when it is written with ~', () => {
    forAll(paths, (typed) => {
      const path = resolvePath(typed, from);

      expect(resolvePath(abbreviateHome(path, from.home), from)).toBe(path);
    });
  });
});
