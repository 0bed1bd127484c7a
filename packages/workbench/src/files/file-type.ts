/** What a file's name suggests that it holds. */
export type FileType
  = 'picture' | 'archive' | 'binary' | 'code' | 'config' | 'log' | 'key' | 'text';

/** The formats that both iOS and Android draw. */
const PICTURE_MIME_TYPES = new Map([
  ['png', 'image/png'],
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['gif', 'image/gif'],
  ['webp', 'image/webp'],
  ['bmp', 'image/bmp'],
  ['ico', 'image/x-icon'],
  ['heic', 'image/heic'],
]);

const EXTENSIONS: [FileType, string[]][] = [
  ['picture', [...PICTURE_MIME_TYPES.keys()]],
  ['archive', ['gz', 'tgz', 'bz2', 'xz', 'zst', 'tar', 'zip', '7z', 'rar', 'jar', 'deb', 'rpm']],
  ['binary', ['pdf', 'docx', 'xlsx', 'iso', 'img', 'qcow2', 'so', 'sqlite', 'mp3', 'mp4', 'mkv']],
  ['code', ['sh', 'bash', 'py', 'rb', 'js', 'ts', 'go', 'rs', 'c', 'php', 'sql', 'html', 'css']],
  ['config', ['conf', 'cfg', 'cnf', 'ini', 'env', 'json', 'toml', 'yaml', 'yml', 'xml', 'service']],
  ['log', ['log']],
  ['key', ['pem', 'key', 'crt', 'pub']],
];

export function fileTypeOf(name: string): FileType {
  const extension = extensionOf(name);
  return EXTENSIONS.find(([, extensions]) => extensions.includes(extension))?.[0] ?? 'text';
}

export function pictureMimeType(name: string): string | undefined {
  return PICTURE_MIME_TYPES.get(extensionOf(name));
}

/** Looks past a rotation or version number, as in `app.log.1` and `libz.so.1.2`. */
function extensionOf(name: string): string {
  return /\.(\d?[a-z][a-z\d]*)(?:\.\d+)*$/.exec(name.toLowerCase())?.[1] ?? '';
}
