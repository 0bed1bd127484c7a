import type { Documents } from '@shellhaul/workbench/documents';
import { checkDocumentSize } from '@shellhaul/workbench/documents';
import { getDocumentAsync } from 'expo-document-picker';

/** Picking uses the browser's file chooser, and sharing is a download. */
export const browserDocuments: Documents = {
  pick: async (maxBytes) => {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) {
      return null;
    }
    checkDocumentSize(file.name, file.size, maxBytes);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  share: async (name, text) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text]));
    link.download = name;
    link.click();
  },

  // A download leaves no copy with the page.
  eraseShared: async () => {},
};
