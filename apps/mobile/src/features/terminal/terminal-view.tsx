'use dom';

import type { ScreenWrite } from '@shellhaul/workbench/terminal/screen-feed';
import type { DOMImperativeFactory, DOMProps } from 'expo/dom';
import type { ReactNode, Ref } from 'react';
import type { Appearance, PageEvent } from './page/terminal-page';
import { useDOMImperativeHandle } from 'expo/dom';
import { useEffect, useEffectEvent, useRef } from 'react';
import { TerminalPage } from './page/terminal-page';
import { terminalBackground } from './page/terminal-theme';
import '@xterm/xterm/css/xterm.css';
import './page/terminal-page.css';

/** On a phone each method is missing until the page has loaded. */
export interface TerminalHandle {
  write?: (write: ScreenWrite) => void;
  followInput?: () => void;
  setFocus?: (focused: boolean) => void;
  select?: (extent: 'all' | 'nothing') => void;
}

export interface TerminalViewProps extends Appearance {
  ref: Ref<TerminalHandle>;
  onEvent: (event: PageEvent) => void;
  dom?: DOMProps;
}

/** The terminal's web view. Props, calls and events all cross its bridge as JSON. */
export default function TerminalView(props: TerminalViewProps): ReactNode {
  const { ref, onEvent, scheme, fontSize, screenReader } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const pageRef = useRef<TerminalPage>(null);

  // Expo types a handle as methods that take any JSON.
  useDOMImperativeHandle(ref as Ref<DOMImperativeFactory>, () => {
    const handle: TerminalHandle = {
      write: write => pageRef.current?.write(write),
      followInput: () => pageRef.current?.followInput(),
      setFocus: focused => pageRef.current?.setFocus(focused),
      select: extent => pageRef.current?.select(extent),
    };
    return handle as DOMImperativeFactory;
  }, []);

  const report = useEffectEvent((event: PageEvent) => onEvent(event));
  const readAppearance = useEffectEvent(() => ({ scheme, fontSize, screenReader }));

  // This follows the handle's effect, so that the app hears `ready` only once it can write.
  useEffect(() => {
    const page = new TerminalPage(containerRef.current!, readAppearance(), event => report(event));
    pageRef.current = page;
    report({ kind: 'ready', size: page.size });
    return () => page.dispose();
  }, []);

  useEffect(() => {
    pageRef.current?.setAppearance({ scheme, fontSize, screenReader });
  }, [scheme, fontSize, screenReader]);

  return (
    <div style={{ position: 'absolute', inset: 0, background: terminalBackground(scheme) }}>
      <div ref={containerRef} className="terminal-page" />
    </div>
  );
}
