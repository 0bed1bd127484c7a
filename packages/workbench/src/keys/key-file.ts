import { Failure } from '@shellhaul/model/failure';
import { decodeTextFile } from '@shellhaul/model/text-file';

/** Far more than any private key takes. */
export const MAX_KEY_FILE_BYTES = 64_000;

/** Formats that are not text, by how their files start. */
const BINARY_FORMATS = [
  {
    start: /^\0{3}[\s\S](?:ssh|ecdsa)-/,
    name: 'Dropbear’s',
    command: 'dropbearconvert dropbear openssh KEY_FILE NEW_FILE',
  },
  { start: /^0/, name: 'the DER', command: 'openssl pkey -inform DER -in KEY_FILE -out NEW_FILE' },
];

export function decodeKeyFile(name: string, bytes: Uint8Array): string {
  try {
    return decodeTextFile(name, bytes);
  } catch (error) {
    const first = String.fromCharCode(...bytes.subarray(0, 10));
    const format = BINARY_FORMATS.find(({ start }) => start.test(first));
    if (!format) {
      throw error;
    }
    const message = `${name} seems to be in ${format.name} format. Convert it with: `;
    throw new Failure('unsupported-key', message + format.command);
  }
}
