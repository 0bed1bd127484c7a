import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { useAtomValue } from 'jotai';
import { LogOut } from 'lucide-react';
import { useSession } from '../session/context';
import { IconButton } from '../ui/button';
import { useConfirm } from '../ui/dialog';

export function Account(): ReactNode {
  const session = useSession();
  const unsentCount = useAtomValue(session.unsentCount);
  const confirm = useConfirm();
  const { email } = session.user;

  async function signOut(): Promise<void> {
    const message = unsentCount > 0
      ? `You will lose ${countOf(unsentCount, 'change')} that the server does not have yet.`
      : 'You will need your phone to pair this browser again.';
    if (await confirm({ title: `Sign out of ${email}?`, message, confirmLabel: 'Sign out' })) {
      await session.signOut();
    }
  }

  return (
    <div className="mt-1.5 flex items-center justify-center border-t pt-2 xl:pl-3">
      <p title={email} className="flex-1 truncate text-detail text-soft max-xl:hidden">{email}</p>
      <IconButton icon={LogOut} label="Sign out" onPress={signOut} />
    </div>
  );
}
