import type { Buffer } from 'node:buffer';
import type { PseudoTtyInfo, ServerChannel, Session } from 'ssh2';
import { spawn } from 'node:child_process';
import process from 'node:process';
import { spawn as spawnInTerminal } from 'node-pty';
import { serveSftp } from './sftp';

const SHELL = 'bash';

interface Launch {
  session: Session;
  channel: ServerChannel;
  args: string[];
  home: string;
}

export function serveSession(session: Session, home: string): void {
  let terminal: PseudoTtyInfo | undefined;

  function start(channel: ServerChannel, args: string[]): void {
    const launch = { session, channel, args, home };
    if (terminal) {
      runInTerminal(launch, terminal);
    } else {
      runWithPipes(launch);
    }
  }

  session.on('pty', (accept, _reject, size) => {
    terminal = size;
    accept?.();
  });
  session.on('shell', accept => start(accept(), []));
  session.on('exec', (accept, _reject, { command }) => start(accept(), ['--norc', '-c', command]));
  session.on('sftp', accept => serveSftp(accept(), home));
}

/** Nothing else of the developer's environment, which may hold their secrets. */
function environmentFor(home: string): NodeJS.ProcessEnv {
  const { PATH, LANG = 'C.UTF-8' } = process.env;
  return { PATH, LANG, HOME: home };
}

function runInTerminal({ session, channel, args, home }: Launch, size: PseudoTtyInfo): void {
  const child = spawnInTerminal(SHELL, args, {
    name: 'xterm-256color',
    cols: size.cols,
    rows: size.rows,
    cwd: home,
    env: environmentFor(home),
    encoding: null,
  });
  const hangUp = (): void => child.kill('SIGHUP');

  child.onData((bytes) => {
    if (channel.writable && !channel.write(bytes)) {
      child.pause();
    }
  });
  child.onExit(({ exitCode, signal }) => {
    session.removeAllListeners('window-change').removeAllListeners('signal');
    channel.off('close', hangUp);
    finish(channel, signal ? 128 + signal : exitCode);
  });
  channel.on('drain', () => child.resume());
  channel.on('data', (bytes: Buffer) => child.write(bytes));
  channel.on('close', hangUp);
  session.on('window-change', (_accept, _reject, { cols, rows }) => child.resize(cols, rows));
  session.on('signal', (_accept, _reject, { name }) => child.kill(`SIG${name}`));
}

function runWithPipes({ session, channel, args, home }: Launch): void {
  // As under sshd, the command has a session of its own and outlives its channel.
  const child = spawn(SHELL, args, { cwd: home, env: environmentFor(home), detached: true });

  // A command need not read its input.
  channel.pipe(child.stdin).on('error', () => channel.resume());
  child.stdout.pipe(channel, { end: false });
  child.stderr.pipe(channel.stderr, { end: false });
  child.on('error', error => channel.stderr.write(`${error.message}\n`));
  child.on('close', (code, signal) => finish(channel, signal ?? code ?? 1));
  channel.on('close', () => {
    child.stdout.destroy();
    child.stderr.destroy();
    child.unref();
  });
  session.on('signal', (_accept, _reject, { name }) => child.kill(`SIG${name}` as NodeJS.Signals));
}

/** Sends the outcome and closes. `end` waits for standard output, but not for errors. */
function finish(channel: ServerChannel, outcome: number | string): void {
  if (!channel.writable) {
    return;
  }
  channel.stderr.write('', () => {
    if (typeof outcome === 'string') {
      channel.exit(outcome, false, '');
    } else {
      channel.exit(outcome);
    }
    channel.end();
  });
}
