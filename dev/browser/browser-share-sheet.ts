import { nativeShareSheet } from '@/services/share/native-share-sheet';
import type { ShareSheet } from '@/services/share/share-sheet';

/** A desktop browser has no share sheet, so a file is downloaded and text is copied. */
export const browserShareSheet: ShareSheet = {
  async shareFile(uri, fileName) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
  },
  shareText: nativeShareSheet.copyText,
  copyText: nativeShareSheet.copyText,
};
