export function isPlainName(pattern: string): boolean {
  return !/^!|[*?]/.test(pattern);
}

/** Whether `name` fits one of the patterns, and none of those that start with `!`. */
export function fitsPatterns(name: string, patterns: readonly string[]): boolean {
  let fitsOne = false;
  for (const pattern of patterns) {
    if (!pattern.startsWith('!')) {
      fitsOne ||= fits(name, pattern);
    } else if (fits(name, pattern.slice(1))) {
      return false;
    }
  }
  return fitsOne;
}

/** It goes back only to the last `*`, where a RegExp would take for ever over `*a*a*a*a*b`. */
function fits(name: string, pattern: string): boolean {
  let inName = 0;
  let inPattern = 0;
  let afterStar: { inName: number; inPattern: number } | undefined;
  while (inName < name.length) {
    const wanted = pattern[inPattern];
    if (wanted === '*') {
      inPattern += 1;
      afterStar = { inName, inPattern };
    } else if (wanted === '?' || wanted === name[inName]) {
      inName += 1;
      inPattern += 1;
    } else if (afterStar) {
      afterStar.inName += 1;
      ({ inName, inPattern } = afterStar);
    } else {
      return false;
    }
  }
  return /^\**$/.test(pattern.slice(inPattern));
}
