import { openAsBlob } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findPublicationEndpoint, type PublishOutcome } from '@/domain/admin/admin-endpoints';
import { getErrorMessage } from '@/domain/common/error-message';

import { prepareAuthor } from './prepare-author';
import { prepareCourse } from './prepare-course';
import { prepareGuide } from './prepare-guide';
import { prepareRules } from './prepare-rules';
import { prepareStorefront } from './prepare-storefront';
import { prepareTitle } from './prepare-title';
import { prepareTopics } from './prepare-topics';
import type { ItemContent, Publication, SubmitResult } from './publication';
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
  item?: ItemContent;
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

function describeListing(item: SubmitResult['item']): string[] {
  return item?.isListed === false ? ['still unlisted'] : [];
}

async function findUnchangedResult(run: PublishRun, sourceHash: string): Promise<SuccessResult | null> {
  if (!run.client || run.isForced) return null;
  const { item } = await run.client.sendRequest(findPublicationEndpoint, { params: { sourceHash } });
  return item && { outcome: 'unchanged', id: item.id, name: item.name, details: describeListing(item) };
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
  const { id, name, content, details, dryRunDetails = [], submitRequest } = publication;
  reserveItemId(run, source, id);
  if (!run.client) return { outcome: 'valid', id, name, item: content, details: [...details, ...dryRunDetails] };

  await run.client.uploadFiles(workspace.blobByFileKey, workspace.reportProgress, run.signal);
  run.signal?.throwIfAborted();
  workspace.reportProgress({ step: 'indexing', message: 'publishing' });
  const { outcome, item, notices = [] } = await submitRequest(run.client);
  return {
    outcome,
    id,
    name: item?.name ?? name,
    item: content,
    details: [...details, ...notices, ...describeListing(item)],
  };
}

/** Publishes each source in turn. A failure becomes that source's result and does not stop the others. */
export async function publishSources(sources: readonly Source[], options: PublishOptions): Promise<SourceResult[]> {
  const run: PublishRun = { ...options, sourceByItemId: new Map() };
  const results: SourceResult[] = [];
  for (const [index, source] of sources.entries()) {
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
