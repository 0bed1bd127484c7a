import { join } from 'node:path';
import { startAiStandIn } from './ai/stand-in';
import { printWhenServed } from './banner';
import { startBridge } from './bridge/server';
import { startDemoHost } from './demo-host/demo-host';
import { exitIfPortTaken, PORTS } from './ports';
import { DATA_FOLDER, expoCommand, runTogether, WEB_EDITOR_COMMAND } from './processes';
import { startDevServer } from './server/dev-server';

const hostname = '127.0.0.1';
await exitIfPortTaken(hostname);

const folder = join(DATA_FOLDER, 'demo-host');
const demoHost = await startDemoHost({ folder, hostname, port: PORTS.demoHost });
const { port, username, password, hostKey } = demoHost;
const pageOrigin = `http://localhost:${PORTS.app}`;
const demoLogin = { hostname, port, username, password, hostKey };
const bridge = await startBridge({ pageOrigin, demoLogin });
const webEditorUrl = `http://${hostname}:${PORTS.web}`;
const server = await startDevServer(hostname, PORTS.server, webEditorUrl);
const ai = await startAiStandIn(hostname, PORTS.ai);

void printWhenServed([pageOrigin, webEditorUrl], `
  Phone preview  ${pageOrigin}  (the first load takes about a minute)
  Demo host      ${username}@${hostname}:${port}  (already in the app)
  Sync server    ${server.summary}
  AI stand-in    ${ai.summary}
  Web editor     ${webEditorUrl}  (in the app: Settings, Pair a browser)

  Ctrl-C stops everything.
`);

const settings = { bridgeUrl: bridge.url, serverUrl: server.url, aiEndpoint: ai.endpoint };
await runTogether(
  [expoCommand('preview', '--web --localhost', settings), WEB_EDITOR_COMMAND],
  async () => {
    await Promise.all([demoHost.stop(), server.stop(), ai.stop()]);
  },
);
