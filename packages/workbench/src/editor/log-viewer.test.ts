import type { TestServer } from '../../../../test/servers/test-server';
import type { LogViewer } from './log-viewer';
import { appendFileSync, renameSync, truncateSync, writeFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { shownAs } from '../../../../test/editor';
import { phoneOn } from '../../../../test/editor-phone';
import { describeWith } from '../../../../test/servers/describe-with';
import { startDropbear } from '../../../../test/servers/dropbear';
import { ROOT } from '../../../../test/servers/home';
import { startOpenSsh } from '../../../../test/servers/openssh';
import { lineText } from './log-rows';
import { MAX_MATCHES } from './log-search';
import { MAX_WINDOW_BYTES, MAX_WINDOW_ROWS } from './log-window';

const LINES = Array.from({ length: 100_000 }, (_line, index) => `request ${index} was answered é`);
const LARGE_LOG = `${LINES.join('\n')}\n`;
const ROTATED = '(rotated)';

function shown(viewer: LogViewer) {
  return viewer.get().window.rows.map(row => row.kind === 'line' ? lineText(row.bytes) : ROTATED);
}

async function viewing(content: string, { follow = false, starting = startOpenSsh() } = {}) {
  const phone = await phoneOn(starting);
  await phone.host.writeFile('app.log', content);
  const file = await phone.open('app.log', { follow });
  const { viewer } = shownAs(file, 'viewing');
  return { ...phone, file, viewer, path: phone.host.path('app.log') };
}

/** A viewer that has already followed its log from "one" to "two". */
async function following(starting: Promise<TestServer> = startOpenSsh()) {
  const scene = await viewing('one\n', { follow: true, starting });
  appendFileSync(scene.path, 'two\n');
  await expect.poll(() => shown(scene.viewer)).toEqual(['one', 'two']);
  return scene;
}

describeWith(['openssh'], 'the viewer', () => {
  describe('a large file', () => {
    it('opens at its end, on a whole line', async () => {
      const lines = shown((await viewing(LARGE_LOG)).viewer);

      expect(lines.length).toBeGreaterThan(100);
      expect(lines).toEqual(LINES.slice(-lines.length));
    });

    it('loads earlier lines with none missing or repeated', async () => {
      const { viewer } = await viewing(LARGE_LOG);
      const before = shown(viewer).length;

      await viewer.loadEarlier();

      expect(shown(viewer).length).toBeGreaterThan(before);
      expect(shown(viewer)).toEqual(LINES.slice(-shown(viewer).length));
    });

    it('comes back to lines that it had to let go of', async () => {
      const { viewer } = await viewing(LARGE_LOG);
      while (viewer.get().window.end === viewer.get().size) {
        await viewer.loadEarlier();
      }

      await viewer.loadLater();

      expect(shown(viewer)).toEqual(LINES.slice(-MAX_WINDOW_ROWS));
    });

    it('cuts one endless line between characters', async () => {
      const { viewer } = await viewing('€'.repeat(1_000_000));

      await viewer.loadEarlier();

      expect(shown(viewer).join('')).toMatch(/^€{80000,}$/);
    });

    it('holds a bounded part of a 1 GB file', async () => {
      const { viewer, path } = await viewing(LARGE_LOG);
      truncateSync(path, 1024 ** 3);
      await viewer.goTo(null);

      for (let page = 0; page < 40; page++) {
        await viewer.loadEarlier();
      }

      const { start, end } = viewer.get().window;
      expect(1024 ** 3 - start).toBeGreaterThan(MAX_WINDOW_BYTES);
      expect(end - start).toBeLessThanOrEqual(MAX_WINDOW_BYTES);
    });

    it('does not join earlier lines from a file that has taken its place', async () => {
      const { viewer, path } = await viewing(LARGE_LOG);
      writeFileSync(path, LARGE_LOG.toUpperCase());

      await viewer.loadEarlier();

      expect(viewer.get().problem).toContain('rotated or rewritten');
    });
  });

  describe('following', () => {
    it('completes a line that arrives in pieces, cut within a character', async () => {
      const { viewer, path } = await following();
      appendFileSync(path, Uint8Array.of(0x63, 0x61, 0x66, 0xC3));
      await expect.poll(() => shown(viewer)).toHaveLength(3);

      appendFileSync(path, Uint8Array.of(0xA9, 0x0A));

      await expect.poll(() => shown(viewer)).toEqual(['one', 'two', 'café']);
    });

    it('starts over in a log that was emptied', async () => {
      const { viewer, path } = await following();

      writeFileSync(path, 'a\n');

      await expect.poll(() => shown(viewer)).toEqual(['one', 'two', ROTATED, 'a']);
    });

    it('waits for a log that is missing for a while', async () => {
      const { viewer, path } = await following();
      renameSync(path, `${path}.1`);
      await expect.poll(() => viewer.get().follow).toBe('waiting-for-file');

      writeFileSync(path, 'back\n');

      await expect.poll(() => shown(viewer)).toEqual(['one', 'two', ROTATED, 'back']);
    });

    it('misses nothing that was written while the link was lost', async () => {
      const { viewer, relay, path } = await following();
      relay.refuse();
      relay.cut();
      await expect.poll(() => viewer.get().follow).toBe('reconnecting');
      appendFileSync(path, 'meanwhile\n');

      await relay.restore();

      await expect.poll(() => shown(viewer)).toEqual(['one', 'two', 'meanwhile']);
    });

    it('skips to the end of a flood', async () => {
      const { viewer, relay, path } = await following();

      truncateSync(path, 1024 ** 3);
      appendFileSync(path, '\nlast\n');

      await expect.poll(() => shown(viewer).at(-1)).toBe('last');
      expect(relay.traffic().down).toBeLessThan(1024 ** 2);
    });

    it('does not log in again after the user disconnects', async () => {
      const { viewer, workbench, hostId, relay } = await following();

      workbench.connections.disconnect(hostId);

      await expect.poll(() => viewer.get().follow).toBe('off');
      expect(relay.traffic().connections).toBe(1);
    });

    it('ends when its screen is left', async () => {
      const { viewer, file } = await following();

      await file.leave();

      expect(viewer.get().follow).toBe('off');
    });
  });
});

describeWith(['openssh', 'dropbear', 'accounts'], 'the viewer on each kind of host', () => {
  describe.each([
    ['OpenSSH', () => startOpenSsh()],
    ['Dropbear with BusyBox', () => startDropbear({ shell: 'busybox' })],
    ['SFTP only', () => startOpenSsh({ sftp: 'only' })],
  ])('%s', (_name, start) => {
    it('shows the last lines of a rotated log, and then the new log', async () => {
      const { viewer, path } = await following(start());

      renameSync(path, `${path}.1`);
      appendFileSync(`${path}.1`, 'last\n');
      writeFileSync(path, 'longer than the old log\n');

      await expect.poll(() => shown(viewer))
        .toEqual(['one', 'two', 'last', ROTATED, 'longer than the old log']);
    });

    it('finds text anywhere in the file, newest first, and goes to it', async () => {
      const content = `first -E 'Café' [1]\n${LARGE_LOG}then -e 'café' [1] again\n`;
      const { viewer } = await viewing(content, { starting: start() });

      await viewer.search('-e \'café\' [1]');
      const { matches } = viewer.get().search!;
      await viewer.goTo(matches[1]!.offset);

      expect(matches.map(match => match.excerpt))
        .toEqual(['then -e \'café\' [1] again', 'first -E \'Café\' [1]']);
      expect(shown(viewer)[0]).toBe('first -E \'Café\' [1]');
    });
  });

  it('finds a match that lies across two slices once', async () => {
    const content = `${'\n'.repeat(1024 ** 2 - 3)}needle\n${LARGE_LOG}`;
    const { viewer } = await viewing(content, { starting: startOpenSsh({ sftp: 'only' }) });

    await viewer.search('needle');

    expect(viewer.get().search?.matches).toMatchObject([{ excerpt: 'needle' }]);
  });

  it('stops at the newest matches when there are many', async () => {
    const { viewer } = await viewing(LARGE_LOG);

    await viewer.search('answered');

    expect(viewer.get().search?.matches.map(match => match.excerpt))
      .toEqual(LINES.slice(-MAX_MATCHES).reverse());
  });

  it('follows a log of root\'s through a rotation on one sudo password', async () => {
    const { host, open } = await phoneOn(startOpenSsh({ sudo: 'with-password' }));
    await host.writeFile('auth.log', 'one\n', { owner: ROOT, mode: 0o600 });
    const file = await open('auth.log', { follow: true });
    const sudo = vi.fn(async () => host.password);

    await file.retry({ sudo });
    renameSync(host.path('auth.log'), host.path('auth.log.1'));
    await host.writeFile('auth.log', 'two\n', { owner: ROOT, mode: 0o600 });

    const { viewer } = shownAs(file, 'viewing');
    await expect.poll(() => shown(viewer)).toEqual(['one', ROTATED, 'two']);
    expect(sudo).toHaveBeenCalledOnce();
  });
});
