import { mergeConfig } from 'vite';
import appConfig from '../../apps/web/vite.config';
import { PORTS } from '../ports';

const host = '127.0.0.1';

// In production one origin serves both the page and the API, and the cookie counts on that.
export default mergeConfig(appConfig, {
  logLevel: 'warn',
  server: {
    host,
    port: PORTS.web,
    strictPort: true,
    proxy: { '^/(auth|pairing|sync)\\b': `http://${host}:${PORTS.server}` },
  },
});
