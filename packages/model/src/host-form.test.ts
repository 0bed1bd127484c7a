import { describe, expect, it } from 'vitest';
import { hostData } from '../../../test/samples';
import { fieldsFromAddress, hostFormSchema, hostToForm } from './host-form';

const bastion = { id: crypto.randomUUID(), data: hostData({ label: 'bastion' }) };

function submit(fields, hosts = [], id = undefined) {
  return hostFormSchema(hosts, id).safeParse({ ...hostToForm(hostData()), ...fields });
}

describe('a pasted address', () => {
  it.each([
    'ssh -p 2222 deploy@example.org',
    '  ssh   deploy@example.org   -p2222 \n',
    '$ ssh -i "~/my keys/id" -Ap 2222 -l deploy example.org uptime -p 1',
    'ssh -o Port=2222 -o "User deploy" example.org',
    'ssh://deploy@example.org:2222/',
    'sftp://deploy:hunter2@example.org:2222/var/www',
    'deploy@example.org:2222',
  ])('fills the fields from %j', (text) => {
    expect(fieldsFromAddress(text, []))
      .toEqual({ hostname: 'example.org', username: 'deploy', port: '2222' });
  });

  it('reads an IPv6 address in brackets', () => {
    expect(fieldsFromAddress('deploy@[::1]:22', []))
      .toEqual({ hostname: '::1', username: 'deploy', port: '22' });
  });

  it('takes no port from a bare IPv6 address', () => {
    expect(fieldsFromAddress('2001:db8::22', [])).toEqual({ hostname: '2001:db8::22' });
  });

  it('keeps an @ inside the username', () => {
    expect(fieldsFromAddress('ana@corp@example.org', []).username).toBe('ana@corp');
  });

  it('chooses the saved jump host that -J names', () => {
    expect(fieldsFromAddress('ssh -J bastion db', [bastion]).jumpHostId).toBe(bastion.id);
  });

  it('fills nothing when its jump host is not saved', () => {
    expect(fieldsFromAddress('ssh -J gateway db', [bastion])).toEqual({});
  });
});

describe('the host form', () => {
  it.each(['70000', '0', '-1', '22.5', '0x16', 'ssh'])('refuses the port %s', (port) => {
    expect(submit({ port }).error.issues)
      .toMatchObject([{ path: ['port'], message: 'Port must be 1–65535' }]);
  });

  it('ignores stray spaces', () => {
    const { data } = submit({ hostname: ' example.org ', username: 'ana ', port: ' 2222' });

    expect(data).toMatchObject({ hostname: 'example.org', username: 'ana', port: 2222 });
  });

  it('keeps each tag once', () => {
    expect(submit({ tags: 'prod, web,,prod ,' }).data.tags).toEqual(['prod', 'web']);
  });

  it('does not ask for a label when only the hostname is missing', () => {
    const { issues } = submit({ label: '', hostname: '' }).error;

    expect(new Set(issues.map(issue => issue.path[0]))).toEqual(new Set(['hostname']));
  });

  it('labels a host by its hostname when no label is typed', () => {
    expect(submit({ label: '', hostname: 'example.org' }).data.label).toBe('example.org');
  });

  it('refuses a circle of jump hosts', () => {
    const db = { id: crypto.randomUUID(), data: hostData({ jumpHostId: bastion.id }) };

    const { error } = submit({ jumpHostId: db.id }, [bastion, db], bastion.id);

    expect(error.issues)
      .toMatchObject([{ path: ['jumpHostId'], message: expect.stringContaining('circle') }]);
  });

  it('names the jump host that a pasted command still needs', () => {
    expect(submit({ hostname: 'ssh -J gateway db' }).error.issues[0].message)
      .toContain('goes through gateway');
  });
});
