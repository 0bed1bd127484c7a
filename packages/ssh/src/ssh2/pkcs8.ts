import { Buffer } from 'buffer';
import { ed25519KeyText } from '../generate-key';

interface OpenSslKey {
  asymmetricKeyType?: string;
  export: ((as: { format: 'jwk' }) => { d?: string })
    & ((as: { format: 'pem'; type: 'pkcs1' | 'sec1' }) => string | Uint8Array);
}

/** Node's `createPrivateKey`, or on a phone the one of react-native-quick-crypto. */
export type CreatePrivateKey = (pem: { key: string; passphrase?: string }) => OpenSslKey;

/** ssh2 does not read PKCS#8. This is the key in a format that it reads, if SSH has its type. */
export function forSsh2(key: OpenSslKey): string | undefined {
  switch (key.asymmetricKeyType) {
    case 'ed25519': {
      const seed = Buffer.from(key.export({ format: 'jwk' }).d!, 'base64');
      return ed25519KeyText(new Uint8Array(seed), '');
    }
    case 'rsa':
      return key.export({ format: 'pem', type: 'pkcs1' }).toString();
    case 'ec':
      return key.export({ format: 'pem', type: 'sec1' }).toString();
    default:
      return undefined;
  }
}
