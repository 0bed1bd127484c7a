import type { ReactNode } from 'react';
import type { Choice } from './dialogs/choice-sheet';
import type { FieldFrameProps } from './text-field';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { Pressable } from 'react-native';
import { useSingleAttempt } from './action';
import { classes } from './classes';
import { useDialogs } from './dialogs/dialogs';
import { Icon } from './icon';
import { Text } from './text';
import { FieldFrame } from './text-field';

export interface ChoiceFieldProps<Value> extends FieldFrameProps {
  choices: Choice<Value>[];
  /** Shown while `value` is none of the choices. */
  placeholder?: string;
  value: Value;
  onChange: (value: Value) => unknown;
}

/** A field that opens a sheet of choices. */
export function ChoiceField<Value>(props: ChoiceFieldProps<Value>): ReactNode {
  const { label, hint, error, choices, placeholder = 'Choose…', value, onChange } = props;
  const dialogs = useDialogs();
  const { attempt } = useSingleAttempt();
  const current = choices.find(choice => choice.value === value);
  const shown = current?.label ?? placeholder;

  async function choose(): Promise<void> {
    const chosen = await dialogs.choose({ title: label, choices, current: value });
    if (chosen !== undefined) {
      await onChange(chosen);
    }
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={() => attempt(choose)}
        className={classes(
          'min-h-12 flex-row items-center gap-2 rounded-xl border bg-card px-3 active:bg-well',
          error === undefined ? 'border-outline' : 'border-danger',
        )}
      >
        <Text tone={current ? 'ink' : 'faint'} className="flex-1 py-2">{shown}</Text>
        <Icon icon={ChevronsUpDown} tone="faint" size={16} />
      </Pressable>
    </FieldFrame>
  );
}
