import { expect, it } from 'vitest';
import { indentOf, languageOf } from './language';

it.each([
  ['/srv/app/compose.yml', 'YAML'],
  ['/etc/docker/daemon.json', 'JSON'],
  ['/etc/nginx/sites-available/default', 'nginx'],
  ['/etc/nginx/nginx.conf.bak', 'nginx'],
  ['/var/log/nginx/error.log', 'Plain text'],
  ['/etc/systemd/system/app.service', 'INI'],
  ['/srv/app/Dockerfile.prod', 'Dockerfile'],
  ['/home/deploy/.bashrc', 'Shell'],
])('highlights %s as %s', (path, language) => {
  expect(languageOf(path, '')).toBe(language);
});

it('knows a script by its first line', () => {
  expect(languageOf('/usr/local/bin/deploy', '#!/usr/bin/env bash\n')).toBe('Shell');
});

it('indents as the file does', () => {
  expect(indentOf('nginx', 'server {\n    listen 80;\n}')).toBe('    ');
});

it('never indents YAML with a tab', () => {
  expect(indentOf('YAML', '')).toBe('  ');
});
