import type { SshClient } from '@shellhaul/ssh/client';

export function createNodeSshClient(): SshClient {
  return {} as SshClient;
}
