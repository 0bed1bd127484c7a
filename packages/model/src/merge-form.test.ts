import { expect, it } from 'vitest';
import { keepUntouched } from './merge-form';

it('keeps both the user’s edit and another device’s change to a different field', () => {
  const opened = { label: 'web', port: '22' };

  const merged = keepUntouched(opened, { ...opened, label: 'www' }, { ...opened, port: '2222' });

  expect(merged).toEqual({ label: 'www', port: '2222' });
});
