import { Failure } from '@shellhaul/model/failure';
import { countOf } from '@shellhaul/model/wording';

export interface PickedDocument {
  name: string;
  bytes: Uint8Array;
}

/** Small files that are read or written whole: keys, SSH configs, backups and run output. */
export interface Documents {
  /** Opens the system's picker. `null` is a cancel; a larger file fails as `too-large`, unread. */
  pick: (maxBytes: number) => Promise<PickedDocument | null>;
  /** Opens the share sheet. The system does not tell whether the user went through with it. */
  share: (name: string, text: string) => Promise<void>;
  /** Deletes the copy that the last `share` left in the app's cache. */
  eraseShared: () => Promise<void>;
}

export function checkDocumentSize(name: string, sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    const message = `${name} is too large: it has ${countOf(sizeBytes, 'byte')}, and the limit is `
      + `${countOf(maxBytes, 'byte')}.`;
    throw new Failure('too-large', message);
  }
}
