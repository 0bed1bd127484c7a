import type { AuditAction } from '@shellhaul/model/api/activity';
import type { ReactNode } from 'react';
import type { Choice } from '../../ui/dialogs/choice-sheet';
import { actionName, AUDIT_ACTIONS } from '@shellhaul/model/api/activity';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useWorkbench } from '../../app-context';
import { useSingleAttempt } from '../../ui/action';
import { Chip, ChipRow } from '../../ui/chip';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Spinner } from '../../ui/spinner';

export interface Filters {
  member?: Choice<string>;
  host?: Choice<string>;
  action?: Choice<AuditAction>;
}

interface ActivityFiltersProps {
  teamId: string;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function ActivityFilters({ teamId, filters, onChange }: ActivityFiltersProps): ReactNode {
  const { teams } = useWorkbench();

  async function listMembers(): Promise<Choice<string>[]> {
    const { actors } = await teams.activityChoices(teamId);
    return actors.map(({ id, email }) => ({ value: id, label: email }));
  }

  async function listHosts(): Promise<Choice<string>[]> {
    const { hosts } = await teams.activityChoices(teamId);
    return hosts.map(host => ({ value: host, label: host }));
  }

  return (
    <ChipRow>
      <FilterChip
        name="Member"
        chosen={filters.member}
        listChoices={listMembers}
        onChange={member => onChange({ ...filters, member })}
      />
      <FilterChip
        name="Host"
        chosen={filters.host}
        listChoices={listHosts}
        onChange={host => onChange({ ...filters, host })}
      />
      <FilterChip
        name="Action"
        chosen={filters.action}
        listChoices={async () => AUDIT_ACTIONS.map(value => ({ value, label: actionName(value) }))}
        onChange={action => onChange({ ...filters, action })}
      />
    </ChipRow>
  );
}

interface FilterChipProps<Value> {
  name: string;
  chosen: Choice<Value> | undefined;
  listChoices: () => Promise<Choice<Value>[]>;
  onChange: (chosen: Choice<Value> | undefined) => void;
}

function FilterChip<Value>(props: FilterChipProps<Value>): ReactNode {
  const { name, chosen, listChoices, onChange } = props;
  const dialogs = useDialogs();
  const { attempt, busy } = useSingleAttempt();

  async function choose(): Promise<void> {
    const choices = await listChoices();
    const value = await dialogs.choose<Value | null>({
      title: name,
      choices: [{ value: null, label: `Any ${name.toLowerCase()}` }, ...choices],
      current: chosen?.value ?? null,
    });
    if (value !== undefined) {
      onChange(choices.find(choice => choice.value === value));
    }
  }

  return (
    <>
      <Chip
        icon={ChevronDown}
        label={chosen?.label ?? name}
        spokenLabel={`${name}: ${chosen?.label ?? 'any'}`}
        selected={chosen !== undefined}
        onPress={() => attempt(choose)}
      />
      {busy && <Spinner />}
    </>
  );
}
