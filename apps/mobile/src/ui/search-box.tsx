import type { ReactNode } from 'react';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { use, useRef } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { Input, UNCORRECTED } from './input';
import { KeepInViewContext } from './keep-in-view';

interface SearchBoxProps {
  /** Also the placeholder, such as "Search hosts". */
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchBox(props: SearchBoxProps): ReactNode {
  const { label, value, onChange, onSubmit, autoFocus } = props;
  const boxRef = useRef<View>(null);
  const keepInView = use(KeepInViewContext);
  return (
    <View
      ref={boxRef}
      className="flex-row items-center gap-2 rounded-full border border-rule/60 bg-card pl-4"
    >
      <Icon icon={Search} tone="faint" size={18} />
      <Input
        {...UNCORRECTED}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoFocus={autoFocus}
        value={value}
        onFocus={() => keepInView(boxRef)}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        className="min-h-11 min-w-0 flex-1 py-0 text-[15px] text-ink"
      />
      {value !== '' && (
        <IconButton icon={X} tone="faint" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}
