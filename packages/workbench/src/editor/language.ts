/** The first that matches a path wins. */
const BY_PATH = [
  ['YAML', /\.ya?ml$/],
  ['JSON', /\.json[c5l]?$/],
  ['TOML', /\.toml$/],
  ['Python', /\.py$/],
  ['JavaScript', /\.[cm]?[jt]s$/],
  ['SQL', /\.sql$/],
  ['XML', /\.(?:xml|html?|svg|plist)$/],
  ['Shell', /\.(?:(?:ba|z|k)?sh|(?:ba|z)shrc|bash_\w+|z?profile|env(?:\.\w+)?)$/],
  ['Shell', /^\/etc\/(?:profile$|environment$|crontab$|default\/|cron\.d\/)/],
  ['Dockerfile', /[/.](?:docker|container)file(?:\.[\w-]+)?$/],
  ['nginx', /\/nginx\/(?:.*\.conf$|sites-|\w+_params$)|nginx[^/]*\.conf$/],
  ['INI', /\.(?:ini|cfg|cnf|conf|properties|repo|gitconfig|editorconfig)$/],
  ['INI', /\.(?:service|socket|timer|mount|target|network)$/],
] as const;

const BY_FIRST_LINE = [
  ['Shell', /^#!.*\b(?:ba|da|[azk])?sh\b/],
  ['Python', /^#!.*\bpython/],
  ['JavaScript', /^#!.*\bnode\b/],
  ['XML', /^<\?xml/],
] as const;

const COPY_SUFFIX = /\.(?:bak|old|orig|dist|example|sample|copy)$/;
const FIRST_LINE_CHARACTERS = 200;

export type Language = typeof BY_PATH[number][0] | 'Plain text';

export function languageOf(path: string, text: string): Language {
  const start = text.slice(0, FIRST_LINE_CHARACTERS);
  const original = path.toLowerCase().replace(COPY_SUFFIX, '');
  const found = BY_FIRST_LINE.find(([, pattern]) => pattern.test(start))
    ?? BY_PATH.find(([, pattern]) => pattern.test(original));
  return found?.[0] ?? 'Plain text';
}

/** What the Tab key inserts: whatever the file already indents with. YAML forbids tabs. */
export function indentOf(language: Language, text: string): string {
  if (language === 'YAML') {
    return '  ';
  }
  return /^(?:\t| {4}| {2})/m.exec(text)?.[0] ?? '\t';
}
