import type { HostData, HostTemplateData } from './host';
import type { Hop } from './jump-chain';
import type { Host } from './records';
import { z } from 'zod';
import { describeError } from './failure';
import { DEFAULT_SSH_PORT, MAX_LABEL_CHARACTERS, withSuffix } from './fields';
import { hostSchema, hostTemplateSchema } from './host';
import { jumpChain } from './jump-chain';
import { parseDestination, parseSshTarget } from './ssh-target';

/** A record as a form holds it: every field is text, and an absent one is empty. */
export type HostForm = Record<keyof HostData, string>;
export type TemplateForm = Record<keyof HostTemplateData, string>;

export function hostToForm(host: Partial<HostData>): HostForm {
  return {
    ...sharedToForm(host),
    label: host.label ?? '',
    hostname: host.hostname ?? '',
    authMethod: host.authMethod ?? 'key',
    keyId: host.keyId ?? '',
    jumpHostId: host.jumpHostId ?? '',
    templateId: host.templateId ?? '',
  };
}

export function templateToForm(template: Partial<HostTemplateData>): TemplateForm {
  return { ...sharedToForm(template), name: template.name ?? '', notes: template.notes ?? '' };
}

/** Turns a form into a host. `id` is the host being edited, and `hosts` all that are saved. */
export function hostFormSchema(hosts: Host[], id: string = ''): z.ZodType<HostData, HostForm> {
  return z.custom<HostForm>()
    .superRefine((form, context) => {
      const proxy = parseSshTarget(form.hostname)?.proxy;
      if (proxy !== undefined) {
        const message = `This goes through ${proxy}. Add that jump host first, and choose it below`;
        context.addIssue({ code: 'custom', path: ['hostname'], message });
      }
    })
    .transform((form): unknown => ({
      ...sharedFromForm(form),
      // With no hostname, only that is refused, and not the optional label too.
      label: form.label.trim() || form.hostname.trim().slice(0, MAX_LABEL_CHARACTERS) || 'Host',
      hostname: form.hostname,
      authMethod: form.authMethod,
      ...form.authMethod === 'key' && form.keyId && { keyId: form.keyId },
      ...form.jumpHostId && { jumpHostId: form.jumpHostId },
      ...form.templateId && { templateId: form.templateId },
    }))
    .pipe(hostSchema)
    .superRefine((data, context) => {
      try {
        jumpChain<Hop>({ id, data }, jumpId => hosts.find(host => host.id === jumpId));
      } catch (error) {
        context.addIssue({ code: 'custom', path: ['jumpHostId'], message: describeError(error) });
      }
    });
}

export const templateFormSchema: z.ZodType<HostTemplateData, TemplateForm> = z
  .custom<TemplateForm>()
  .transform((form): unknown => ({ ...form, ...sharedFromForm(form) }))
  .pipe(hostTemplateSchema);

/**
 * The fields that a pasted address or `ssh` command fills. One that goes through a host that is not
 * saved fills none, so that it cannot become a direct connection unnoticed.
 */
export function fieldsFromAddress(text: string, hosts: Host[]): Partial<HostForm> {
  const target = parseSshTarget(text);
  if (!target) {
    return {};
  }
  const { hostname, username, port, proxy } = target;
  const jumpHost = proxy === undefined ? undefined : findHost(proxy, hosts);
  if (proxy !== undefined && !jumpHost) {
    return {};
  }
  return {
    hostname,
    ...username && { username },
    ...port && { port },
    ...jumpHost && { jumpHostId: jumpHost.id },
  };
}

/** The label for a copy of something called `label`. */
export function labelOfCopy(label: string): string {
  return withSuffix(label, ' copy', MAX_LABEL_CHARACTERS);
}

/** Empty text is the usual port. Text that is not digits gives a number that no schema takes. */
export function portFromText(text: string): number {
  const port = text.trim() || String(DEFAULT_SSH_PORT);
  return /^\d+$/.test(port) ? Number(port) : Number.NaN;
}

export function tagsFromText(text: string): string[] {
  return text.split(',').map(tag => tag.trim()).filter(tag => tag !== '');
}

function findHost(destination: string, hosts: Host[]): Host | undefined {
  const { hostname, username, port } = parseDestination(destination);
  return hosts.find(({ data }) =>
    [data.hostname, data.label].includes(hostname)
    && data.username === (username ?? data.username)
    && data.port === Number(port ?? data.port));
}

type SharedField = 'port' | 'username' | 'tags';

function sharedToForm(data: Partial<Pick<HostData, SharedField>>): Record<SharedField, string> {
  const { port = DEFAULT_SSH_PORT, username = '', tags = [] } = data;
  return { port: String(port), username, tags: tags.join(', ') };
}

function sharedFromForm(form: Record<SharedField, string>): Pick<HostData, SharedField> {
  return {
    port: portFromText(form.port),
    username: form.username,
    tags: tagsFromText(form.tags),
  };
}
