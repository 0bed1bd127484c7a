import { Failure } from '@shellhaul/model/failure';
import { showName } from '../files/remote-name';

// The same words for the same cause, whether SFTP or a command on the host ran into it.

export function notFound(path: string): Failure {
  const message = `${showName(path)} does not exist. It may have been moved or deleted.`;
  return new Failure('not-found', message);
}

export function permissionDenied(verb: string, path: string): Failure {
  const message = `Permission denied: this account may not ${verb} ${showName(path)}.`;
  return new Failure('permission-denied', message);
}

export function nameTaken(path: string): Failure {
  return new Failure('name-taken', `${showName(path)} already exists, and was left as it is.`);
}

export function diskFull(): Failure {
  return new Failure('disk-full', 'The host\'s disk is full. Free some space, then try again.');
}

/** `said` is a command's error, in the C locale. */
export function tellsOfFullDisk(said: string): boolean {
  return /No space left|quota exceeded/i.test(said);
}
