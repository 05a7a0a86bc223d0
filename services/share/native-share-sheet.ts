import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from './share-sheet';

export const nativeShareSheet: ShareSheet = {
  // Both systems derive the media type from the extension in `uri`.
  shareFile: (uri, fileName) => shareAsync(uri, { dialogTitle: fileName }),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
