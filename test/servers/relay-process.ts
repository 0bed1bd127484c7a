import type { Relay } from './relay';
import type { LinkShape } from './relay-lane';
import { fork } from 'node:child_process';
import { on, once } from 'node:events';

export type RelayAction = Exclude<keyof Relay, 'hostname' | 'port'>;

type Remote<Action extends RelayAction>
  = (...args: Parameters<Relay[Action]>) => Promise<Awaited<ReturnType<Relay[Action]>>>;

export type RelayProcess
  = Pick<Relay, 'hostname' | 'port'> & { [Action in RelayAction]: Remote<Action> };

/** The relay in a process of its own, so that it shares no thread with what a benchmark times. */
export async function startRelayProcess(
  target: { port: number },
  shape: LinkShape = {},
): Promise<RelayProcess> {
  const child = fork(
    new URL('./relay-main.ts', import.meta.url),
    [String(target.port), JSON.stringify(shape)],
    { execArgv: ['--import', 'tsx'] },
  );
  const answers = on(child, 'message', { close: ['exit'] });

  async function nextAnswer<Value>(): Promise<Value> {
    const { done, value } = await answers.next();
    if (done) {
      throw new Error('The relay process has ended.');
    }
    return value[0].result;
  }

  function remote<Action extends RelayAction>(action: Action): Remote<Action> {
    return (...args) => {
      child.send({ action, args });
      return nextAnswer();
    };
  }

  return {
    ...await nextAnswer<Pick<Relay, 'hostname' | 'port'>>(),
    cut: remote('cut'),
    cutAfter: remote('cutAfter'),
    goSilent: remote('goSilent'),
    refuse: remote('refuse'),
    restore: remote('restore'),
    traffic: remote('traffic'),
    async stop() {
      if (child.kill()) {
        await once(child, 'exit');
      }
    },
  };
}
