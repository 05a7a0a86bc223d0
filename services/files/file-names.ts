import { truncateText } from '@/domain/common/text';

/** At three UTF-8 bytes a character, this stays under the 255-byte limit of a file name. */
const MAX_BASE_NAME_LENGTH = 80;

/** Returns the extension of a file key or a URL without a query, such as "pdf". */
export function getFileExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}

/** Builds a file name that is valid on every system that may receive the file. */
export function buildFileName(name: string, extension: string): string {
  const baseName = name.replace(/[\p{Cc}\s/\\:*?"<>|[\]{}^`]+/gu, ' ').replace(/^[ .]+|[ .]+$/g, '');
  return `${truncateText(baseName, MAX_BASE_NAME_LENGTH) || 'Cairnway'}.${extension}`;
}
