import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { describeWith } from '../../../../../test/servers/describe-with';
import { RUN_TIMING } from '../run-limits';
import { attachScript } from './attach';
import { plainScript, terminalScript } from './plain';
import { RECORDER_SCRIPT } from './recorder';
import { supervisorScript } from './supervisor';

const command = { text: 'echo ok', workingFolder: '~/app', loginShell: true, timeoutSeconds: 60 };
const attachment = { runId: 'one', offset: 0, timing: RUN_TIMING };
const SCRIPTS = {
  start: attachScript('@1', { ...attachment, command }),
  attach: attachScript('@1', attachment),
  supervisor: supervisorScript(command, 5),
  recorder: RECORDER_SCRIPT,
  plain: plainScript('@1', command, 5),
  terminal: terminalScript('@1', command),
};

describeWith(['shellcheck'], 'the scripts that a host is sent', () => {
  it.each(Object.entries(SCRIPTS))('has a %s script that is clean POSIX sh', (_name, input) => {
    const { status, stdout } = spawnSync('shellcheck', ['--shell=sh', '-'], { input });

    expect({ status, findings: String(stdout) }).toEqual({ status: 0, findings: '' });
  });
});
