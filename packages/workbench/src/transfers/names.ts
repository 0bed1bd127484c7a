/** What Android's shared storage, memory cards and many cloud folders refuse in a name. */
const REFUSED_ON_PHONES = /["*:<>?\\|\p{Cc}]|[. ]$/gu;
const EXTENSION = /(?<=.)(?:\.tar)?\.[^.]+$/;

export function nameForPhone(remoteName: string): string {
  return remoteName.replace(REFUSED_ON_PHONES, '_');
}

/** Phones may take names that differ only in case, or in how an accent is coded, for the same. */
export function foldName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** `app.log`, `app (2).log`, `app (3).log` and so on. */
function numberedName(name: string, number: number): string {
  if (number === 1) {
    return name;
  }
  const cut = EXTENSION.exec(name)?.index ?? name.length;
  return `${name.slice(0, cut)} (${number})${name.slice(cut)}`;
}

export async function findFreeName(
  name: string,
  isTaken: (candidate: string) => Promise<boolean>,
): Promise<string> {
  let number = 1;
  while (await isTaken(numberedName(name, number))) {
    number += 1;
  }
  return numberedName(name, number);
}

/** A name on the phone for each entry of one remote folder, no two alike. */
export function namesForPhone(remoteNames: string[]): string[] {
  const taken = new Set<string>();
  const lastNumbers = new Map<string, number>();
  return remoteNames.map(nameForPhone).map((name) => {
    let number = lastNumbers.get(foldName(name)) ?? 1;
    while (taken.has(foldName(numberedName(name, number)))) {
      number += 1;
    }
    lastNumbers.set(foldName(name), number);
    taken.add(foldName(numberedName(name, number)));
    return numberedName(name, number);
  });
}
