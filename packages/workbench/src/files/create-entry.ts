import type { Sftp } from '@shellhaul/ssh/sftp';
import { explainFailure } from '../remote/explain-failure';

// The host's umask narrows these, as it does for mkdir and touch.
const NEW_FOLDER_MODE = 0o777;
const NEW_FILE_MODE = 0o666;

export async function createFolder(sftp: Sftp, path: string): Promise<void> {
  try {
    await sftp.mkdir(path, NEW_FOLDER_MODE);
  } catch (error) {
    throw await explainFailure(sftp, error, { action: 'create', path });
  }
}

export async function createFile(sftp: Sftp, path: string): Promise<void> {
  try {
    await sftp.close(await sftp.open(path, 'create', NEW_FILE_MODE));
  } catch (error) {
    throw await explainFailure(sftp, error, { action: 'create', path });
  }
}
