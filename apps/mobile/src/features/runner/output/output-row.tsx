import type { ColorScheme } from '@shellhaul/model/palette';
import type { MarkedBlock, MarkedSpan } from '@shellhaul/workbench/runner/output/output-search';
import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { palettes } from '@shellhaul/model/palette';
import { Text as NativeText } from 'react-native';
import { Text } from '../../../ui/text';
import { useScheme } from '../../../ui/theme';
import { terminalTheme } from '../../terminal/page/terminal-theme';

/** The width of one character of the monospaced detail text. */
export const COLUMN_POINTS = 7.9;

const EMPHASES = {
  bold: { fontWeight: 'bold' },
  italic: { fontStyle: 'italic' },
  underline: { textDecorationLine: 'underline' },
} as const;

export function OutputRow({ block }: { block: MarkedBlock }): ReactNode {
  const scheme = useScheme();
  const pieces: ReactNode[] = [];
  let end = 0;
  for (const span of block.spans) {
    end += span.text.length;
    // The row's own end is its last line break. A space keeps an empty last line its height.
    const text = end === block.text.length ? span.text.replace(/\n$/, ' ') : span.text;
    pieces.push(<NativeText key={end} style={styleOf(span, scheme)}>{text}</NativeText>);
  }
  return <Text mono selectable variant="detail" tone="ink">{pieces}</Text>;
}

function styleOf({ hue, emphasis, mark }: MarkedSpan, scheme: ColorScheme): TextStyle {
  const palette = palettes[scheme];
  const shape = emphasis && EMPHASES[emphasis];
  if (mark === 'current') {
    return { ...shape, color: palette['on-fill'], backgroundColor: palette.warn };
  }
  if (mark === 'match') {
    return { ...shape, backgroundColor: `${palette.warn}40` };
  }
  const color = hue === 'grey' ? palette.faint : hue && terminalTheme(scheme)[hue];
  return { ...shape, color };
}
