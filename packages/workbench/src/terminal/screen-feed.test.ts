import { Buffer } from 'node:buffer';
import { describe, expect, it } from 'vitest';
import { OutputLog } from './output-log';
import { ScreenFeed } from './screen-feed';

const numberedLines = count => Array.from({ length: count }, (_, at) => `líne ${at}\r\n`).join('');
function textOf(writes) {
  return Buffer.concat(writes.map(write => Buffer.from(write.base64, 'base64'))).toString();
}

function createFeed() {
  const log = new OutputLog();
  const feed = new ScreenFeed(log);
  const writes = [];
  return {
    feed,
    writes,
    attach: () => feed.attach(write => writes.push(write)),
    print(text) {
      log.append(new TextEncoder().encode(text));
      feed.flush();
    },
    drawAll() {
      for (const write of writes) {
        feed.acknowledge(write.id);
      }
      return textOf(writes);
    },
  };
}

describe('the feed to a terminal’s view', () => {
  it('delivers every byte in order', () => {
    const { attach, print, drawAll } = createFeed();
    attach();

    print(numberedLines(20_000));

    expect(drawAll().endsWith(numberedLines(20_000))).toBe(true);
  });

  it('holds the server back until the view has caught up', () => {
    const { feed, attach, print, drawAll } = createFeed();
    attach();

    print(numberedLines(20_000));
    expect(feed.congested).toBe(true);

    drawAll();
    expect(feed.congested).toBe(false);
  });

  it('gathers what arrives while the view is busy into one write', () => {
    const { writes, attach, print, drawAll } = createFeed();
    attach();

    [...'abcdef'].forEach(print);
    drawAll();

    expect(textOf(writes.slice(-1))).toBe('bcdef');
  });

  it('never holds the server back without a view', () => {
    const { feed, print } = createFeed();

    print(numberedLines(20_000));

    expect(feed.congested).toBe(false);
  });

  it('skips to the end of a flood that the user interrupts', () => {
    const { feed, attach, print, drawAll } = createFeed();
    attach();
    print(numberedLines(50_000));

    feed.noteInterrupt();

    expect(drawAll()).toMatch(/skipped.*\r\n\nlíne 4\d{4}\r\n.*líne 49999\r\n$/s);
  });

  it('skips nothing of the command that follows an interrupt', () => {
    const { feed, attach, print, drawAll } = createFeed();
    attach();
    feed.noteInterrupt();

    feed.noteCommand();
    print(numberedLines(50_000));

    expect(drawAll()).not.toContain('skipped');
  });

  it('marks what is older than the view as replayed', () => {
    const { writes, attach, print, drawAll } = createFeed();
    print(numberedLines(5000));

    attach();
    print('new');
    drawAll();

    expect(textOf(writes.filter(write => !write.replayed))).toBe('new');
  });

  it('keeps a megabyte, and the modes that were set before it', () => {
    const { attach, print, drawAll } = createFeed();
    print(`\x1B[?1049h${numberedLines(200_000)}`);

    attach();

    const shown = drawAll();
    expect(shown.length).toBeLessThan(1024 * 1024);
    expect(shown.slice(0, 100)).toContain('\x1B[?1049h');
  });
});
