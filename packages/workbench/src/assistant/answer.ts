import type { Completion } from './chat-client';
import type { Block, CodeBlock } from './markdown';
import { Failure } from '@shellhaul/model/failure';
import { readMarkdown } from './markdown';

const SHELL_LANGUAGES = ['sh', 'bash', 'shell', 'zsh', 'ksh', 'fish', 'console', 'shell-session'];

const TAGGED_REASONING = /^\s*<(think|thinking|thought|reasoning)>[\s\S]*?(?:<\/\1>|$)/;
const REASONING_END = '</think>';

export interface Answer {
  /** The commands that could become the draft. Models are asked for one, and some give more. */
  suggestions: string[];
  explanation: Block[];
  /** The whole answer as the model wrote it, without its reasoning. */
  text: string;
  /** Then there is no suggestion: half a command can do something very different. */
  isCutOff: boolean;
}

export function readAnswer(completion: Completion, draft: string): Answer {
  const text = withoutReasoning(completion.text).trim();
  if (text === '') {
    const message = completion.isCutOff
      ? 'The model was cut off before it answered. Ask for less, or use another model.'
      : 'The model’s answer was empty. Try again.';
    throw new Failure('ai-bad-answer', message);
  }

  const blocks = readMarkdown(text);
  const code = blocks.filter(block => block.kind === 'code');
  const isCutOff = completion.isCutOff || endsInsideCode(blocks);
  const suggestions = isCutOff ? [] : findSuggestions(code, draft);
  // Among several blocks, the prose makes sense only with each in its place.
  const isOnlyBlock = code.length === 1 && suggestions.length === 1;
  const explanation = isOnlyBlock ? blocks.filter(block => block.kind !== 'code') : blocks;
  return { suggestions, explanation, text, isCutOff };
}

function withoutReasoning(text: string): string {
  if (TAGGED_REASONING.test(text)) {
    return text.replace(TAGGED_REASONING, '');
  }
  // Where the opening tag is part of the server's prompt, only the closing one comes back.
  const end = text.indexOf(REASONING_END);
  const isReasoning = end >= 0 && !endsInsideCode(readMarkdown(text.slice(0, end)));
  return isReasoning ? text.slice(end + REASONING_END.length) : text;
}

function endsInsideCode(blocks: Block[]): boolean {
  return blocks.some(block => block.kind === 'code' && !block.isClosed);
}

function findSuggestions(code: CodeBlock[], draft: string): string[] {
  // Beside a block that is marked as shell, one with no language is sample output.
  const marked = code.filter(block => SHELL_LANGUAGES.includes(block.language));
  const candidates = marked.length > 0 ? marked : code.filter(block => block.language === '');
  const commands = [...new Set(candidates.flatMap(block => commandIn(block.text) ?? []))];
  // A review tends to quote the draft before it corrects it.
  const changed = commands.filter(command => command !== draft.trim());
  return changed.length > 0 ? changed : commands;
}

/** Takes off `$ ` prompts. Where only some lines have one, the rest may be output: no command. */
function commandIn(text: string): string | undefined {
  const command = text.trim();
  if (!command.startsWith('$ ')) {
    return command === '' ? undefined : command;
  }
  const isAllPrompts = command.split('\n').every(line => line.startsWith('$ '));
  return isAllPrompts ? command.replace(/^\$ /gm, '') : undefined;
}
