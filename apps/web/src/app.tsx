import type { ReactNode } from 'react';
import type { Visit } from './pairing/visit';
import { RouterProvider } from '@tanstack/react-router';
import { Provider, useAtomValue } from 'jotai';
import { PairingPage } from './pairing/pairing-page';
import { router } from './router';
import { SessionContext } from './session/context';

export function App({ visit }: { visit: Visit }): ReactNode {
  const stage = useAtomValue(visit.stage);
  if (stage.kind !== 'paired') {
    return <PairingPage visit={visit} />;
  }
  return (
    <SessionContext value={stage.session}>
      <Provider store={stage.session.store}>
        <RouterProvider router={router} />
      </Provider>
    </SessionContext>
  );
}
