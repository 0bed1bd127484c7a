import type { SavedCommandData } from '@shellhaul/model/saved-command';
import type { VariableData } from '@shellhaul/model/variable';
import type { Edit } from '@shellhaul/workbench/library/library';
import { commandFormSchema, commandToForm } from '@shellhaul/model/command-form';
import { variableEdits } from '@shellhaul/model/variable-form';
import { PERSONAL_WORKSPACE } from '@shellhaul/workbench/library/library';

const COMMANDS: Partial<SavedCommandData>[] = [
  { title: 'Latest log lines', body: 'tail -n {{LINES}} {{LOG_FOLDER}}/app.log', pinned: true },
  { title: 'Deploy', body: '~/scripts/deploy.sh', timeoutMinutes: 10, pinned: true },
  {
    title: 'Back up the site',
    body: '~/scripts/backup.sh',
    artifactPath: '~/backups/site.tar.gz',
    pinned: true,
  },
  { title: 'Find in the logs', body: 'grep -ri -m {{LINES}} -- "{{PATTERN}}" {{LOG_FOLDER}}' },
  {
    title: 'Busiest pages',
    body: 'awk \'{print $7}\' {{LOG_FOLDER}}/access.log | sort | uniq -c | sort -rn | head',
  },
  { title: 'Disk usage', body: 'df -h ~\ndu -sh ~/*' },
];

/** Commands that work on the demo host, and their variables. PATTERN is left to be asked for. */
export function sampleCommands(hostId: string): Edit[] {
  const variables: VariableData[] = [
    { name: 'LINES', value: '50', scope: 'global' },
    { name: 'LOG_FOLDER', value: '/var/log', scope: 'global' },
    { name: 'LOG_FOLDER', value: '~/logs', scope: 'host', hostId },
  ];
  return [
    ...variables.flatMap(variable => variableEdits(variable, PERSONAL_WORKSPACE)),
    ...COMMANDS.map((command, index): Edit => ({
      type: 'savedCommand',
      id: `0de30000-0000-4000-8000-00000000010${index}`,
      workspaceId: PERSONAL_WORKSPACE,
      data: commandFormSchema.parse(commandToForm(command)),
    })),
  ];
}
