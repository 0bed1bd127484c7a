import type { ChangeEvent, ReactNode } from 'react';
import { clsx } from 'clsx';
import { ChevronDown } from 'lucide-react';
import { Switch } from 'radix-ui';
import { createContext, use, useId } from 'react';

export const CONTROL = clsx(
  'block min-h-9 w-full rounded-lg border border-outline bg-card px-2.5 py-1.5',
  'placeholder:text-faint aria-[invalid=true]:border-danger aria-[invalid=true]:outline-danger',
  'focus-visible:outline-offset-[-1px] [&[readonly]]:border-rule [&[readonly]]:bg-page',
);

/** Makes every field inside it read-only. */
export const ReadOnlyContext = createContext(false);

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

export interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

interface ControlAttributes {
  'id': string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldFrameProps extends FieldWords {
  children: (control: ControlAttributes) => ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactNode {
  const id = useId();
  const note = error ?? hint;
  const noteId = note && `${id}-note`;
  return (
    <div className="min-w-0 space-y-1">
      <label htmlFor={id} className="block text-detail font-medium text-soft">{label}</label>
      {children({ id, 'aria-invalid': error !== undefined, 'aria-describedby': noteId })}
      {note !== undefined && (
        <p
          id={noteId}
          role={error && 'alert'}
          className={clsx('break-words text-xs', error ? 'text-danger' : 'text-faint')}
        >
          {note}
        </p>
      )}
    </div>
  );
}

export interface TextFieldProps extends FieldWords, Bound<string> {
  /** For commands, paths and names: monospaced, and never corrected. */
  isCode?: boolean;
  /** Makes it a text area. */
  rows?: number;
  placeholder?: string;
  inputMode?: 'numeric';
  onBlur?: () => void;
  /** Called after `onChange` when the change was a paste. */
  onPasted?: () => void;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hint, error, isCode, onChange, onPasted, ...rest } = props;
  const attributes = {
    ...rest,
    readOnly: use(ReadOnlyContext),
    autoComplete: 'off',
    // A browser's spell check may send the text to its maker.
    spellCheck: false,
    className: clsx(CONTROL, isCode && 'font-mono text-detail'),
    onChange({ target, nativeEvent }: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>): void {
      onChange(target.value);
      if ((nativeEvent as InputEvent).inputType === 'insertFromPaste') {
        onPasted?.();
      }
    },
  };
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {control => rest.rows === undefined
        ? <input {...control} {...attributes} />
        : <textarea {...control} {...attributes} />}
    </FieldFrame>
  );
}

export interface Choice {
  value: string;
  label: string;
  detail?: string;
}

export interface SelectFieldProps extends FieldWords, Bound<string> {
  choices: Choice[];
}

export function SelectField({ value, onChange, choices, ...words }: SelectFieldProps): ReactNode {
  return (
    <FieldFrame {...words}>
      {control => (
        <div className="relative">
          <select
            {...control}
            value={value}
            onChange={event => onChange(event.target.value)}
            className={clsx(CONTROL, 'appearance-none truncate pr-8')}
          >
            {choices.map(each => <option key={each.value} value={each.value}>{each.label}</option>)}
          </select>
          <Chevron />
        </div>
      )}
    </FieldFrame>
  );
}

export function Chevron(): ReactNode {
  const place = 'pointer-events-none absolute right-2.5 top-1/2 -translate-y-1/2';
  return <ChevronDown size={16} className={clsx(place, 'text-faint')} />;
}

export function SwitchField(props: FieldWords & Bound<boolean>): ReactNode {
  const { label, hint, value, onChange } = props;
  const id = useId();
  return (
    <div className="flex items-center gap-4">
      <div className="min-w-0 flex-1 break-words">
        <label htmlFor={id}>{label}</label>
        <p id={`${id}-hint`} className="text-xs text-faint">{hint}</p>
      </div>
      <Switch.Root
        id={id}
        aria-describedby={`${id}-hint`}
        checked={value}
        disabled={use(ReadOnlyContext)}
        onCheckedChange={onChange}
        className="w-10 rounded-full bg-outline p-0.5 disabled:opacity-50 aria-checked:bg-accent"
      >
        <Switch.Thumb
          className="block size-5 rounded-full bg-card transition-all data-[state=checked]:ml-4"
        />
      </Switch.Root>
    </div>
  );
}
