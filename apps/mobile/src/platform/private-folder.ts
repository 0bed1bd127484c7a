import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Storage that lasts and that only the app sees. iOS shows all of Documents in its Files app. */
export function privateFolder(): Directory {
  if (Platform.OS === 'ios') {
    return new Directory(Paths.document.parentDirectory, 'Library', 'Application Support');
  }
  return Paths.document;
}
