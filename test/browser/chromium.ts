import type { Browser } from 'playwright-core';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import process from 'node:process';
import { chromium } from 'playwright-core';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = COMMANDS.flatMap(command => folders.map(folder => join(folder, command)));
  const path = process.env.CHROMIUM_PATH ?? onPath.find(each => existsSync(each));
  if (path === undefined) {
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  }
  return path;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu'] });
}
