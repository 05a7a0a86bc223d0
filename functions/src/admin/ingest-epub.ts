import { hash } from 'node:crypto';

import { MAX_IMAGE_BYTES } from '@/domain/admin/admin-inputs';
import { ApiError } from '@/domain/api/api-error';
import { buildFileKey } from '@/domain/media/media';
import { MAX_EPUB_BYTES } from '@/epub/archive';
import { EpubError } from '@/epub/epub-error';
import { type Book, readEpub } from '@/epub/read-epub';

import { shrinkBookImage } from './shrink-book-image';
import { readUpload } from './uploaded-files';
import type { ObjectStore } from '../storage/object-store';

interface IngestedEpub {
  book: Book;
  coverImage: Uint8Array | null;
  /** The key and size of the normalized EPUB. */
  fileKey: string;
  byteCount: number;
}

/** Parses an uploaded EPUB and stores the normalized copy that members receive. */
export async function ingestEpub(objectStore: ObjectStore, itemId: string, sourceKey: string): Promise<IngestedEpub> {
  try {
    const book = await readEpub(await readUpload(objectStore, sourceKey, MAX_EPUB_BYTES));
    const coverImage = book.coverPath ? await book.archive.readFile(book.coverPath, MAX_IMAGE_BYTES) : null;
    const content = await book.createNormalizedEpub(shrinkBookImage);
    const fileKey = buildFileKey({ itemId, format: 'ebook', fileName: `${hash('sha256', content)}.epub` });
    await objectStore.writeObject(fileKey, content, 'application/epub+zip');
    return { book, coverImage, fileKey, byteCount: content.length };
  } catch (error) {
    throw error instanceof EpubError ? new ApiError(422, 'invalid_epub', error.message) : error;
  }
}
