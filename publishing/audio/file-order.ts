import path from 'node:path';

import { calculateSum } from '@/domain/common/math';

import type { AudioFile } from './audio-file';
import { comparePositions, findDifferingIndex, isSequenceNumber, parsePosition, type Position } from './name-position';
import { findNumberGaps, type NumberGap } from './number-gaps';
import { formatNameList } from '../pipeline/details';

/** A number after this label counts chapters and not files, so a gap does not imply a missing file. */
const CHAPTER_LABEL_PATTERN = /(?<!\p{L})(ch|chap|chapter)s?(?!\p{L})/iu;
const STATED_COUNT_PATTERN = /\d ?of ?(\d{1,3})(?!\d)/i;

export interface OrderDoubt {
  message: string;
  /** The doubt is settled once an ebook's text is found in each of these. */
  files: AudioFile[];
}

export interface FileOrder {
  files: AudioFile[];
  doubts: OrderDoubt[];
}

interface PositionedFile {
  file: AudioFile;
  /** Relative to the title's directory. */
  name: string;
  position: Position;
}

function getStem({ name }: PositionedFile): string {
  return name.slice(0, -path.extname(name).length);
}

function sortByPosition(
  entries: readonly PositionedFile[],
  getPosition: (entry: PositionedFile) => Position,
): PositionedFile[] {
  return entries
    .map((entry) => ({ ...entry, position: getPosition(entry) }))
    .sort((left, right) => comparePositions(left.position, right.position));
}

/** Returns undefined unless the tags give each file a position of its own. A directory can stand in for a disc tag. */
function sortByTags(entries: readonly PositionedFile[]): PositionedFile[] | undefined {
  if (entries.some(({ file }) => file.tags.trackNumber === undefined)) return undefined;
  return [
    sortByPosition(entries, ({ file }) => [file.tags.discNumber, file.tags.trackNumber ?? 0]),
    sortByPosition(entries, ({ file, name }) => [...parsePosition(path.dirname(name)), file.tags.trackNumber ?? 0]),
  ].find((sorted) => new Set(sorted.map(({ position }) => position.join())).size === entries.length);
}

/** Returns those of two neighbours whose position does not say which comes first. */
function selectAmbiguous(first: PositionedFile, second: PositionedFile): PositionedFile[] {
  const depth = findDifferingIndex(first.position, second.position);
  const unnumbered = [first, second].filter(({ position }) => position[depth] === undefined);
  if (unnumbered.length !== 1) return unnumbered;

  const isBesideMatter = depth === 0 && !isSequenceNumber(first.position[0] ?? second.position[0]);
  const isContinuation = depth > 0 && getStem(second).startsWith(getStem(first));
  return isBesideMatter || isContinuation ? [] : unnumbered;
}

function findAmbiguityDoubts(sorted: readonly PositionedFile[]): OrderDoubt[] {
  const ambiguous = [
    ...new Set(sorted.slice(1).flatMap((entry, index) => selectAmbiguous(sorted[index] ?? entry, entry))),
  ];
  if (ambiguous.length === 0) return [];
  const names = formatNameList(ambiguous.map(({ name }) => name));
  return [
    { message: `The names and tags do not say where these play: ${names}.`, files: ambiguous.map(({ file }) => file) },
  ];
}

function describeGaps(gaps: readonly NumberGap[], sorted: readonly PositionedFile[]): string {
  const descriptions = gaps.map(({ firstNumber, lastNumber, nextIndex }) => {
    const numbers = firstNumber === lastNumber ? firstNumber : `${firstNumber} to ${lastNumber}`;
    return `${numbers} (before "${sorted[nextIndex]?.name}")`;
  });
  return `The numbers of the audio files skip ${formatNameList(descriptions)}.`;
}

/** False when the gaps exceed the file count, as for 10, 20, 30 or dates, which do not count files. */
function isFileMissing(gaps: readonly NumberGap[], sorted: readonly PositionedFile[]): boolean {
  const skippedCount = calculateSum(gaps.map(({ firstNumber, lastNumber }) => lastNumber - firstNumber + 1));
  const isFileCount = gaps.some(({ nextIndex }) => !CHAPTER_LABEL_PATTERN.test(sorted[nextIndex]?.name ?? ''));
  return isFileCount && skippedCount <= sorted.length;
}

/** Finds a missing last file or disc from "3 of 4" in a name or a tag. */
function findCountDoubts(files: readonly AudioFile[]): OrderDoubt[] {
  const discCount = new Set(files.map((file) => `${file.tags.discNumber} ${path.dirname(file.path)}`)).size;
  const statedDiscCount = Math.max(...files.map(({ tags }) => tags.discTotal ?? 0));
  const statedFileCount = Math.max(
    ...files.flatMap((file) => [
      file.tags.trackTotal ?? 0,
      Number(STATED_COUNT_PATTERN.exec(path.basename(file.path))?.[1] ?? 0),
    ]),
  );
  const shortfalls = [
    ...(statedFileCount > files.length ? [`${files.length} of ${statedFileCount} audio files`] : []),
    ...(statedDiscCount > discCount ? [`${discCount} of ${statedDiscCount} discs`] : []),
  ];
  return shortfalls.map((shortfall) => ({ message: `By the names or tags, there are only ${shortfall}.`, files: [] }));
}

function findEntryGaps(sorted: readonly PositionedFile[]): NumberGap[] {
  return findNumberGaps(sorted.map(({ position }) => position));
}

/** Orders `files` by their disc and track tags, or else by their names. Throws when their numbers show one is missing. */
export function orderAudioFiles(files: readonly AudioFile[], directory: string): FileOrder {
  const entries = files.map((file) => ({ file, name: path.relative(directory, file.path), position: [] }));
  const sortedByName = sortByPosition(entries, (entry) => getStem(entry).split(path.sep).flatMap(parsePosition));
  const sorted = sortByTags(entries) ?? sortedByName;
  const doubts = [...findAmbiguityDoubts(sorted), ...findCountDoubts(files)];

  const gaps = findEntryGaps(sorted);
  if (gaps.length > 0) {
    const message = describeGaps(gaps, sorted);
    // An editor who removes a track on purpose renumbers the files and not their tags.
    const isRenumbered = findEntryGaps(sortedByName).length === 0 && findAmbiguityDoubts(sortedByName).length === 0;
    if (!isRenumbered && isFileMissing(gaps, sorted)) {
      throw new Error(`${message} Add what is missing, or number the files without a gap.`);
    }
    doubts.push({ message, files: [] });
  }
  return { files: sorted.map(({ file }) => file), doubts };
}
