import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

const MAX_JUMP_HOSTS = 10;
/** With these `ssh -G` would run a command, read another file or ask DNS. */
const UNSAFE = /exec|include|canonical/i;

export interface Login {
  hostname: string;
  port: number;
  username: string;
}

/** What `ssh -G` prints, by option. Nothing if it refuses, as for a jump host that is itself. */
function askSsh(file: string, args: string[]): Map<string, string> | undefined {
  try {
    const options = { encoding: 'utf8', stdio: 'pipe' } as const;
    const lines = execFileSync('ssh', ['-G', '-F', file, ...args], options).matchAll(/(\S+) (.*)/g);
    return new Map(Array.from(lines, ([, name, value]) => [name!, value!]));
  } catch (error) {
    if (!String(error).includes('jumphost loop')) {
      throw error;
    }
  }
}

/** The arguments with which `ssh` calls itself for a ProxyJump. */
function jumpArguments(proxyJump: string): string[] {
  const jumps = proxyJump.split(',');
  const [, user, host, port] = /^(?:(.+)@)?(\[[^\]]+\]|[^:@]+)(?::(\d+))?$/.exec(jumps.pop()!)!;
  return [
    ...user ? ['-l', user] : [],
    ...port ? ['-p', port] : [],
    ...jumps.length > 0 ? ['-J', jumps.join(',')] : [],
    host!.replace(/[[\]]/g, ''),
  ];
}

/** Asks OpenSSH about one config. It connects to nothing. */
export class ConfigOracle {
  constructor(private readonly file: string, text: string) {
    if (UNSAFE.test(text)) {
      throw new Error('This config must not be given to ssh');
    }
    writeFileSync(file, text);
  }

  /** The logins on the way to `name`, outermost first. Nothing for a ProxyCommand or a circle. */
  routeTo(name: string): Login[] | undefined {
    const route: Login[] = [];
    let args = [name];
    while (route.length <= MAX_JUMP_HOSTS) {
      const said = askSsh(this.file, args);
      if (!said || said.has('proxycommand')) {
        return undefined;
      }
      const port = Number(said.get('port'));
      route.unshift({ hostname: said.get('hostname')!, port, username: said.get('user')! });
      if (!said.has('proxyjump')) {
        return route;
      }
      args = jumpArguments(said.get('proxyjump')!);
    }
  }
}
