// The child that startRelayProcess forks. It answers each request in order.
import type { RelayAction } from './relay-process';
import { on } from 'node:events';
import process from 'node:process';
import { startRelay } from './relay';

const [targetPort, shape = '{}'] = process.argv.slice(2);
const relay = await startRelay({ port: Number(targetPort) }, JSON.parse(shape));

process.on('disconnect', () => process.exit());
process.send?.({ result: { hostname: relay.hostname, port: relay.port } });

for await (const [{ action, args }] of on(process, 'message')) {
  process.send?.({ result: await Reflect.apply(relay[action as RelayAction], relay, args) });
}
