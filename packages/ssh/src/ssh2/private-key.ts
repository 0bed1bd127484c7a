import type { ParsedKey } from 'ssh2';
import type { CreatePrivateKey } from './pkcs8';
import { Buffer } from 'buffer';
import ssh2 from 'ssh2';
import { SshFailure } from '../failure';
import { forSsh2 } from './pkcs8';

const ARMOURED_KEY = /-----BEGIN ([A-Z ]*PRIVATE KEY)-----([\s\S]*?)-----END \1-----/;
const ENCRYPTION_HEADER = /Proc-Type: 4,ENCRYPTED|DEK-Info: (?:AES[\w-]+,\w{32}|DES[\w-]+,\w{16})/g;
const PUBLIC_KEY = /(?:ssh|ecdsa)-[\w@.-]{1,60}\s+AAAA|BEGIN [A-Z2 ]*PUBLIC KEY/;
const MAX_KEY_CHARACTERS = 64 * 1024;
/** 1.2.840.10045.1.1 in DER, which starts a curve that is spelled out in place of its name. */
const PRIME_FIELD_OBJECT_ID = '\x06\x07\x2A\x86\x48\xCE\x3D\x01\x01';
const PKCS8 = /^-----BEGIN (?:ENCRYPTED )?PRIVATE KEY/;

const MAKE_ANOTHER = 'Generate a key here, or make one with: ssh-keygen -t ed25519';
const UNSUPPORTED = {
  type: `SSH servers do not take keys of this type. ${MAKE_ANOTHER}`,
  unnamedCurve: 'This ECDSA key does not name its curve. '
    + 'Convert a copy of it with: ssh-keygen -p -f KEY_FILE',
  putty: 'This PuTTY key cannot be read as it is. Load it in PuTTYgen and choose Conversions, '
    + 'Export OpenSSH key. Or convert it with: puttygen KEY_FILE -O private-openssh -o NEW_FILE',
  sshCom: 'This key is in ssh.com format. '
    + 'Convert it with: puttygen KEY_FILE -O private-openssh -o NEW_FILE',
  securityKey: `This key works only with its hardware security key. ${MAKE_ANOTHER}`,
  dsa: `This is a DSA key, which current servers refuse. ${MAKE_ANOTHER}`,
  cipher: 'This key is encrypted with a cipher that is not supported. '
    + 'Convert a copy of it with: ssh-keygen -p -Z aes256-ctr -f KEY_FILE',
};

/** ssh2's own errors can quote bytes of the key, so none is passed on, even as a cause. */
export function parsePrivateKey(
  createPrivateKey: CreatePrivateKey,
  pasted: string,
  passphrase?: string,
): ParsedKey {
  if (pasted.length > MAX_KEY_CHARACTERS) {
    throw new SshFailure('not-a-key', 'This is too large to be a private key.');
  }
  const tidy = pasted.includes('PuTTY-User-Key-File-')
    ? tidyPuttyKey(pasted)
    : tidyArmouredKey(pasted);
  const text = PKCS8.test(tidy) ? convertPkcs8(createPrivateKey, tidy, passphrase) : tidy;
  // A file that holds no key parses to undefined.
  const key = ssh2.utils.parseKey(text, passphrase || undefined) as ParsedKey | Error | undefined;
  if (!key || key instanceof Error) {
    throw parseFailure(key?.message ?? '', text);
  }
  if (!halvesMatch(key)) {
    throw damaged();
  }
  return key;
}

function convertPkcs8(createPrivateKey: CreatePrivateKey, key: string, passphrase = ''): string {
  const isLocked = key.startsWith('-----BEGIN ENCRYPTED');
  if (isLocked && passphrase === '') {
    throw passphraseNeeded();
  }
  let converted: string | undefined;
  try {
    converted = forSsh2(createPrivateKey(isLocked ? { key, passphrase } : { key }));
  } catch {
    throw isLocked ? wrongPassphrase() : damaged();
  }
  if (converted === undefined) {
    throw unsupported('type');
  }
  return converted;
}

/** A changed character can leave a key that parses, and that every server then rejects. */
function halvesMatch(key: ParsedKey): boolean {
  const sample = Buffer.from('sample');
  const hash = key.type === 'ssh-rsa' ? 'sha256' : undefined;
  const signature = key.sign(sample, hash) as Buffer | Error;
  return !(signature instanceof Error) && key.verify(sample, signature, hash) === true;
}

function tidyPuttyKey(pasted: string): string {
  // ssh2 reads only RSA keys, and only from version 2 of PuTTY's format.
  if (!pasted.includes('PuTTY-User-Key-File-2: ssh-rsa')) {
    throw unsupported('putty');
  }
  const lines = pasted.split(/[\r\n]/).map(line => line.trim()).filter(Boolean);
  // The space after the colon must stay, even before an empty comment.
  return lines.join('\n').replace(/^Comment:$/m, 'Comment: ');
}

/** Lays the key out afresh, whatever mail, notes or JSON did to its dashes and white space. */
function tidyArmouredKey(pasted: string): string {
  const [, label, content] = ARMOURED_KEY.exec(pasted.replace(/[-–—]{2,}/g, '-----')) ?? [];
  if (label === undefined || content === undefined) {
    throw missingKeyFailure(pasted);
  }
  const headers = content.match(ENCRYPTION_HEADER);
  const base64 = content.replace(ENCRYPTION_HEADER, '').replace(/[\s\u200B]|\\[nr]/g, '');
  refuseUnsupported(label, base64);
  return [
    `-----BEGIN ${label}-----`,
    ...(headers ? [...headers, ''] : []),
    ...(base64.match(/.{1,64}/g) ?? []),
    `-----END ${label}-----`,
  ].join('\n');
}

function refuseUnsupported(label: string, base64: string): void {
  const content = Buffer.from(base64, 'base64').toString('latin1');
  if (content.includes(PRIME_FIELD_OBJECT_ID)) {
    throw unsupported('unnamedCurve');
  }
  // OpenSSH's format names its cipher and algorithm in the clear, so no passphrase is needed.
  if (label === 'DSA PRIVATE KEY' || content.includes('\u0007ssh-dss')) {
    throw unsupported('dsa');
  }
  if (/sk-[\w-]+@openssh\.com/.test(content)) {
    throw unsupported('securityKey');
  }
  if (content.includes('chacha20-poly1305@openssh.com')) {
    throw unsupported('cipher');
  }
}

function missingKeyFailure(pasted: string): SshFailure {
  if (pasted.trim() === '') {
    return new SshFailure('not-a-key', 'This is empty. Paste a private key, or pick its file.');
  }
  if (pasted.includes('BEGIN SSH2 ENCRYPTED PRIVATE KEY')) {
    return unsupported('sshCom');
  }
  if (pasted.includes('PRIVATE KEY')) {
    return damaged();
  }
  if (PUBLIC_KEY.test(pasted)) {
    return new SshFailure(
      'public-key',
      'This is a public key. Use the private one: usually the same file name without .pub.',
    );
  }
  return new SshFailure(
    'not-a-key',
    'This is not a private key. One starts with a line like -----BEGIN OPENSSH PRIVATE KEY-----.',
  );
}

function parseFailure(reason: string, text: string): SshFailure {
  if (reason.includes('no passphrase given')) {
    return passphraseNeeded();
  }
  if (/^(?:Unsupported cipher|Cipher)/.test(reason)) {
    return unsupported('cipher');
  }
  if (reason.startsWith('Unsupported private key EC OID')) {
    return unsupported('type');
  }
  // The PEM formats have no check of their own: a wrong passphrase just decrypts to noise.
  if (/bad passphrase|authenticate data/.test(reason) || text.includes('DEK-Info')) {
    return wrongPassphrase();
  }
  return damaged();
}

function passphraseNeeded(): SshFailure {
  return new SshFailure('passphrase-needed', 'This key is locked. Enter its passphrase.');
}

function wrongPassphrase(): SshFailure {
  return new SshFailure('wrong-passphrase', 'That passphrase does not unlock this key.');
}

function unsupported(format: keyof typeof UNSUPPORTED): SshFailure {
  return new SshFailure('unsupported-key', UNSUPPORTED[format]);
}

function damaged(): SshFailure {
  return new SshFailure(
    'not-a-key',
    'This key is incomplete or altered. Copy all of it again, with its first and last lines.',
  );
}
