import { describe, expect, it } from 'vitest';
import { endOf, selectionAt } from './insertion';

describe('a terminal’s selection', () => {
  it('is kept apart from the word before it', () => {
    expect(selectionAt('kill', endOf('kill'), '4242')).toBe(' 4242');
  });

  it.each(['grep "', 'cd /var/log/', 'ssh root@'])('follows %s directly', (body) => {
    expect(selectionAt(body, endOf(body), 'nginx')).toBe('nginx');
  });

  it('makes no variable of its braces', () => {
    expect(selectionAt('', endOf(''), '{{N}}')).toBe('{{\\N}}');
  });
});
