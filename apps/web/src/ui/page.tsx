import type { ReactNode } from 'react';

interface PageProps {
  title: string;
  /** Shown beside the title. */
  detail?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The card that fills the window beside the rail. */
export function Page({ title, detail, actions, children }: PageProps): ReactNode {
  return (
    <div className="flex min-w-0 flex-1 flex-col overflow-hidden rounded-2xl border bg-card">
      <title>{`${title} · Shellhaul`}</title>
      <header className="flex min-h-14 shrink-0 flex-wrap items-center gap-2 border-b px-4 py-2">
        <h1 className="text-lg font-semibold">{title}</h1>
        <p role="status" className="mr-auto tabular-nums text-faint">{detail}</p>
        {actions}
      </header>
      {children}
    </div>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section className="space-y-3">
      <h2 className="text-xs font-semibold uppercase tracking-wide text-faint">{title}</h2>
      {children}
    </section>
  );
}
