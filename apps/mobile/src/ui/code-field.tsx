import type { ReactNode } from 'react';
import type { TextFieldProps } from './text-field';
import { TextField } from './text-field';

/** For a short code that is read off another screen. */
export function CodeField(props: TextFieldProps): ReactNode {
  return <TextField autoFocus className="text-center text-[22px] tracking-[4px]" {...props} />;
}
