import { expect, it } from 'vitest';
import { abbreviateHome, resolvePath, trailTo } from './remote-path';

it.each([
  ['~', '/home/ada'],
  ['~backup', '/srv/~backup'],
  ['a\\b', '/srv/a\\b'],
  ['../../..', '/'],
])('resolves %j', (typed, path) => {
  expect(resolvePath(typed, { home: '/home/ada', folder: '/srv' })).toBe(path);
});

it.each([
  ['/home/ada/app', '~/app'],
  ['/home/adam', '/home/adam'],
])('abbreviates %j to %j', (path, short) => {
  expect(abbreviateHome(path, '/home/ada')).toBe(short);
});

it('lists the folders on the way to a path', () => {
  expect(trailTo('/var/log')).toEqual(['/', '/var', '/var/log']);
});
