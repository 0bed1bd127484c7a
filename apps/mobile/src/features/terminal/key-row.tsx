import type { Arrow, Modifiers } from '@shellhaul/workbench/terminal/keystrokes';
import type { TerminalInput } from '@shellhaul/workbench/terminal/terminal-input';
import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';
import { Key } from './key';

const ARROW_ICONS = { up: ArrowUp, down: ArrowDown, left: ArrowLeft, right: ArrowRight };

interface KeyRowProps {
  input: TerminalInput;
  /** Whether a shell is open. Compose works without one. */
  enabled: boolean;
  /** Called after each key. Arrows are of use without the keyboard, and the others are not. */
  onPressed: (wantsKeyboard: boolean) => void;
  onPaste: () => void;
  onCompose: () => void;
}

/** The keys that a phone's keyboard lacks. The two halves share a line where it is wide enough. */
export function KeyRow({ input, enabled, onPressed, onPaste, onCompose }: KeyRowProps): ReactNode {
  const modifiers = useAtomValue(input.modifiers);

  function textKey(cap: string, text: string, label: string): ReactNode {
    const onPress = (): void => {
      input.type(text);
      onPressed(true);
    };
    return <Key cap={cap} label={label} disabled={!enabled} onPress={onPress} />;
  }

  function modifierKey(cap: string, modifier: keyof Modifiers): ReactNode {
    const onPress = (): void => {
      input.toggle(modifier);
      onPressed(true);
    };
    return <Key cap={cap} held={modifiers[modifier]} disabled={!enabled} onPress={onPress} />;
  }

  function arrowKey(arrow: Arrow): ReactNode {
    const onPress = (): void => {
      input.pressArrow(arrow);
      onPressed(false);
    };
    const icon = ARROW_ICONS[arrow];
    const label = `Arrow ${arrow}`;
    return <Key repeats icon={icon} label={label} disabled={!enabled} onPress={onPress} />;
  }

  return (
    <View role="toolbar" aria-label="Terminal keys" className="flex-row flex-wrap">
      <View className="grow basis-80 flex-row">
        {textKey('Esc', '\x1B', 'Esc')}
        {textKey('|', '|', 'Pipe')}
        {textKey('/', '/', 'Slash')}
        {textKey('-', '-', 'Hyphen')}
        {arrowKey('up')}
        {textKey('~', '~', 'Tilde')}
        <Key wide cap="Paste" disabled={!enabled} onPress={onPaste} />
      </View>
      <View className="grow basis-80 flex-row">
        {textKey('Tab', '\t', 'Tab')}
        {modifierKey('Ctrl', 'ctrl')}
        {modifierKey('Alt', 'alt')}
        {arrowKey('left')}
        {arrowKey('down')}
        {arrowKey('right')}
        <Key wide main cap="Compose" onPress={onCompose} />
      </View>
    </View>
  );
}
