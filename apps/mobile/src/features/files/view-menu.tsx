import type { SortOrder } from '@shellhaul/workbench/files/arrange';
import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useWorkbench } from '../../app-context';
import { MenuButton } from '../../ui/menu';

const ORDERS: (SortOrder & { label: string })[] = [
  { label: 'Name, A to Z', fileSort: 'name', fileSortDescending: false },
  { label: 'Name, Z to A', fileSort: 'name', fileSortDescending: true },
  { label: 'Newest first', fileSort: 'time', fileSortDescending: true },
  { label: 'Oldest first', fileSort: 'time', fileSortDescending: false },
  { label: 'Largest first', fileSort: 'size', fileSortDescending: true },
  { label: 'Smallest first', fileSort: 'size', fileSortDescending: false },
];

export function ViewMenu(): ReactNode {
  const { library } = useWorkbench();
  const { fileSort, fileSortDescending, showHiddenFiles } = useAtomValue(library.preferences);
  const orders = ORDERS.map(({ label, ...order }) => ({
    label,
    checked: order.fileSort === fileSort && order.fileSortDescending === fileSortDescending,
    onPress: () => library.setPreferences(order),
  }));
  const hidden = {
    label: 'Show hidden files',
    checked: showHiddenFiles,
    onPress: () => library.setPreferences({ showHiddenFiles: !showHiddenFiles }),
  };
  return <MenuButton icon={ArrowDownUp} label="Sort and show" items={[...orders, hidden]} />;
}
