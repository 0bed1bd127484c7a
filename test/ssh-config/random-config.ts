import fc from 'fast-check';

function oneOf(choices: string): fc.Arbitrary<string> {
  return fc.constantFrom(...choices.split(' '));
}

function listOf(item: fc.Arbitrary<string>, separator: string): fc.Arbitrary<string> {
  return fc.array(item, { minLength: 1, maxLength: 3 }).map(items => items.join(separator));
}

function quoted(word: fc.Arbitrary<string>): fc.Arbitrary<string> {
  return fc.tuple(word, fc.constantFrom('', '', '"', '\''))
    .map(([text, quote]) => quote + text + quote);
}

/** One option, in any of the ways in which people write it. */
function option(keyword: string, value: fc.Arbitrary<string>): fc.Arbitrary<string> {
  return fc.tuple(
    fc.constantFrom('', '  ', '\t'),
    fc.constantFrom(keyword, keyword.toLowerCase(), keyword.toUpperCase()),
    fc.constantFrom(' ', '\t', '=', ' = ', '  '),
    value,
    fc.constantFrom('\n', '\r\n', ' \n', '\n\n', '\n# a note\n'),
  ).map(parts => parts.join(''));
}

const pattern = oneOf('web db Web gate db.lan web db gate * w* *.lan d? !web !gate *a*e');
const jump = oneOf('gate db edge.example.org ops@gate gate:2200 ops@edge.example.org:2201');
const criterion = fc.oneof(
  fc.tuple(oneOf('host originalhost !host'), listOf(pattern, ',')).map(parts => parts.join(' ')),
  fc.constant('final'),
);

const setting = fc.oneof(
  option('HostName', quoted(oneOf('192.0.2.7 %h.lan A.Example.org db gate 2001:db8::1'))),
  option('User', quoted(oneOf('deploy root ada@corp CORP\\ada'))),
  option('Port', quoted(oneOf('22 2222 65535'))),
  option('ProxyJump', fc.oneof(jump, jump, listOf(jump, ','), fc.constant('none'))),
  fc.oneof(option('ProxyCommand', oneOf('none unused')), option('Compression', oneOf('yes'))),
);
const settings = fc.array(setting, { maxLength: 3 }).map(lines => lines.join(''));
const heading = fc.oneof(
  { weight: 5, arbitrary: option('Host', listOf(quoted(pattern), ' ')) },
  { weight: 1, arbitrary: option('Match', listOf(criterion, ' ')) },
);

/** A config that `ssh` accepts, and that makes it run nothing and look nothing up. */
export const randomConfig = fc
  .tuple(fc.option(setting, { freq: 2 }), fc.array(fc.tuple(heading, settings), { maxLength: 6 }))
  .map(([top, blocks]) => (top ?? '') + blocks.flat().join(''));
