import { expect, it } from 'vitest';
import { openSshForSuite } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { startRig } from '../../../../test/transfers/rig';

const IN_ORDER = ['site/about', 'site/Blog/post-2', 'site/Blog/post-10', 'site/contact'];

async function filesListed(rig, { id }) {
  const entries = await rig.transfers.entries(id);
  return entries.filter(entry => entry.kind === 'file').map(entry => entry.label);
}

describeWith(['openssh'], 'the files of a folder', () => {
  const server = openSshForSuite();

  it('are listed by name in an upload', async () => {
    const rig = await startRig(server);
    await Promise.all(IN_ORDER.map(name => rig.phone.writeFile(name, '')));

    expect(await filesListed(rig, await rig.uploadFolder('site'))).toEqual(IN_ORDER);
  });

  it('are listed by name in a download', async () => {
    const rig = await startRig(server);
    await Promise.all(IN_ORDER.map(name => rig.host.writeFile(name, '')));

    expect(await filesListed(rig, await rig.download(['site']))).toEqual(IN_ORDER);
  });
});
