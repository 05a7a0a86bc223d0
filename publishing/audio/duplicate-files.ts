import path from 'node:path';

import type { AudioFile } from './audio-file';

/** What browsers, Windows and macOS append to the name of a copy. */
const COPY_SUFFIX_PATTERN = /( ?\(\d+\)| (- )?copy( \d+)?)$/i;
/** Encoders pad the same recording by different amounts. */
const DURATION_TOLERANCE_SEC = 0.5;

/** Equal names are not duplicates, because every disc directory has its own "Track 1.mp3". */
function isDuplicateOf(file: AudioFile, original: AudioFile): boolean {
  if (Math.abs(file.durationSec - original.durationSec) > DURATION_TOLERANCE_SEC) return false;
  const [fileName, originalName] = [path.parse(file.path), path.parse(original.path)];
  return fileName.base !== originalName.base && fileName.name.replace(COPY_SUFFIX_PATTERN, '') === originalName.name;
}

/** Throws when a file is a copy of another, or the same recording in another format, since both would play. */
export function assertNoDuplicateFiles(files: readonly AudioFile[]): void {
  for (const original of files) {
    const duplicate = files.find((file) => isDuplicateOf(file, original));
    if (!duplicate) continue;
    throw new Error(`"${path.basename(duplicate.path)}" duplicates "${path.basename(original.path)}"; keep only one`);
  }
}
