import type { AnyFormApi } from '@tanstack/react-form';
import type { KeyboardEvent, ReactNode, SyntheticEvent } from 'react';
import { keepUntouched } from '@shellhaul/model/merge-form';
import { useStore } from '@tanstack/react-form';
import { use, useLayoutEffect, useRef } from 'react';
import { attempt } from './action';
import { useDiscardGuard } from './discard-guard';
import { ReadOnlyContext } from './fields';

export interface LiveFormProps {
  form: AnyFormApi;
  /** The values that are stored now. They change when another device changes them. */
  stored: object;
  /** Runs before the values are checked. */
  onBeforeSubmit?: () => void;
  children: ReactNode;
}

/** A form whose untouched fields follow other devices, and whose typed text is never lost. */
export function LiveForm({ form, stored, onBeforeSubmit, children }: LiveFormProps): ReactNode {
  const isReadOnly = use(ReadOnlyContext);
  const earlierRef = useRef(stored);
  useLayoutEffect(() => {
    const values = form.state.values as object;
    const merged = keepUntouched(earlierRef.current, values, stored);
    earlierRef.current = stored;
    for (const [name, value] of differences(merged, values)) {
      form.setFieldValue(name, value);
    }
  }, [form, stored]);

  useDiscardGuard(useStore(form.store, (state) => {
    return differences(state.values as object, stored).length > 0;
  }));

  function submit(event: SyntheticEvent): void {
    event.preventDefault();
    if (!isReadOnly && !form.state.isSubmitting) {
      onBeforeSubmit?.();
      attempt(() => form.handleSubmit());
    }
  }

  function submitOnShortcut(event: KeyboardEvent): void {
    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
      submit(event);
    }
  }

  return (
    <form className="flex min-h-0 flex-1 flex-col" onSubmit={submit} onKeyDown={submitOnShortcut}>
      {children}
    </form>
  );
}

/** The fields of `values` that are not as in `others`. */
function differences(values: object, others: object): [string, unknown][] {
  return Object.entries(values).filter(([name, value]) => value !== Reflect.get(others, name));
}
