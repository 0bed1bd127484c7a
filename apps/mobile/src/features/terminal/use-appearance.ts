import type { Appearance } from './page/terminal-page';
import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useWorkbench } from '../../app-context';
import { useScheme } from '../../ui/theme';

export function useAppearance(): Appearance {
  const scheme = useScheme();
  const fontSize = useAtomValue(useWorkbench().terminals.fontSize);
  const [screenReader, setScreenReader] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader);
  }, []);

  return { scheme, fontSize, screenReader };
}
