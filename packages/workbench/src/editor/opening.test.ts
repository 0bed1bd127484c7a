import { execFileSync } from 'node:child_process';
import process from 'node:process';
import { expect, it } from 'vitest';
import { describeEditing } from '../../../../test/editing-suite';
import { openLoaded, openText, shownAs, typeOver } from '../../../../test/editor';
import { ROOT } from '../../../../test/servers/home';
import { MAX_EDITABLE_BYTES } from './snapshot';

describeEditing('opening a file', (editing) => {
  it('edits a file of exactly 2 MB', async () => {
    const { host, open } = editing();
    await host.writeFile('largest', 'a'.repeat(MAX_EDITABLE_BYTES));

    expect((await open('largest')).get().kind).toBe('editing');
  });

  it('shows a larger file read-only', async () => {
    const { host, open } = editing();
    await host.writeFile('larger', 'a'.repeat(MAX_EDITABLE_BYTES + 1));

    expect((await open('larger')).get().kind).toBe('viewing');
  });

  it('reads a file in /proc, which reports no size', async () => {
    const { host, hostId, workbench } = editing();
    const ownLimits = `/proc/${process.pid}/limits`;

    const document = await openText(workbench, hostId, ownLimits);

    expect(document.get().content.text).toBe(await host.readFile(ownLimits));
  });

  it('refuses a named pipe', async () => {
    const { host, open } = editing();
    execFileSync('mkfifo', [host.path('pipe')]);

    expect(shownAs(await open('pipe'), 'failed').message).toContain('named pipe');
  });

  it('names a file that is missing', async () => {
    const { open } = editing();
    expect(shownAs(await open('missing'), 'failed').message).toContain('missing does not exist');
  });

  it('tells a denied permission from other failures', async () => {
    const { host, open } = editing();
    await host.writeFile('secret', 'old', { owner: ROOT, mode: 0o600 });

    expect((await open('secret')).get().kind).toBe('denied');
  });

  it('does not take UTF-16 for text', async () => {
    const { host, open } = editing();
    await host.writeFile('wide', Uint8Array.of(0x61, 0, 0x62, 0));

    expect((await open('wide')).get()).toMatchObject({ kind: 'not-text', reason: 'binary' });
  });

  it('edits a file that is not UTF-8 as Latin-1 on request', async () => {
    const { host, open } = editing();
    await host.writeFile('latin', Uint8Array.of(0xE9, 0x61, 0x80));
    const file = await open('latin');
    expect(file.get()).toMatchObject({ kind: 'not-text', reason: 'not-utf8' });

    await file.openAsLatin1();
    typeOver(file.document!, 'a', 'ü');
    await file.document!.save();

    expect(await host.readBytes('latin')).toEqual(Uint8Array.of(0xE9, 0xFC, 0x80));
  });

  it('comes back to the same edits after its screen was left', async () => {
    const { host, open, edited } = editing();
    await host.writeFile('left', 'old');
    await edited('left');

    await (await open('left')).leave();

    expect((await open('left')).document?.get().content.text).toBe('new');
  });

  it('keeps the edits while the same file is followed as a log', async () => {
    const { host, hostId, workbench, open, edited } = editing();
    await host.writeFile('both', 'old');
    await edited('both');

    await openLoaded(workbench, { hostId, path: host.path('both') }, { follow: true });

    expect((await open('both')).document?.get().content.text).toBe('new');
  });

  it('reads a file afresh if it was left without edits', async () => {
    const { host, open } = editing();
    await host.writeFile('afresh', 'first');
    await (await open('afresh')).leave();

    await host.writeFile('afresh', 'second');

    expect((await open('afresh')).document?.get().content.text).toBe('second');
  });
});
