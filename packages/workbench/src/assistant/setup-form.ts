import { z } from 'zod';
import { httpsAddressField } from '../cloud/server-address';

const MAX_MODEL_CHARACTERS = 200;
const MAX_KEY_CHARACTERS = 1500;

/** `url` is the base address: requests go to `<url>/chat/completions`. */
export const endpointSchema = z.object({ url: z.string(), model: z.string() });

export type AiEndpoint = z.infer<typeof endpointSchema>;

export interface SetupForm extends AiEndpoint {
  /** Empty keeps the saved key. */
  key: string;
}

const urlField = httpsAddressField('Enter an address such as https://api.example.org/v1')
  .transform(url => url.replace(/\/chat\/completions$/, ''));

const modelField = z.string()
  .trim()
  .min(1, 'Enter the model’s name, as your provider spells it')
  .max(MAX_MODEL_CHARACTERS, 'This is too long for a model’s name');

const keyField = z.string()
  .trim()
  .overwrite(key => key.replace(/^Bearer\s+/i, ''))
  .max(MAX_KEY_CHARACTERS, 'This is too long for a key')
  .regex(/^[\x21-\x7E]*$/, 'A key has no spaces, accents or “…”. Copy it again');

/** The address that the build hands in is taken as it is. Any other must be HTTPS. */
function urlFieldAllowing(defaultUrl: string | undefined): z.ZodType<string, string> {
  return z.string().transform((typed, context) => {
    if (typed === defaultUrl) {
      return typed;
    }
    const { data, error } = urlField.safeParse(typed);
    error?.issues.forEach(({ message }) => context.addIssue({ code: 'custom', message }));
    return data ?? z.NEVER;
  });
}

export function setupFormSchema(
  savedUrl: string | undefined,
  defaultUrl: string | undefined,
): z.ZodType<SetupForm, SetupForm> {
  const error = savedUrl === undefined
    ? 'Enter the key for this endpoint'
    : 'Enter the key again: the saved one goes only to the address that it was given for';
  return z.object({ url: urlFieldAllowing(defaultUrl), model: modelField, key: keyField })
    .refine(({ url, key }) => key !== '' || url === savedUrl, { path: ['key'], error });
}
