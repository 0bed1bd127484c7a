import type { Duplex } from 'node:stream';
import type { ClientCallback, ParsedKey, PseudoTtyOptions } from 'ssh2';
import type { Channel, ChannelListener, ConnectOptions, SshConnection, TerminalSize } from '../client';
import type { Sftp } from '../sftp';
import type { Link } from './link';
import type { PatchedSftp } from './patched';
import type { Address, OpenSocket } from './socket';
import { retryIfClosedEarly } from '../closed-early';
import { attachChannel } from './channel';
import { explainForwardingError, explainSessionError, explainSftpStartError } from './channel-failures';
import { logIn } from './login';
import { attachSftp } from './sftp-channel';

export async function connect(
  openSocket: OpenSocket,
  options: ConnectOptions,
  keys: ReadonlyMap<string, ParsedKey>,
): Promise<SshConnection> {
  const link = await logIn(openSocket, options, keys);
  return {
    shell: (size, listener) => retryIfClosedEarly(
      () => openSession(link, listener, opened => link.client.shell(toPty(size), opened)),
    ),
    exec: (command, listener, terminal) => {
      const pty = terminal && toPty(terminal);
      return openSession(link, listener, opened => link.client.exec(command, { pty }, opened));
    },
    sftp: onClose => retryIfClosedEarly(() => openSftp(link, options, onClose)),
    jump: next => connect(target => openTunnel(link, target), next, keys),
    probe: timeoutMs => link.probe(timeoutMs),
    close: () => link.end('closed-by-us'),
  };
}

function toPty({ columns, rows }: TerminalSize): PseudoTtyOptions {
  return { term: 'xterm-256color', cols: columns, rows, width: 0, height: 0 };
}

function openSession(
  link: Link,
  listener: ChannelListener,
  open: (opened: ClientCallback) => void,
): Promise<Channel> {
  return link.request<Channel>((reply) => {
    open((error, stream) => {
      if (error || link.ended) {
        reply(error);
      } else {
        reply(null, attachChannel(link, stream, listener));
      }
    });
  }, explainSessionError);
}

function openSftp(link: Link, options: ConnectOptions, onClose: () => void): Promise<Sftp> {
  let timer: ReturnType<typeof setTimeout>;
  let isWanted = true;
  const opening = link.request<Sftp>((reply) => {
    // A login script that waits for input never lets SFTP start. The probe rules out a dead link.
    timer = setTimeout(() => {
      link.probe(options.silenceLimitMs).then(() => reply(new Error('No SFTP greeting')), reply);
    }, options.timeoutMs);
    link.client.sftp((error, channel) => {
      if (error || link.ended) {
        reply(error);
      } else if (isWanted) {
        reply(null, attachSftp(link, channel as PatchedSftp, onClose));
      } else {
        channel.end();
      }
    });
  }, explainSftpStartError);
  return opening.finally(() => {
    isWanted = false;
    clearTimeout(timer);
  });
}

function openTunnel(link: Link, target: Address): Promise<Duplex> {
  return link.request<Duplex>(
    reply => link.client.forwardOut('127.0.0.1', 0, target.hostname, target.port, reply),
    error => explainForwardingError(error, target),
  );
}
