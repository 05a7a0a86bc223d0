import { openAsBlob } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findPublicationEndpoint, type PublishOutcome } from '@/domain/admin/admin-endpoints';
import { getItemStatus } from '@/domain/admin/item-status';
import { ApiError } from '@/domain/api/api-error';
import { getErrorMessage } from '@/domain/common/error-message';

import { prepareAuthor } from './prepare-author';
import { prepareCourse } from './prepare-course';
import { prepareGuide } from './prepare-guide';
import { prepareRules } from './prepare-rules';
import { prepareStorefront } from './prepare-storefront';
import { prepareTitle } from './prepare-title';
import { prepareTopics } from './prepare-topics';
import type { ItemSummary, Publication, SubmitResult } from './publication';
import { findStoredStatus, getStoredSummary } from './stored-item';
import { hashBlob, Workspace } from './workspace';
import type { AdminClient } from '../admin-client';
import type { PublishProgress } from '../progress';
import type { Source } from '../sources/find-sources';
import { runWithFileContext } from '../sources/read-file';

const PREPARE_BY_KIND = {
  topics: prepareTopics,
  author: prepareAuthor,
  title: prepareTitle,
  course: prepareCourse,
  guide: prepareGuide,
  rules: prepareRules,
  storefront: prepareStorefront,
};

export interface PublishOptions {
  /** Null for a dry run. */
  client: AdminClient | null;
  /** Whether to process files that are unchanged since they were published. */
  isForced?: boolean;
  /** Whether new titles and courses become drafts. One that members have seen is then refused. */
  isDraft?: boolean;
  /** The `sourceFile` of each audio file of a title, in playing order. It replaces the order that the files imply. */
  audioOrder?: readonly string[];
  /** Stops ffmpeg, alignment and uploads. `publishSources` then rejects with its reason. */
  signal?: AbortSignal;
  onProgress?(sourceIndex: number, progress: PublishProgress): void;
  onResult?(sourceIndex: number, result: SourceResult): void;
}

interface SuccessResult extends Pick<Publication, 'id' | 'name' | 'details'> {
  outcome: PublishOutcome | 'valid';
  /** Present for a title and a course. */
  item?: ItemSummary;
}

export type SourceResult = { source: Source } & (SuccessResult | { outcome: 'failed'; message: string });

/** The state that the sources of one run share. */
interface PublishRun extends PublishOptions {
  sourceByItemId: Map<string, Source>;
}

async function calculateSourceHash(source: Source, { audioOrder = [], signal }: PublishOptions): Promise<string> {
  const entries: string[][] = [];
  for (const filePath of source.filePaths) {
    signal?.throwIfAborted();
    const fileHash = await runWithFileContext(filePath, async () => hashBlob(await openAsBlob(filePath)));
    entries.push([path.relative(source.path, filePath), fileHash]);
  }
  return hashBlob(new Blob([JSON.stringify([source.kind, entries, ...audioOrder])]));
}

/** Two sources with one ID would replace each other on every run. */
function reserveItemId({ sourceByItemId }: PublishRun, source: Source, id: string): void {
  if (source.kind !== 'title' && source.kind !== 'course') return;
  const otherSource = sourceByItemId.get(id);
  if (otherSource) {
    throw new Error(`id "${id}" is also that of "${otherSource.path}"; set another in ${source.kind}.yaml`);
  }
  sourceByItemId.set(id, source);
}

async function findUnchangedResult(
  { client, isForced }: PublishRun,
  sourceHash: string,
): Promise<SuccessResult | null> {
  if (!client || isForced) return null;
  const { item } = await client.sendRequest(findPublicationEndpoint, { params: { sourceHash } });
  if (!item) return null;
  return {
    outcome: 'unchanged',
    id: item.id,
    name: item.name,
    details: [],
    item: await getStoredSummary(client, item.id),
  };
}

/** Sends a doubtful version as a draft, which the server refuses for a released item, unless the editor has unlisted it. */
async function submitPublication(
  run: PublishRun,
  client: AdminClient,
  publication: Publication,
): Promise<SubmitResult> {
  const doubts = publication.content?.doubts ?? [];
  const isHeldBack = doubts.length > 0 && (await findStoredStatus(client, publication.id)) !== 'unlisted';
  try {
    return await publication.submitRequest(client, run.isDraft || isHeldBack || undefined);
  } catch (cause) {
    if (!isHeldBack || !(cause instanceof ApiError) || cause.code !== 'already_released') throw cause;
    const fix = 'The listed version was kept. Correct the files, or unlist it first if they are right.';
    throw new Error([...doubts, fix].join('\n'), { cause });
  }
}

async function publishSource(run: PublishRun, source: Source, workspace: Workspace): Promise<SuccessResult> {
  workspace.reportProgress({ step: 'checking', message: 'checking the files' });
  const sourceHash = await calculateSourceHash(source, run);
  const unchangedResult = await findUnchangedResult(run, sourceHash);
  if (unchangedResult) {
    reserveItemId(run, source, unchangedResult.id);
    return unchangedResult;
  }

  const publication = await PREPARE_BY_KIND[source.kind](source, workspace, { sourceHash, audioOrder: run.audioOrder });
  const { id, name, content, details, dryRunDetails = [] } = publication;
  reserveItemId(run, source, id);
  if (!run.client) {
    const status = run.isDraft || content?.doubts.length ? 'draft' : 'listed';
    return {
      outcome: 'valid',
      id,
      name,
      item: content && { ...content, status },
      details: [...details, ...dryRunDetails],
    };
  }

  await run.client.uploadFiles(workspace.blobByFileKey, workspace.reportProgress, run.signal);
  run.signal?.throwIfAborted();
  workspace.reportProgress({ step: 'indexing', message: 'publishing' });
  const { outcome, item, notices = [] } = await submitPublication(run, run.client, publication);
  return {
    outcome,
    id,
    name: item?.name ?? name,
    item: content && item && { ...content, status: getItemStatus(item) },
    details: [...details, ...notices],
  };
}

/** Publishes each source in turn. A failure becomes that source's result and does not stop the others. */
export async function publishSources(sources: readonly Source[], options: PublishOptions): Promise<SourceResult[]> {
  const run: PublishRun = { ...options, sourceByItemId: new Map() };
  const results: SourceResult[] = [];
  for (const [index, source] of sources.entries()) {
    options.signal?.throwIfAborted();
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'cairnway-publish-'));
    const workspace = new Workspace(
      temporaryDirectory,
      (progress) => options.onProgress?.(index, progress),
      options.signal,
    );
    const result: SourceResult = await publishSource(run, source, workspace).then(
      (success) => ({ ...success, source }),
      (error: unknown) => ({ outcome: 'failed', message: getErrorMessage(error), source }),
    );
    await rm(temporaryDirectory, { recursive: true, force: true, maxRetries: 3 });
    if (result.outcome === 'failed') options.signal?.throwIfAborted();
    options.onResult?.(index, result);
    results.push(result);
  }
  return results;
}
