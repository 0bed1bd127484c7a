import type { MarkedToken, Token, Tokens } from 'marked';
import { Lexer } from 'marked';

const CLOSING_FENCE = /\n\s*(?:`{3,}|~{3,})$/;

// A model that is stuck in a loop repeats one mark thousands of times. marked then overflows the
// stack on quotes and lists, and takes quadratic time over emphasis.
const ENDLESS_NESTING = /^(?:[ \t]*(?:>|[-*+][ \t]|\d+[.)][ \t])){100}/m;
const INLINE_MARKS = /[*_~`]+/g;
const MAX_MARKS_IN_PARAGRAPH = 200;

export interface Span {
  style: 'plain' | 'strong' | 'code';
  text: string;
}

export interface CodeBlock {
  kind: 'code';
  text: string;
  language: string;
  isClosed: boolean;
}

export type Block = CodeBlock | { kind: 'prose'; spans: Span[] };

class CautiousLexer extends Lexer {
  override inlineTokens(text: string, tokens: Token[] = []): Token[] {
    if ((text.match(INLINE_MARKS) ?? []).length <= MAX_MARKS_IN_PARAGRAPH) {
      return super.inlineTokens(text, tokens);
    }
    tokens.push({ type: 'text', raw: text, text });
    return tokens;
  }
}

/** A model's Markdown as a flat list. Links, images and HTML stay text: nothing is fetched. */
export function readMarkdown(text: string): Block[] {
  if (ENDLESS_NESTING.test(text)) {
    return [{ kind: 'prose', spans: [{ style: 'plain', text }] }];
  }
  return new CautiousLexer().lex(text).flatMap(blocksOf);
}

function blocksOf(anyToken: Token): Block[] {
  const token = anyToken as MarkedToken;
  switch (token.type) {
    case 'space':
    case 'hr':
      return [];
    case 'code':
      return [codeOf(token)];
    case 'blockquote':
      return token.tokens.flatMap(blocksOf);
    case 'list':
      return token.items.flatMap((item, index) =>
        withMarker(token.ordered ? `${Number(token.start) + index}. ` : '• ', item));
    case 'heading':
      return [{ kind: 'prose', spans: spansOf(token.tokens, 'strong') }];
    case 'paragraph':
    case 'text':
      return [{ kind: 'prose', spans: spansOf(token.tokens ?? [token], 'plain') }];
    default:
      return [{ kind: 'prose', spans: [{ style: 'plain', text: token.raw.trim() }] }];
  }
}

function codeOf({ text, lang = '', raw, codeBlockStyle }: Tokens.Code): CodeBlock {
  // Prose that a model happens to indent is no command.
  if (codeBlockStyle === 'indented') {
    return { kind: 'code', text, language: 'text', isClosed: true };
  }
  const language = lang.toLowerCase().split(' ')[0]!;
  return { kind: 'code', text, language, isClosed: CLOSING_FENCE.test(raw.trimEnd()) };
}

function withMarker(text: string, item: Tokens.ListItem): Block[] {
  const marker: Span = { style: 'plain', text };
  const blocks = item.tokens.flatMap(blocksOf);
  const [first, ...rest] = blocks;
  if (first?.kind !== 'prose') {
    return blocks;
  }
  return [{ ...first, spans: [marker, ...first.spans] }, ...rest];
}

/** Other emphasis keeps its marks, since `*` and `_` are as likely to be part of a file's name. */
function spansOf(tokens: Token[], style: Span['style']): Span[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === 'codespan') {
      return { style: 'code', text: token.text };
    }
    if (token.type === 'strong' && token.raw.startsWith('**')) {
      return spansOf(token.tokens, 'strong');
    }
    return { style, text: token.raw };
  });
}
