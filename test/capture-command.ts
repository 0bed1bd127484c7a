import type { CaptureOptions, CommandResult, HostConnection } from '@shellhaul/workbench/connections/host-connection';
import { gatherOutput } from '@shellhaul/workbench/connections/gather-output';

/** Runs a short command in the login shell and gathers its output. A lost connection rejects. */
export function captureCommand(
  connection: HostConnection,
  command: string,
  options: CaptureOptions = {},
): Promise<CommandResult> {
  return gatherOutput(connection.route, async (listener) => {
    const channel = await connection.exec(command, listener, options);
    if (options.input) {
      channel.write(options.input);
    }
    channel.endInput();
    return channel;
  }, options);
}
