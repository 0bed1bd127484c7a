import { router } from 'expo-router';
import { useWorkbench } from '../../app-context';

/** With `follow`, even a small file opens in the viewer, and is followed. */
type OpenInEditor = (hostId: string, path: string, options?: { follow?: boolean }) => void;

/** Opens an absolute path in the editor, or in the viewer if it is too large to edit. */
export function useOpenInEditor(): OpenInEditor {
  const { editor } = useWorkbench();
  return (hostId, path, options) => {
    router.navigate(`/editor/${editor.openFile({ hostId, path }, options).id}`);
  };
}
