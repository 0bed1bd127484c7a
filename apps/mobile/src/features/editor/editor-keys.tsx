import type { ReactNode } from 'react';
import type { PageHandle } from './page/bridge';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo } from 'react';
import { ScrollView } from 'react-native';
import { Key } from '../../ui/key';

const ARROWS = [
  ['left', ArrowLeft],
  ['right', ArrowRight],
  ['up', ArrowUp],
  ['down', ArrowDown],
] as const;

/** Those that configuration needs most come first. */
const SYMBOLS = [...'#/-_=:;"\'${}[]()<>|\\~*&`'];

/** The keys that a phone's keyboard lacks or hides. */
export const EditorKeys = memo(({ page }: { page: () => PageHandle | null }): ReactNode => (
  <ScrollView
    horizontal
    role="toolbar"
    aria-label="Editor keys"
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="always"
  >
    <Key cap="Tab" onPress={() => page()?.run('indent')} />
    {ARROWS.map(([way, icon]) => (
      <Key key={way} repeats icon={icon} label={`Arrow ${way}`} onPress={() => page()?.run(way)} />
    ))}
    {SYMBOLS.map(cap => <Key key={cap} cap={cap} onPress={() => page()?.insert(cap)} />)}
    <Key icon={ArrowLeftToLine} label="Outdent" onPress={() => page()?.run('outdent')} />
  </ScrollView>
));
