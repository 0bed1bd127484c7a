import type { ReactNode } from 'react';
import { Timer } from 'lucide-react';
import { useEffect, useState } from 'react';

const TICK_MS = 250;

export function PairingCode(props: { code: string; expiresAtMs: number }): ReactNode {
  const { code, expiresAtMs } = props;
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.max(0, Math.ceil((expiresAtMs - nowMs) / 1000));
  const half = code.length / 2;
  return (
    <>
      <output aria-label="Pairing code" className="font-mono text-4xl font-bold tracking-widest">
        {code.slice(0, half)} {code.slice(half)}
      </output>
      <p role="timer" className="flex items-center gap-1.5 tabular-nums text-soft">
        <Timer size={16} />
        Expires in {Math.floor(seconds / 60)}:{String(seconds % 60).padStart(2, '0')}
      </p>
    </>
  );
}
