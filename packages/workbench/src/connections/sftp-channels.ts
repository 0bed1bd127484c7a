import type { SshConnection } from '@shellhaul/ssh/client';
import type { Sftp } from '@shellhaul/ssh/sftp';
import type { ChannelQueue } from './channel-queue';
import type { SftpPurpose, WaitOptions } from './host-connection';
import { isSshFailure } from '@shellhaul/ssh/failure';

interface SftpChannel {
  opening: Promise<Sftp>;
  /** Set once it is open. */
  sftp?: Sftp;
  loans: number;
}

/** A connection's SFTP channels: one a purpose, or one for both where the server allows no more. */
export class SftpChannels {
  private readonly channels = new Map<SftpPurpose, SftpChannel>();

  constructor(private readonly ssh: SshConnection, private readonly queue: ChannelQueue) {}

  async lend<Result>(
    purpose: SftpPurpose,
    work: (sftp: Sftp) => Promise<Result>,
    wait: WaitOptions,
  ): Promise<Result> {
    const channel = await this.queue.whenFree(() => this.borrow(purpose), wait);
    try {
      return await work(await channel.opening);
    } finally {
      channel.loans -= 1;
      if (this.queue.crowded) {
        this.closeIdle();
      }
    }
  }

  /** Closes one channel that is not on loan, if there is one. */
  closeIdle(): void {
    const idle = [...this.channels.values()].find(channel => channel.loans === 0);
    if (idle) {
      this.forget(idle);
      idle.sftp?.end();
    }
  }

  private async borrow(purpose: SftpPurpose): Promise<SftpChannel> {
    const channel = this.channels.get(purpose) ?? this.open(purpose);
    channel.loans += 1;
    try {
      channel.sftp = await channel.opening;
      return channel;
    } catch (error) {
      this.forget(channel);
      const [other] = this.channels.values();
      if (!other || !isSshFailure(error, 'channel-refused')) {
        throw error;
      }
      this.channels.set(purpose, this.channels.get(purpose) ?? other);
      return this.borrow(purpose);
    }
  }

  private open(purpose: SftpPurpose): SftpChannel {
    const channel: SftpChannel = {
      loans: 0,
      opening: this.queue.count('sftp', onClosed => this.ssh.sftp(() => {
        this.forget(channel);
        onClosed();
      })),
    };
    this.channels.set(purpose, channel);
    return channel;
  }

  private forget(channel: SftpChannel): void {
    for (const [purpose, each] of this.channels) {
      if (each === channel) {
        this.channels.delete(purpose);
      }
    }
  }
}
