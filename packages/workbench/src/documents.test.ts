import { expect, it } from 'vitest';
import { checkDocumentSize } from './documents';

it('tells a file that is just too large apart from its limit', () => {
  expect(() => checkDocumentSize('id_rsa', 64_001, 64_000))
    .toThrow('id_rsa is too large: it has 64,001 bytes, and the limit is 64,000 bytes.');
});
