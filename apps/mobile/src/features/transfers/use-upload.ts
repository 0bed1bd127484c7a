import { useWorkbench } from '../../app-context';
import { useHostLabel } from '../hosts/use-hosts';
import { useAskConflict } from './conflict-sheet';

/** Each opens the system's picker, asks about taken names, and resolves once it is queued. */
interface Upload {
  uploadFiles: (folder: string) => Promise<void>;
  uploadFolder: (folder: string) => Promise<void>;
}

export function useUpload(hostId: string): Upload {
  const { transfers } = useWorkbench();
  const ask = useAskConflict(useHostLabel(hostId));
  return {
    uploadFiles: async (folder) => {
      await transfers.uploadFiles({ hostId, folder, ask });
    },
    uploadFolder: async (folder) => {
      await transfers.uploadFolder({ hostId, folder, ask });
    },
  };
}
