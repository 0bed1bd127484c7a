import { describe, expect, it } from 'vitest';
import { escapePlaceholders, escapeVariable, findVariables } from './placeholders';
import { resolve, textOf, variableFinder } from './resolve';

function resolved(template, values = {}) {
  return textOf(resolve(template, name => values[name]));
}

describe('finding variables', () => {
  it('lists each name once, those of the two paths included', () => {
    const options = { workingFolder: '/srv/{{APP}}', artifactPath: '{{DAY_1}}.tgz' };

    expect(findVariables('tail -n {{N}} {{APP}} {{N}}', options)).toEqual(['N', 'APP', 'DAY_1']);
  });

  it.each([
    'docker ps --format \'{{.Names}}\'',
    '{{range .items}}{{end}}',
    '{{ N }} {{1ST}} {{}} {N}',
    `{{${'A'.repeat(65)}}}`,
  ])('leaves %s as text', (command) => {
    expect(findVariables(command)).toEqual([]);
    expect(resolved(command)).toBe(command);
  });
});

describe('resolving', () => {
  it('puts a value in as it is', () => {
    expect(resolved('echo {{A}}', { A: '$& "x" \\1' })).toBe('echo $& "x" \\1');
  });

  it('does not resolve a placeholder inside a value', () => {
    expect(resolved('{{A}} {{B}}', { A: '{{B}} {{\\B}}', B: 'b' })).toBe('{{B}} {{\\B}} b');
  });

  it('keeps the placeholder of a variable with no value', () => {
    expect(resolved('tail -n {{N}}')).toBe('tail -n {{N}}');
  });

  it('leaves the shell’s own backslashes and braces around a variable', () => {
    expect(resolved('CORP\\\\{{A}} {{{A}},b}', { A: 'a' })).toBe('CORP\\\\a {a,b}');
  });

  it('prefers a host’s own variable to the global one', () => {
    const find = variableFinder([
      { name: 'N', value: '5', scope: 'host', hostId: 'web' },
      { name: 'N', value: '50', scope: 'global' },
    ]);

    expect([find('N', 'web').value, find('N', 'db').value]).toEqual(['5', '50']);
  });
});

describe('the escape', () => {
  it('gives a literal placeholder', () => {
    expect(resolved('echo {{\\N}} {{N}}', { N: '5' })).toBe('echo {{N}} 5');
  });

  it.each(['{{N}}', '{{\\N}}', '{{\\\\N}}', '{{{N}}}'])('brings %s through unchanged', (text) => {
    expect(resolved(escapePlaceholders(text), { N: '5' })).toBe(text);
  });

  it('can be applied to one variable alone', () => {
    expect(findVariables(escapeVariable('{{A}} {{B}} {{A}}', 'A'))).toEqual(['B']);
  });
});
