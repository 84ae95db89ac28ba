import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import type { LinkSharing } from './types';

async function openShareSheet({ title, url }: { title: string; url: string }): Promise<void> {
  // Android ignores `url` and shares only `message`.
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, { subject: title });
}

export const linkSharing: LinkSharing = {
  async copyText(text) {
    if (!(await setStringAsync(text))) {
      throw new Error('Clipboard.setStringAsync returned false');
    }
  },
  openShareSheet: Platform.OS === 'web' ? null : openShareSheet,
};
