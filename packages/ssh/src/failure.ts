import { Failure, isFailure } from '@shellhaul/model/failure';

type ConnectFailureKind
  = | 'unknown-name'
    | 'refused'
    | 'unreachable'
    | 'timeout'
    | 'not-ssh'
    | 'no-common-algorithm'
    | 'host-key-rejected'
    | 'login-rejected'
    | 'forwarding-refused'
    | 'cancelled';

type ChannelFailureKind
  /** The server has no channel to spare. One may come free. */
  = | 'channel-refused'
    /** The server opened the channel, but denied the shell, terminal or command. */
    | 'request-refused'
    /** The server closed the channel without answering. A command may have started even so. */
    | 'closed-early'
    | 'connection-lost';

type SftpFailureKind
  = | 'no-sftp'
    /** A login script printed text where SFTP's greeting belongs. */
    | 'sftp-garbled'
    | 'not-found'
    | 'permission-denied'
    | 'unsupported'
    /** SFTP's bare "failure": a full disk, a taken name, a folder that is not empty, and more. */
    | 'sftp-failure';

type KeyFailureKind
  = | 'passphrase-needed'
    | 'wrong-passphrase'
    | 'public-key'
    | 'unsupported-key'
    | 'not-a-key';

export type SshFailureKind
  = ConnectFailureKind | ChannelFailureKind | SftpFailureKind | KeyFailureKind;

export class SshFailure extends Failure<SshFailureKind> {}

export function isSshFailure<Kind extends SshFailureKind>(
  error: unknown,
  ...kinds: [Kind, ...Kind[]]
): error is Failure<Kind> {
  return isFailure(error, ...kinds);
}
