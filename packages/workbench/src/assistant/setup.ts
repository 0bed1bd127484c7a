import type { Atom } from 'jotai/vanilla';
import type { LocalValue } from '../storage/local-value';
import type { AssistantParts } from './parts';
import type { AiEndpoint, SetupForm } from './setup-form';
import { Failure } from '@shellhaul/model/failure';
import { parseOrFail } from '@shellhaul/model/parse';
import { z } from 'zod';
import { jsonColumn } from '../storage/json-column';
import { openLocalValue } from '../storage/local-value';
import { FIXED_SECRETS } from '../storage/secure-store';
import { endpointSchema, setupFormSchema } from './setup-form';

/** The key and its address are one secret, so that no crash can pair it with another address. */
const secretSchema = jsonColumn(z.object({ url: z.string(), key: z.string() })).nullable();

/** The user's endpoint, model and key. None of them syncs. */
export class AiSetup {
  readonly endpoint: Atom<AiEndpoint | null>;

  private constructor(
    private readonly parts: AssistantParts,
    private readonly stored: LocalValue<AiEndpoint | null>,
  ) {
    this.endpoint = stored.atom;
  }

  static async open(parts: AssistantParts): Promise<AiSetup> {
    const stored = await openLocalValue(parts, 'ai-endpoint', endpointSchema.nullable(), null);
    return new AiSetup(parts, stored);
  }

  firstForm(): SetupForm {
    return { url: '', model: '', key: '', ...this.stored.get() ?? this.parts.defaultEndpoint };
  }

  formSchema(): z.ZodType<SetupForm, SetupForm> {
    return setupFormSchema(this.stored.get()?.url, this.parts.defaultEndpoint?.url);
  }

  async save(form: SetupForm): Promise<void> {
    const { url, model, key } = parseOrFail(this.formSchema(), form);
    if (key !== '') {
      const secret = JSON.stringify({ url, key });
      await this.parts.secureStore.set(FIXED_SECRETS.aiKey, secret, 'when-unlocked');
    }
    await this.stored.set({ url, model });
  }

  async remove(): Promise<void> {
    await this.parts.secureStore.delete(FIXED_SECRETS.aiKey);
    await this.stored.set(null);
  }

  /** Fails as `ai-key-missing` unless a key was given for this very address. */
  async readWithKey(): Promise<AiEndpoint & { key: string }> {
    const endpoint = this.stored.get();
    const secret = secretSchema.parse(await this.parts.secureStore.get(FIXED_SECRETS.aiKey));
    if (!endpoint || secret?.url !== endpoint.url) {
      throw new Failure('ai-key-missing', 'This phone has no key for the endpoint. Enter it.');
    }
    return { ...endpoint, key: secret.key };
  }
}
