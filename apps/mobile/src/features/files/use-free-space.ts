import type { Browser } from '@shellhaul/workbench/files/browser';
import type { Entry } from '@shellhaul/workbench/files/entry';
import { describeError } from '@shellhaul/model/failure';
import { describeDisk } from '@shellhaul/workbench/files/file-words';
import { useEffect, useState } from 'react';

export function useFreeSpace(browser: Browser, entry: Entry): string {
  const [text, setText] = useState('Asking the host…');
  useEffect(() => {
    void browser.diskSpaceAt(entry).then(describeDisk, describeError).then(setText);
  }, [browser, entry]);
  return text;
}
