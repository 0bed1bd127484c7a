import type { HostData } from '@shellhaul/model/host';
import type { SavedCommandData } from '@shellhaul/model/saved-command';

/** A valid host, with whatever the test cares about laid over it. */
export function hostData(fields: Partial<HostData> = {}): HostData {
  return {
    label: 'web-1',
    hostname: '127.0.0.1',
    port: 1,
    username: 'deploy',
    authMethod: 'password',
    tags: [],
    ...fields,
  };
}

export function commandData(fields: Partial<SavedCommandData> = {}): SavedCommandData {
  return {
    title: 'Disk usage',
    body: 'df -h',
    variables: [],
    pinned: false,
    shared: false,
    ...fields,
  };
}
