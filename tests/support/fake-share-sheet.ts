import type { ShareSheet } from '@/services/share/share-sheet';

import type { MemoryFileStore } from './memory-file-store';

/** Records what the app shared or copied. */
export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  readonly sharedTexts: string[] = [];
  readonly copiedTexts: string[] = [];

  constructor(private readonly fileStore: MemoryFileStore) {}

  async shareFile(uri: string, fileName: string) {
    this.sharedFiles.push({ fileName, text: await this.fileStore.readTextAtUri(uri) });
  }

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async copyText(text: string) {
    this.copiedTexts.push(text);
  }
}
