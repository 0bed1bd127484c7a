import type { ReactNode } from 'react';
import { createRootRoute, createRoute, createRouter, Navigate } from '@tanstack/react-router';
import { ChangesPage } from './changes/changes-page';
import { CommandsPage } from './commands/commands-page';
import { HostsPage } from './hosts/hosts-page';
import { ImportPage } from './import/import-page';
import { KeysPage } from './keys/keys-page';
import { PreferencesPage } from './preferences/preferences-page';
import { panelRequestSchema } from './records/panel-request';
import { CrashPage } from './shell/crash-page';
import { Layout } from './shell/layout';
import { TemplatesPage } from './templates/templates-page';
import { VariablesPage } from './variables/variables-page';

function GoHome(): ReactNode {
  return <Navigate to="/" replace />;
}

const root = createRootRoute({
  component: Layout,
  validateSearch: panelRequestSchema,
  notFoundComponent: GoHome,
});
const getParentRoute = (): typeof root => root;

export const router = createRouter({
  defaultErrorComponent: CrashPage,
  routeTree: root.addChildren([
    createRoute({ getParentRoute, path: '/', component: HostsPage }),
    createRoute({ getParentRoute, path: '/import', component: ImportPage }),
    createRoute({ getParentRoute, path: '/commands', component: CommandsPage }),
    createRoute({ getParentRoute, path: '/variables', component: VariablesPage }),
    createRoute({ getParentRoute, path: '/templates', component: TemplatesPage }),
    createRoute({ getParentRoute, path: '/keys', component: KeysPage }),
    createRoute({ getParentRoute, path: '/preferences', component: PreferencesPage }),
    createRoute({ getParentRoute, path: '/changes', component: ChangesPage }),
  ]),
});

declare module '@tanstack/react-router' {
  interface Register {
    router: typeof router;
  }
}
