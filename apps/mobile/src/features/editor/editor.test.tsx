import type { EditorViewProps } from './page/bridge';
import { expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { addHost } from '../../../../../test/connect';
import { openLoaded } from '../../../../../test/editor';
import { launchApp, press } from '../../../../../test/screens/render-app';

const PATH = '/etc/app.conf';

/** As Expo's does, it fills an empty ref at once, with a handle that has no methods yet. */
function WebView({ ref, ...props }) {
  ref.current ??= {};
  return <View testID="web-view" handle={ref.current} {...props} />;
}

async function showFile(content: string | Uint8Array, mode = 0o644) {
  const { device, workbench, show } = await launchApp();
  device.EditorView = WebView;
  const host = device.ssh.addHost({});
  host.disk.writeFile(PATH, content, { mode });
  const file = await openLoaded(workbench, { hostId: await addHost(workbench, host), path: PATH });
  await show(`/editor/${file.id}`);
  return { ...workbench, device, file };
}

async function webView() {
  return (await screen.findByTestId('web-view')).props as EditorViewProps;
}

async function typeAtStart(insert: string) {
  const { onEdit, revision } = await webView();
  await act(async () => onEdit(revision, [{ from: 0, to: 0, insert }]));
}

it('gives the edits to the web view that replaces one that died', async () => {
  await showFile('workers = 2');
  await typeAtStart('# ');
  const dead = screen.getByTestId('web-view');

  await act(async () => dead.props.dom.onRenderProcessGone());

  expect(screen.getByTestId('web-view') === dead).toBe(false);
  expect(await (await webView()).load()).toMatchObject({ text: '# workers = 2' });
});

async function startFinding() {
  const { handle, onStatus } = await webView();
  Object.assign(handle, { run() {}, find() {} });
  await act(async () => onStatus({ cursor: 0, line: 1, column: 1, lineCount: 1, matches: null }));
  await press('Find and replace');
}

it('keeps Find open when the web view dies', async () => {
  await showFile('workers = 2');
  await startFinding();

  await act(async () => screen.getByTestId('web-view').props.dom.onRenderProcessGone());

  expect(screen.getByRole('button', { name: 'Close find' })).toBeTruthy();
});

it('leaves the back button to a screen that covers it', async () => {
  const { device } = await showFile('workers = 2');
  await startFinding();
  await act(async () => router.push('/keys'));

  await device.pressBack();

  expect(screen.getByLabelText('Close find', { includeHiddenElements: true })).toBeTruthy();
});

it('sends the web view no props for a keystroke', async () => {
  await showFile('workers = 2');
  const { load } = await webView();

  await typeAtStart('# ');

  expect((await webView()).load).toBe(load);
});

it('asks before leaving unsaved edits, and discards them on request', async () => {
  const { editor, store } = await showFile('workers = 2');
  await typeAtStart('# ');

  await act(async () => router.back());
  await press('Discard edits');

  await screen.findByRole('heading', { name: 'Hosts' });
  expect(store.get(editor.drafts)).toEqual([]);
});

it('leaves without an answer once the edits in question are saved', async () => {
  const { file } = await showFile('workers = 2');
  await typeAtStart('# ');
  await act(async () => router.back());
  await screen.findByText(/has unsaved edits/);

  await act(() => file.document.save({}));

  expect(screen.queryByText(/has unsaved edits/)).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Hosts' })).toBeOnTheScreen();
});

it('shows a file that is not UTF-8 only once Latin-1 is chosen', async () => {
  await showFile(Uint8Array.of(0xE9));
  expect(screen.queryByTestId('web-view')).toBeNull();

  await press('Open as Latin-1');

  expect(await (await webView()).load()).toMatchObject({ text: 'é' });
});

it('lowers the keyboard, so that a failed save shows whole', async () => {
  await showFile('workers = 2', 0o444);
  await typeAtStart('# ');
  jest.mocked(KeyboardController.dismiss).mockClear();

  await press('Save');
  await screen.findByRole('button', { name: 'Dismiss' });

  expect(KeyboardController.dismiss).toHaveBeenCalled();
});

it('offers sudo for a file that may not be read', async () => {
  await showFile('secret', 0);

  expect(await screen.findByRole('button', { name: 'Open with sudo' })).toBeTruthy();
});
