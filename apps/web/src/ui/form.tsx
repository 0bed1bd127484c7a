import type { ReactNode } from 'react';
import type { Bound, FieldWords, SelectFieldProps, TextFieldProps } from './fields';
import type { PickerFieldProps } from './picker-field';
import { createFormHook, createFormHookContexts, revalidateLogic } from '@tanstack/react-form';
import { SelectField, SwitchField, TextField } from './fields';
import { PickerField } from './picker-field';

const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

type Unbound<Props> = Omit<Props, keyof Bound<string>> & Partial<Bound<string>>;

function useBinding<Value>(): Bound<Value> & Pick<FieldWords, 'error'> {
  const field = useFieldContext<Value>();
  const [issue] = field.state.meta.errors as { message: string }[];
  return { value: field.state.value, error: issue?.message, onChange: field.handleChange };
}

function Text(props: Unbound<TextFieldProps>): ReactNode {
  return <TextField {...useBinding<string>()} {...props} />;
}

function Select(props: Unbound<SelectFieldProps>): ReactNode {
  return <SelectField {...useBinding<string>()} {...props} />;
}

function Picker(props: Unbound<PickerFieldProps>): ReactNode {
  return <PickerField {...useBinding<string>()} {...props} />;
}

function Switch(props: FieldWords): ReactNode {
  return <SwitchField {...useBinding<boolean>()} {...props} />;
}

/** A TanStack form whose `AppField`s have `field.Text`, `field.Select` and so on. */
export const { useAppForm, withFieldGroup } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { Text, Select, Picker, Switch },
  formComponents: {},
});

interface Checking<Schema> {
  validationLogic: ReturnType<typeof revalidateLogic>;
  validators: { onDynamic: Schema };
  onSubmitInvalid: () => void;
}

/** Form options that check against `schema` at the first Save, and at each change after it. */
export function checkedBy<Schema>(schema: Schema): Checking<Schema> {
  return {
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmitInvalid: () => requestAnimationFrame(focusFirstError),
  };
}

function focusFirstError(): void {
  document.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
}
