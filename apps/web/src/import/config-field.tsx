import type { ReactNode } from 'react';
import { clsx } from 'clsx';
import { useRef } from 'react';
import { CONTROL, FieldFrame } from '../ui/fields';
import { ConfigPicker } from './config-picker';

const HINT = 'It is read in this browser. Only the hosts that you import are sent.';
const EXAMPLE = 'Host web-1\n  HostName web-1.example.org\n  User deploy';

interface ConfigFieldProps {
  error: string | undefined;
  onChange: (text: string) => void;
}

/** It keeps its own text, since React would write a long config into the page again at each key. */
export function ConfigField({ error, onChange }: ConfigFieldProps): ReactNode {
  const areaRef = useRef<HTMLTextAreaElement>(null);

  function replaceText(text: string): void {
    areaRef.current!.value = text;
    onChange(text);
  }

  return (
    <>
      <FieldFrame label="SSH config" hint={HINT} error={error}>
        {control => (
          <textarea
            {...control}
            ref={areaRef}
            wrap="off"
            placeholder={EXAMPLE}
            autoComplete="off"
            spellCheck={false}
            className={clsx(CONTROL, 'h-40 font-mono text-detail md:h-[30dvh]')}
            onChange={event => onChange(event.target.value)}
          />
        )}
      </FieldFrame>
      <ConfigPicker onRead={replaceText} />
    </>
  );
}
