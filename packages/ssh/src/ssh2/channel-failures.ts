import type { Ssh2Error } from './lifespan';
import type { Address } from './socket';
import { SshFailure } from '../failure';
import { CLOSED_BEFORE_REPLY } from './patched';
import { socketFailure, socketFailureKindOf } from './socket';

/** A channel's open failure reason, from RFC 4254. */
const CONNECT_FAILED = 2;

export function explainSessionError(cause: Ssh2Error): SshFailure {
  if (cause.reason !== undefined) {
    return channelRefused(cause);
  }
  if (cause.message === CLOSED_BEFORE_REPLY) {
    return closedEarly(cause);
  }
  const what = cause.message.includes('pseudo-terminal') ? 'open a terminal' : 'run commands';
  const message = `The server does not let this account ${what}.`;
  return new SshFailure('request-refused', message, { cause });
}

export function explainSftpStartError(cause: Ssh2Error): SshFailure {
  if (cause.reason !== undefined) {
    return channelRefused(cause);
  }
  if (cause.message === CLOSED_BEFORE_REPLY) {
    return closedEarly(cause);
  }
  if (cause.level === 'sftp-protocol') {
    const message = 'The server printed text where SFTP should start. '
      + 'Make its login scripts, such as .bashrc, print only in an interactive shell.';
    return new SshFailure('sftp-garbled', message, { cause });
  }
  const message = 'This server did not start SFTP, which browsing files needs. '
    + 'Check that its SFTP server is installed and enabled.';
  return new SshFailure('no-sftp', message, { cause });
}

export function explainForwardingError(cause: Ssh2Error, target: Address): SshFailure {
  if (cause.reason === CONNECT_FAILED) {
    return socketFailure(socketFailureKindOf(cause.message), target, cause);
  }
  const message = `The jump host does not allow connections to ${target.hostname}. `
    + 'Check its AllowTcpForwarding and PermitOpen settings.';
  return new SshFailure('forwarding-refused', message, { cause });
}

function closedEarly(cause: Ssh2Error): SshFailure {
  const message = 'The server closed the session without saying whether it had started.';
  return new SshFailure('closed-early', message, { cause });
}

function channelRefused(cause: Ssh2Error): SshFailure {
  const message = 'The server allows no more sessions on this connection. Wait for one to finish.';
  return new SshFailure('channel-refused', message, { cause });
}
