import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import process from 'node:process';
import { startAiStandIn } from './ai/stand-in';
import { printWhenServed } from './banner';
import { startDemoHost } from './demo-host/demo-host';
import { exitIfPortTaken, PORTS } from './ports';
import { DATA_FOLDER, expoCommand, runTogether } from './processes';
import { startDevServer } from './server/dev-server';

const [hostname = ''] = process.argv.slice(2);
const ownAddresses = Object.values(networkInterfaces())
  .flatMap(addresses => addresses ?? [])
  .filter(({ family }) => family === 'IPv4')
  .map(({ address }) => address);

if (!ownAddresses.includes(hostname)) {
  console.error('Name the address that your phone reaches: npm run dev:phone -- ADDRESS');
  console.error(`This machine has ${ownAddresses.join(', ')}.`);
  process.exit(2);
}
await exitIfPortTaken(hostname);

const folder = join(DATA_FOLDER, 'demo-host');
const demoHost = await startDemoHost({ folder, hostname, port: PORTS.demoHost });
const { port, username, password, hostKey } = demoHost;
const server = await startDevServer(hostname, PORTS.server);
const ai = await startAiStandIn(hostname, PORTS.ai);

const bundlerUrl = `http://${hostname}:${PORTS.app}`;
void printWhenServed([`${bundlerUrl}/status`], `
  Development build  open ${bundlerUrl} in it
  Demo host          ${username}@${hostname}:${port}, password ${password}
  Sync server        ${server.summary}
  AI stand-in        ${ai.summary}

  The demo host is a real shell as your user. Ctrl-C stops everything.
`);

process.env.REACT_NATIVE_PACKAGER_HOSTNAME = hostname;
const reach = hostname === '127.0.0.1' ? '--localhost' : '--lan';
const demoLogin = { hostname, port, username, hostKey };
const settings = { demoLogin, serverUrl: server.url, aiEndpoint: ai.endpoint };
await runTogether(
  [expoCommand('phone', `--dev-client ${reach}`, settings)],
  async () => {
    await Promise.all([demoHost.stop(), server.stop(), ai.stop()]);
  },
);
