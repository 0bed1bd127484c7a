import { expect, it, jest } from '@jest/globals';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { SearchBox } from './search-box';
import { TextField } from './text-field';

function pressKey(label: string, textAfter: string) {
  fireEvent(screen.getByLabelText(label), 'keyPress');
  fireEvent.changeText(screen.getByLabelText(label), textAfter);
}

it.each(['text', 'code', 'fileName'] as const)('takes any script, as typed: %s', async (kind) => {
  await renderAsync(<TextField label="Name" kind={kind} />);

  const { keyboardType, inputMode, autoCorrect } = screen.getByLabelText('Name').props;

  expect({ keyboardType, inputMode, autoCorrect }).toEqual({ autoCorrect: false });
});

it('gives two hyphens where iOS made a dash of them', async () => {
  const onChange = jest.fn();
  await renderAsync(<TextField label="Command" kind="code" value="ls -" onChangeText={onChange} />);

  pressKey('Command', 'ls —');

  expect(onChange).toHaveBeenCalledWith('ls --');
});

it('searches for the quote that was pressed', async () => {
  const onChange = jest.fn();
  await renderAsync(<SearchBox label="Find" value="can" onChange={onChange} />);

  pressKey('Find', 'can’');

  expect(onChange).toHaveBeenCalledWith('can\'');
});

it('keeps a curly quote in a password', async () => {
  const onChange = jest.fn();
  await renderAsync(<TextField label="Password" kind="secret" value="a" onChangeText={onChange} />);

  pressKey('Password', 'a’');

  expect(onChange).toHaveBeenCalledWith('a’');
});

it('keeps a curly quote that is pasted', async () => {
  const onChange = jest.fn();
  await renderAsync(<SearchBox label="Find" value="" onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('Find'), '“');

  expect(onChange).toHaveBeenCalledWith('“');
});

it('keeps the quotes of prose', async () => {
  const onChange = jest.fn();
  await renderAsync(<TextField label="Notes" kind="prose" value="" onChangeText={onChange} />);

  pressKey('Notes', '«');

  expect(onChange).toHaveBeenCalledWith('«');
});
