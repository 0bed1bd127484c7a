import { SshFailure } from '../failure';

export type Ssh2Error = Error & { code?: number | string; reason?: number; level?: string };
export type Reply<Value> = (error?: Ssh2Error | null, value?: Value) => void;

export function connectionLost(): SshFailure {
  return new SshFailure('connection-lost', 'The connection was lost. Reconnect and try again.');
}

/** The life of a connection or a channel. It ends once, and fails all that still waits on it. */
export class Lifespan<Reason = void> {
  private readonly listeners = new Set<(reason: Reason) => void>();
  private hasEnded = false;

  /** `afterEnd` runs when every listener has been told. */
  constructor(private readonly afterEnd: (reason: Reason) => void) {}

  get ended(): boolean {
    return this.hasEnded;
  }

  /** Returns a function that stops listening. */
  onEnd(listener: (reason: Reason) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  end(reason: Reason): void {
    if (this.hasEnded) {
      return;
    }
    this.hasEnded = true;
    this.listeners.forEach(listener => listener(reason));
    this.listeners.clear();
    this.afterEnd(reason);
  }

  /** Turns one of ssh2's calls into a promise. `explain` names what it reports or throws. */
  request<Value = void>(
    send: (reply: Reply<Value>) => void,
    explain: (error: Ssh2Error) => SshFailure,
  ): Promise<Value> {
    if (this.hasEnded) {
      return Promise.reject(connectionLost());
    }
    return new Promise((resolve, reject) => {
      const stopListening = this.onEnd(() => reject(connectionLost()));
      const reply: Reply<Value> = (error, value) => {
        stopListening();
        if (error) {
          reject(isDisconnection(error) ? connectionLost() : explain(error));
        } else {
          resolve(value as Value);
        }
      };
      try {
        send(reply);
      } catch (error) {
        reply(error as Ssh2Error);
      }
    });
  }
}

/** ssh2 gives these two no code. */
function isDisconnection({ message }: Error): boolean {
  return message === 'Not connected' || message === 'No response from server';
}
