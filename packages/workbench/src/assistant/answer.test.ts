import { describe, expect, it } from 'vitest';
import { readAnswer } from './answer';

const DRAFT = 'rm -rf $DIR/*';

function read(text, isCutOff = false) {
  return readAnswer({ text, isCutOff }, DRAFT);
}

function fenced(code, language = 'bash') {
  return `\`\`\`${language}\n${code}\n\`\`\``;
}

function proseOf({ explanation }) {
  return explanation.map(block => block.text ?? block.spans.map(span => span.text).join(''));
}

describe('the suggestion', () => {
  it.each([
    ['a bare fence', fenced('df -h', '')],
    ['prose around it', `Sure! Try this:\n${fenced('df -h')}\nIt shows free space.`],
    ['a tilde fence', '~~~sh\ndf -h\n~~~'],
    ['Windows line ends', 'Try:\r\n```Bash\r\ndf -h\r\n```\r\n'],
    ['a step of a list', '1. Look:\n   ```sh\n   df -h\n   ```\n2. Done.'],
    ['a prompt before it', fenced('$ df -h', 'console')],
    ['sample output after it', `${fenced('df -h')}\nIt prints:\n${fenced('/dev/sda1 40G', '')}`],
    ['the draft quoted before it', `${fenced(DRAFT)}\nis risky. First:\n${fenced('df -h')}`],
    ['tagged reasoning', `<think>\n${fenced('ls')}\n</think>\n\n${fenced('df -h')}`],
    ['reasoning with no opening tag', `Maybe\n${fenced('ls')}\n</think>\n${fenced('df -h')}`],
    ['reasoning that ends in mid-line', `${fenced('ls')}\nNo.</think>${fenced('df -h')}`],
  ])('is found with %s', (_shape, text) => {
    expect(read(text).suggestions).toEqual(['df -h']);
  });

  it.each([
    'cat <<-EOF > Makefile\n\tall:\n\t\techo "a" && b <c>\nEOF',
    'grep -c "</think>" model.log',
    'echo `date` {{NAME}} \\\n  **/*.log',
  ])('is taken letter for letter: %j', (command) => {
    expect(read(`Here:\n${fenced(command)}`).suggestions).toEqual([command]);
  });

  it('is the draft itself where the model repeats only that', () => {
    expect(read(`${fenced(DRAFT)}\nIt deletes.`).suggestions).toEqual([DRAFT]);
  });

  it('is left to the user where the model gives several', () => {
    expect(read(`${fenced('df -h')}\nor\n${fenced('du')}`).suggestions).toEqual(['df -h', 'du']);
  });

  it.each([
    ['prose', 'Never run `rm -rf /` on a server.'],
    ['indented prose', 'Note:\n\n    reboot only if you must'],
    ['a file in another language', fenced('listen 80;', 'nginx')],
    ['a transcript', fenced('$ cat todo\nreboot', 'console')],
  ])('is not made up from %s', (_shape, text) => {
    expect(read(text)).toMatchObject({ suggestions: [], text, isCutOff: false });
  });
});

describe('a cut-off answer', () => {
  it('has no suggestion when the server says that it stopped early', () => {
    expect(read(`${fenced('rm -r a')}\nBut first`, true).suggestions).toEqual([]);
  });

  it('is known by its open fence when the server does not say', () => {
    expect(read('```sh\nrm -rf /var')).toMatchObject({ suggestions: [], isCutOff: true });
  });

  it('fails when it never got past the reasoning', () => {
    expect(() => read(`<think>\n${fenced('ls')}`, true)).toThrow('cut off before it answered');
  });
});

describe('the explanation', () => {
  it('is the prose around the command, without its Markdown marks', () => {
    const answer = read(`### Disk\n${fenced('df -h')}\n- **\`-h\`** is for humans\n- a < b & c`);

    expect(proseOf(answer)).toEqual(['Disk', '• -h is for humans', '• a < b & c']);
  });

  it('keeps file names, links and pictures as they were written', () => {
    const text = 'See __init__.py, *a*.log, \\; and ![x](https://example.org/x.png) <b>.';

    expect(proseOf(read(text))).toEqual([text]);
  });
});

describe('the answer of a model that is stuck in a loop', () => {
  it.each(['> ', '- ', '1. ', '**a** *a '])('stays plain text when it repeats "%s"', (part) => {
    const text = `${part.repeat(8000)}end`;

    expect(readAnswer({ text, isCutOff: false }, '').explanation)
      .toEqual([{ kind: 'prose', spans: [{ style: 'plain', text }] }]);
  });
});
