import type { Channel, ChannelListener, SshConnection } from '@shellhaul/ssh/client';
import type { ChannelUse } from './channel-queue';
import type { HostConnection, WaitOptions } from './host-connection';
import type { ConnectionLimits } from './limits';
import { captureScript } from './capture-script';
import { ChannelQueue } from './channel-queue';
import { startScript } from './posix-script';
import { SftpChannels } from './sftp-channels';

interface SharingOptions {
  hostLabel: string;
  route: string;
  limits: ConnectionLimits;
  /** Tells whether any work is waiting for a channel. */
  onCrowded: (crowded: boolean) => void;
}

/** Shares `ssh` among a host's terminal, files and runs. */
export function shareConnection(ssh: SshConnection, options: SharingOptions): HostConnection {
  const { hostLabel, route, limits } = options;
  const queue = new ChannelQueue({ ...options, waitLimitMs: limits.channelWaitMs, makeRoom });
  const sftpChannels = new SftpChannels(ssh, queue);

  function makeRoom(): void {
    sftpChannels.closeIdle();
  }

  function openChannel(
    use: ChannelUse,
    start: (listener: ChannelListener) => Promise<Channel>,
    listener: ChannelListener,
    wait: WaitOptions,
  ): Promise<Channel> {
    const attempt = (): Promise<Channel> => queue.count(use, onClosed => start({
      onData: (bytes, stream) => listener.onData(bytes, stream),
      onClose: (end) => {
        onClosed();
        listener.onClose(end);
      },
    }));
    return queue.whenFree(attempt, wait);
  }

  const connection: HostConnection = {
    route,

    shell: (size, listener, wait = {}) =>
      openChannel('shell', counted => ssh.shell(size, counted), listener, wait),

    exec: (command, listener, { terminal, ...wait } = {}) =>
      openChannel('command', counted => ssh.exec(command, counted, terminal), listener, wait),

    execScript: (script, listener, run = {}) =>
      startScript((command, own) => connection.exec(command, own, run), script, listener, run),

    captureScript: (script, capture = {}) => captureScript(
      hostLabel,
      listener => connection.execScript(script, listener, capture),
      { ...capture, startLimitMs: limits.scriptStartMs },
    ),

    withSftp: (purpose, work, wait = {}) => sftpChannels.lend(purpose, work, wait),
  };
  return connection;
}
