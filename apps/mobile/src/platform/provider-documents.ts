import { requireNativeModule } from 'expo';

/** What expo-file-system cannot do in a picked folder on Android. */
export interface ProviderDocuments {
  /** The name that the user sees, which a `content://` URI need not hold. */
  nameOf: (uri: string) => string;
  /** Gives the new URI. It never replaces anything: the provider numbers a name that is taken. */
  rename: (uri: string, name: string) => string;
  /** Fills a file that exists, off the JavaScript thread. */
  copyContent: (fromUri: string, toUri: string) => Promise<void>;
}

/** The app's own native module, in modules/provider-documents. Only Android has it. */
export function providerDocuments(): ProviderDocuments {
  return requireNativeModule<ProviderDocuments>('ProviderDocuments');
}
