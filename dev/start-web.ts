import { join } from 'node:path';
import { createServer } from 'vite';
import { PORTS } from './ports';

const host = '127.0.0.1';

const vite = await createServer({
  configFile: join(import.meta.dirname, '../apps/web/vite.config.ts'),
  server: {
    host,
    port: PORTS.web,
    strictPort: true,
    // In production one origin serves both the page and the API, and the cookie counts on that.
    proxy: { '^/(auth|pairing|sync)\\b': `http://${host}:${PORTS.server}` },
  },
});
await vite.listen();
