import { Failure } from '@shellhaul/model/failure';
import * as Linking from 'expo-linking';
import { useDialogs } from '../../ui/dialogs/dialogs';

/** A program can show any text for a link, so its real address is shown before it opens. */
export function useOpenLink(): (url: string) => Promise<void> {
  const dialogs = useDialogs();
  return async (url) => {
    if (!/^https?:\/\//i.test(url)) {
      throw new Failure('not-a-web-link', 'Only web links open from the terminal.');
    }
    const confirmed = await dialogs.confirm({
      title: 'Open this link?',
      message: 'It opens in your browser.',
      code: url,
      confirmLabel: 'Open',
    });
    if (confirmed) {
      await Linking.openURL(url);
    }
  };
}
