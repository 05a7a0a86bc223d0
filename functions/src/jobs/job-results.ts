import path from 'node:path';

import { publishOutcomeSchema } from '@/domain/admin/admin-endpoints';
import type { ChapterSummary, JobResult } from '@/domain/jobs/job';
import type { TitleFiles } from '@/domain/jobs/job-endpoints';
import type { JobInput } from '@/domain/jobs/job-input';
import type { AudioChapterSummary } from '@/publishing/pipeline/publication';
import type { SourceResult } from '@/publishing/pipeline/publish-sources';

import { rewordMessage } from './editor-messages';
import type { Submission } from './job-client';

const MAX_NOTE_COUNT = 20;
/** The command's other lines repeat what the result has as fields. */
const NOTE_PATTERN = /not used/;

interface ResultContext {
  input: JobInput;
  /** The temporary directory that holds the job's files. */
  directory: string;
  /** The published chapters that `input.files` can copy. */
  publishedChapters: TitleFiles['audioChapters'];
}

function convertChapter(chapter: AudioChapterSummary, { input, publishedChapters }: ResultContext): ChapterSummary {
  const { name, durationSec, confidence, sourceFile } = chapter;
  const copiedKey = input.files.find((file) => file.path === sourceFile)?.fileKey;
  const original = publishedChapters.find(({ fileKey }) => fileKey === copiedKey);
  if (original) return { name: original.name, fileName: original.fileName, durationSec, confidence };
  return { name, fileName: sourceFile && path.posix.basename(sourceFile), durationSec, confidence };
}

function convertMessages(messages: readonly string[], directory: string): string[] {
  return messages
    .filter((message) => message.trim())
    .slice(0, MAX_NOTE_COUNT)
    .map((message) => rewordMessage(message.replaceAll(directory + path.sep, '')));
}

export function createEmptyResult(outcome: 'failed' | 'skipped', name: string, notes: string[]): JobResult {
  return { outcome, name, notes, itemId: null, doubts: [], ebookChapterCount: 0, audioChapters: [] };
}

/** `submission` is the request that published `result` or left it pending, if it made one. */
export function convertResult(
  result: SourceResult,
  submission: Submission | undefined,
  context: ResultContext,
): JobResult {
  const { input, directory } = context;
  if (result.outcome === 'failed') {
    const name = result.source.path === directory ? input.name : path.basename(result.source.path);
    return createEmptyResult('failed', name, convertMessages(result.message.split('\n'), directory));
  }

  const notes = [...result.details.filter((line) => NOTE_PATTERN.test(line)), ...(submission?.notices ?? [])];
  return {
    outcome: submission?.isPending ? 'pending' : publishOutcomeSchema.parse(result.outcome),
    name: result.name,
    itemId: ['title', 'course', 'guide'].includes(result.source.kind) ? result.id : null,
    notes: convertMessages(notes, directory),
    doubts: convertMessages(result.item?.doubts ?? [], directory),
    ebookChapterCount: result.item?.ebookChapterNames.length ?? 0,
    audioChapters: result.item?.audioChapters.map((chapter) => convertChapter(chapter, context)) ?? [],
  };
}
