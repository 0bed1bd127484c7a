import type { Sftp } from '@shellhaul/ssh/sftp';
import type { CaptureOptions, CommandResult, HostConnection } from '../connections/host-connection';
import type { ByteRange } from '../remote/ranges';
import type { Snapshot } from './snapshot';
import { explainFailure } from '../remote/explain-failure';
import { Pacer } from '../remote/pacer';
import { readBytes, readWholeFile } from '../remote/read-file';
import { statRegularFile, withReadHandle } from '../remote/regular-file';
import { MAX_EDITABLE_BYTES, snapshotOf } from './snapshot';
import { withSpelledInput } from './spelled-input';

/** Input that follows its script costs a round trip, so a little goes within the script. */
const MAX_SPELLED_BYTES = 8 * 1024;

type RunOptions = Pick<CaptureOptions, 'input' | 'signal'>;

/** Whoever acts on a host's files: the account that logged in, or root through sudo. */
export interface Account {
  isRoot: boolean;
  connection: HostConnection;
  /** Runs a POSIX script. Fails as `no-shell` on an SFTP-only account. */
  run: (script: string, options?: RunOptions) => Promise<CommandResult>;
  /** Fails as `too-large` for a file that cannot be edited. */
  readWhole: (path: string) => Promise<Snapshot>;
  withFile: <Result>(path: string, work: (file: HostFile) => Promise<Result>) => Promise<Result>;
  close: () => void;
}

export interface HostFile {
  size: () => Promise<number>;
  /** Fewer bytes if the file ends within the range. */
  read: (range: ByteRange) => Promise<Uint8Array>;
}

export function loginAccount(connection: HostConnection): Account {
  function reading<Result>(path: string, work: (sftp: Sftp) => Promise<Result>): Promise<Result> {
    return connection.withSftp('browse', async (sftp) => {
      try {
        return await work(sftp);
      } catch (error) {
        throw await explainFailure(sftp, error, { action: 'read', path });
      }
    });
  }

  return {
    isRoot: false,
    connection,
    run: (script, { input, signal } = {}) => input && input.length <= MAX_SPELLED_BYTES
      ? connection.captureScript(withSpelledInput(script, input), { signal })
      : connection.captureScript(script, { input, signal }),
    readWhole: path => reading(path, async (sftp) => {
      const { bytes, attributes } = await readWholeFile(sftp, path, MAX_EDITABLE_BYTES);
      return snapshotOf(bytes, attributes);
    }),
    withFile: (path, work) => reading(path, async (sftp) => {
      await statRegularFile(sftp, path);
      const pacer = new Pacer();
      return withReadHandle(sftp, path, handle => work({
        size: async () => (await sftp.fstat(handle)).size,
        read: range => readBytes(sftp, handle, range, { pacer }),
      }));
    }),
    close: () => {},
  };
}
