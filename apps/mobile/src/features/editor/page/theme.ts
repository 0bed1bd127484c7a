import type { Extension } from '@codemirror/state';
import type { ColorScheme, Palette } from '@shellhaul/model/palette';
import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';
import { palettes } from '@shellhaul/model/palette';

export function editorTheme(scheme: ColorScheme, fontSize: number): Extension {
  const colors = palettes[scheme];
  const theme = EditorView.theme({
    '&': {
      height: '100%',
      color: colors.ink,
      backgroundColor: colors.card,
      fontSize: `${fontSize}px`,
      // iOS would enlarge the text when the phone is turned.
      WebkitTextSizeAdjust: '100%',
    },
    '&.cm-focused': { outline: 'none' },
    '.cm-scroller': {
      fontFamily: 'ui-monospace, Menlo, monospace',
      lineHeight: '1.55',
      overscrollBehavior: 'contain',
    },
    '.cm-content': { caretColor: colors.accent, padding: '8px 0 48px' },
    '.cm-line': { padding: '0 12px 0 8px' },
    '.cm-content ::selection': { backgroundColor: `${colors.accent}50` },
    '.cm-gutters': { color: colors.faint, backgroundColor: colors.page, border: 'none' },
    '.cm-lineNumbers .cm-gutterElement': { minWidth: '32px', padding: '0 6px 0 8px' },
    '.cm-activeLine': { backgroundColor: `${colors.accent}12` },
    '.cm-activeLineGutter': { color: colors.ink, backgroundColor: colors.tint },
    '.cm-specialChar': { color: colors.danger },
    '.cm-searchMatch': { backgroundColor: `${colors.warn}30`, borderRadius: '2px' },
    '.cm-searchMatch-selected, .cm-searchMatch-selected *': {
      color: colors['on-fill'],
      backgroundColor: colors.warn,
    },
    '&.cm-focused .cm-matchingBracket': {
      backgroundColor: colors.tint,
      outline: `1px solid ${colors.outline}`,
    },
    '.cm-panels.cm-panels-bottom': { border: 'none' },
  }, { dark: scheme === 'dark' });
  return [theme, syntaxHighlighting(highlightStyle(colors))];
}

function highlightStyle(colors: Palette): HighlightStyle {
  const { variableName } = tags;
  return HighlightStyle.define([
    { tag: [tags.comment, tags.meta], color: colors.faint, fontStyle: 'italic' },
    { tag: [tags.keyword, tags.heading, tags.tagName], color: colors.accent, fontWeight: '600' },
    {
      tag: [tags.propertyName, tags.definition(variableName), tags.standard(variableName)],
      color: colors.accent,
    },
    { tag: [tags.string, tags.quote, tags.regexp], color: colors.ok },
    { tag: [tags.number, tags.bool, tags.null, tags.atom, tags.attributeName], color: colors.warn },
    { tag: [tags.punctuation, tags.operator], color: colors.soft },
    { tag: tags.invalid, color: colors.danger },
  ]);
}
