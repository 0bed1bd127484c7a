import type { Documents, PickedDocument } from '@shellhaul/workbench/documents';
import { checkDocumentSize } from '@shellhaul/workbench/documents';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

async function pick(maxBytes: number): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const file = new File(asset.uri);
  try {
    checkDocumentSize(asset.name, asset.size ?? file.size, maxBytes);
    return { name: asset.name, bytes: await file.bytes() };
  } finally {
    // iOS hands over a copy, which may be a private key. Android hands over the user's own file.
    if (Platform.OS === 'ios') {
      file.delete();
    }
  }
}

async function share(name: string, text: string): Promise<void> {
  // On Android the other app reads the file after the sheet has closed, so it stays until the next.
  await eraseShared();
  const folder = sharedFolder();
  folder.create();
  const file = new File(folder.uri + encodeURIComponent(name));
  file.create();
  file.write(text);
  await shareAsync(file.uri);
}

async function eraseShared(): Promise<void> {
  const folder = sharedFolder();
  if (folder.exists) {
    folder.delete();
  }
}

function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'shared-document');
}

export const documents: Documents = { pick, share, eraseShared };
