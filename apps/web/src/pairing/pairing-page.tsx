import type { ReactNode } from 'react';
import type { Visit } from './visit';
import { useAtomValue } from 'jotai';
import { RefreshCw } from 'lucide-react';
import { Button } from '../ui/button';
import { Loading } from '../ui/loading';
import { Notice } from '../ui/notice';
import { PairingCode } from './pairing-code';

const STEPS = [
  'Open Shellhaul on your phone, and sign in.',
  'Go to Settings, then Pair a browser.',
  'Enter this code, and confirm.',
];

export function PairingPage({ visit }: { visit: Visit }): ReactNode {
  const farewell = useAtomValue(visit.farewell);
  return (
    <main className="mx-auto flex min-h-dvh max-w-lg flex-col justify-center gap-5 p-6">
      <header className="text-center">
        <img src="/icon.svg" alt="Shellhaul" className="mx-auto mb-4 size-16" />
        <h1 className="text-2xl font-bold">Pair this browser</h1>
        <p className="mt-1 text-soft">Set up your hosts and commands on a large screen.</p>
      </header>
      {farewell !== undefined && <Notice message={farewell} />}
      <div className="rounded-2xl border bg-card">
        <div className="flex min-h-44 flex-col items-center justify-center gap-4 p-6 text-center">
          <CodeArea visit={visit} />
        </div>
        <ol className="space-y-3 border-t p-6">
          {STEPS.map((step, index) => (
            <li key={step} className="grid grid-cols-[auto_1fr] items-center gap-3">
              <span className="size-6 rounded-lg bg-tint text-center leading-6 text-accent">
                {index + 1}
              </span>
              {step}
            </li>
          ))}
        </ol>
      </div>
      <p className="text-balance text-center text-detail text-faint">
        This editor opens no shell and runs nothing. Passwords and private keys stay on your phone.
      </p>
    </main>
  );
}

function CodeArea({ visit }: { visit: Visit }): ReactNode {
  const stage = useAtomValue(visit.stage);
  if (stage.kind === 'waiting') {
    return <PairingCode code={stage.code} expiresAtMs={stage.expiresAtMs} />;
  }
  if (stage.kind === 'checking') {
    return <Loading message="Asking the server…" />;
  }
  return (
    <>
      <p role="alert">{stage.kind === 'failed' ? stage.message : 'This code has expired.'}</p>
      <Button autoFocus variant="primary" icon={RefreshCw} onPress={() => visit.begin()}>
        {stage.kind === 'failed' ? 'Try again' : 'Show a new code'}
      </Button>
    </>
  );
}
