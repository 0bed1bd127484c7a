import { useWorkbench } from '../../app-context';
import { useToast } from '../../ui/toast';

export function useForgetPassword(): (hostId: string) => Promise<void> {
  const { passwords } = useWorkbench().connections;
  const toast = useToast();
  return async (hostId) => {
    await passwords.forget(hostId);
    toast('Password forgotten');
  };
}
