import type { Sftp } from '@shellhaul/ssh/sftp';

/** A quirk: every path leads to `file`, which reports a size that it has not, as in /proc. */
export function kernelFile(file: string, size: number): (real: Sftp) => Partial<Sftp> {
  return real => ({
    open: (_path, access) => real.open(file, access),
    stat: async () => ({ ...await real.stat(file), size }),
    fstat: async handle => ({ ...await real.fstat(handle), size }),
  });
}
