import type { AnyFormApi } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import type { ChoiceFieldProps } from './choice-field';
import type { TextFieldProps } from './text-field';
import { createFormHook, createFormHookContexts, revalidateLogic, useStore } from '@tanstack/react-form';
import { ChoiceField } from './choice-field';
import { useDiscardGuard } from './leaving';
import { TextField } from './text-field';
import { useToast } from './toast';

const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

interface Binding {
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

function useBinding(): Binding {
  const field = useFieldContext<string>();
  const [issue] = field.state.meta.errors as { message: string }[];
  return { value: field.state.value, error: issue?.message, onChange: field.handleChange };
}

function BoundText(props: TextFieldProps): ReactNode {
  const { value, error, onChange } = useBinding();
  return <TextField value={value} error={error} onChangeText={onChange} {...props} />;
}

function BoundChoice(props: Omit<ChoiceFieldProps<string>, keyof Binding>): ReactNode {
  return <ChoiceField {...useBinding()} {...props} />;
}

/** A TanStack form whose `AppField`s have `field.Text` and `field.Choice`. */
export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { Text: BoundText, Choice: BoundChoice },
  formComponents: {},
});

interface Checking<Schema> {
  validationLogic: ReturnType<typeof revalidateLogic>;
  validators: { onDynamic: Schema };
  onSubmitInvalid: () => void;
}

/** Form options that check against `schema` at the first Save, and at each change after it. */
export function useChecking<Schema>(schema: Schema): Checking<Schema> {
  const toast = useToast();
  return {
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    // The field at fault may be out of view, and the button would then seem to do nothing.
    onSubmitInvalid: () => toast('Check the marked fields', { tone: 'danger', brief: true }),
  };
}

/** `useDiscardGuard` for as long as a field of `form` is not as it was on opening. */
export function useFormGuard(form: AnyFormApi): (leave?: () => void) => void {
  return useDiscardGuard(useStore(form.store, state => !state.isDefaultValue));
}
