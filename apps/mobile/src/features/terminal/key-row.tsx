import type { NamedKey } from '@shellhaul/workbench/terminal/keystrokes';
import type { TerminalInput } from '@shellhaul/workbench/terminal/terminal-input';
import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Key } from '../../ui/key';

type Cap = NamedKey | 'Ctrl' | 'Alt' | 'Esc' | 'Tab' | '|' | '/' | '-' | '~';

const F1_TO_F6: Cap[] = ['F1', 'F2', 'F3', 'F4', 'F5', 'F6'];
const F7_TO_F12: Cap[] = ['F7', 'F8', 'F9', 'F10', 'F11', 'F12'];
const TWO_LINES: Cap[][] = [
  ['Esc', '|', '/', 'Up', '-', '~', 'PgUp', 'Home', ...F1_TO_F6],
  ['Tab', 'Ctrl', 'Left', 'Down', 'Right', 'Alt', 'PgDn', 'End', ...F7_TO_F12],
];
const RARER_KEYS: Cap[] = ['PgUp', 'PgDn', 'Home', 'End', ...F1_TO_F6, ...F7_TO_F12];
const ONE_LINE: Cap[][] = [
  ['Esc', 'Tab', 'Ctrl', 'Alt', 'Left', 'Up', 'Down', 'Right', '|', '/', '-', '~', ...RARER_KEYS],
];

const ARROW_ICONS = { Up: ArrowUp, Down: ArrowDown, Left: ArrowLeft, Right: ArrowRight };
const SPOKEN_NAMES = { '|': 'Pipe', '/': 'Slash', '-': 'Hyphen', '~': 'Tilde' };
const ONE_LINE_FROM_POINTS = 560;
const SMALLEST_KEY_POINTS = 44;

interface InputProps {
  input: TerminalInput;
  /** Whether a shell is open. Compose works without one. */
  enabled: boolean;
  /** Called after each key. Those that type no character are of use without the keyboard. */
  onPressed: (wantsKeyboard: boolean) => void;
}

interface KeyRowProps extends InputProps {
  onPaste: () => void;
  onCompose: () => void;
}

/** The keys that a phone's keyboard lacks. They scroll sideways, and Paste and Compose stay put. */
export function KeyRow({ onPaste, onCompose, ...inputProps }: KeyRowProps): ReactNode {
  const isWide = useWindowDimensions().width >= ONE_LINE_FROM_POINTS;
  const [keyWidth, setKeyWidth] = useState(SMALLEST_KEY_POINTS);

  return (
    <View role="toolbar" aria-label="Terminal keys" className="flex-row">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        onLayout={event => setKeyWidth(keyWidthWithin(event.nativeEvent.layout.width))}
      >
        <View>
          {(isWide ? ONE_LINE : TWO_LINES).map(line => (
            <View key={line[0]} className="flex-row">
              {line.map(cap => (
                <View key={cap} style={{ width: keyWidth }}>
                  <InputKey {...inputProps} cap={cap} />
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      <View className={isWide ? 'w-36 flex-row' : 'w-[17.5%]'}>
        <Key cap="Paste" disabled={!inputProps.enabled} onPress={onPaste} />
        <Key main cap="Compose" onPress={onCompose} />
      </View>
    </View>
  );
}

/** Cuts the last key in view in half, which shows that there are more. */
function keyWidthWithin(points: number): number {
  const wholeKeys = Math.floor(points / SMALLEST_KEY_POINTS - 0.5);
  return points / (wholeKeys + 0.5);
}

function InputKey({ cap, input, enabled, onPressed }: InputProps & { cap: Cap }): ReactNode {
  const modifiers = useAtomValue(input.modifiers);
  const disabled = !enabled;

  function type(text: string): void {
    input.type(text);
    onPressed(true);
  }

  function toggle(modifier: keyof typeof modifiers): void {
    input.toggle(modifier);
    onPressed(true);
  }

  function press(key: NamedKey): void {
    input.press(key);
    onPressed(false);
  }

  const common = { cap, disabled };
  switch (cap) {
    case 'Ctrl':
      return <Key {...common} held={modifiers.ctrl} onPress={() => toggle('ctrl')} />;
    case 'Alt':
      return <Key {...common} held={modifiers.alt} onPress={() => toggle('alt')} />;
    case 'Esc':
      return <Key {...common} onPress={() => type('\x1B')} />;
    case 'Tab':
      return <Key {...common} onPress={() => type('\t')} />;
    case '|':
    case '/':
    case '-':
    case '~':
      return <Key {...common} label={SPOKEN_NAMES[cap]} onPress={() => type(cap)} />;
    case 'Up':
    case 'Down':
    case 'Left':
    case 'Right':
      return (
        <Key
          repeats
          icon={ARROW_ICONS[cap]}
          label={`Arrow ${cap.toLowerCase()}`}
          disabled={disabled}
          onPress={() => press(cap)}
        />
      );
    default:
      return <Key {...common} onPress={() => press(cap)} />;
  }
}
