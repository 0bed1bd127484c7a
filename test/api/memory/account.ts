import type { Answer, Call } from './call';
import { NO_CONTENT } from './call';

export function readAccount({ store, admit }: Call): Answer {
  return { status: 200, body: store.accountOf(admit()) };
}

export function deleteAccount({ store, admit }: Call): Answer {
  const { user } = admit();
  store.tables.users = store.tables.users.filter(each => each !== user);
  store.events.emit('change');
  return NO_CONTENT;
}
