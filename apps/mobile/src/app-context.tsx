import type { Workbench } from '@shellhaul/workbench/workbench';
import type { ReactNode } from 'react';
import type { Services } from './services';
import { Provider as AtomProvider } from 'jotai';
import { createContext, use } from 'react';

const ServicesContext = createContext<Services | null>(null);
const WorkbenchContext = createContext<Workbench | null>(null);

interface AppProviderProps {
  services: Services;
  workbench: Workbench;
  children: ReactNode;
}

export function AppProvider({ services, workbench, children }: AppProviderProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <WorkbenchContext value={workbench}>
        <AtomProvider store={workbench.store}>{children}</AtomProvider>
      </WorkbenchContext>
    </ServicesContext>
  );
}

export function useServices(): Services {
  return use(ServicesContext)!;
}

export function useWorkbench(): Workbench {
  return use(WorkbenchContext)!;
}

/** All of the workbench that the AI panel's screens may use. */
export function useAssistant(): Workbench['assistant'] {
  return useWorkbench().assistant;
}
