import { randomUUID } from 'node:crypto';

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { cancelJobEndpoint, createJobEndpoint, deleteJobEndpoint } from '@/domain/jobs/job-endpoints';
import { runJob } from '@/functions/src/jobs/run-job';
import { buildCourseFiles, SILENT_M4A } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createJobEditor } from '../support/job-editor';
import { createTestEditor, type TestEditor } from '../support/test-editor';

const TITLE_ID = 'handing-over-ada-stone';
const BOOK_FILES = { 'book.epub': buildEpub() };

let editor: TestEditor;
let site: ReturnType<typeof createJobEditor>;

beforeEach(async () => {
  editor = await createTestEditor();
  site = createJobEditor(editor);
});

function createJob(files: { path: string; byteCount: number }[], jobId = randomUUID()) {
  return editor.client.sendRequest(createJobEndpoint, { params: { jobId }, body: { name: 'Book', files } });
}

/** Runs a job whose first download waits until the run is aborted, and calls `onDownload` meanwhile. */
function runStalledJob(jobId: string, onDownload: () => Promise<unknown>) {
  return site.startAndRunJob(jobId, async (_url, { signal }) => {
    const abortion = new Promise((resolve) => signal?.addEventListener('abort', resolve));
    await onDownload();
    await abortion;
    throw signal?.reason;
  });
}

describe('publishing', () => {
  test('a new title ends as a draft', async () => {
    const job = await site.publishByJob(BOOK_FILES);

    expect(job).toMatchObject({
      state: 'finished',
      results: [{ outcome: 'created', itemId: TITLE_ID, name: 'Handing Over', ebookChapterCount: 2 }],
    });
    expect((await site.getEditableItem(TITLE_ID)).status).toBe('draft');
  });

  test('a course ends as a draft', async () => {
    await site.publishByJob(await buildCourseFiles());

    expect((await site.getEditableItem('coaching')).status).toBe('draft');
  });

  test('one failed item of a directory does not stop the others', async () => {
    const { results } = await site.publishByJob({ 'books/a.epub': 'not a ZIP file', 'books/b.epub': buildEpub() });

    expect(results.map(({ name, outcome }) => [name, outcome])).toEqual([
      ['a.epub', 'failed'],
      ['Handing Over', 'created'],
    ]);
  });

  test.each([
    ['topics.yaml', 'Topics'],
    ['storefront.yaml', 'Shelves'],
    ['pathway-rules.yaml', 'Pathway rules'],
  ])('%s is left out for the %s page', async (fileName, pageName) => {
    const { results } = await site.publishByJob({ [fileName]: 'topics: [Trust]', 'book/book.epub': buildEpub() });

    expect(results).toMatchObject([
      { outcome: 'skipped', name: fileName, notes: [`Make this change on the ${pageName} page.`] },
      { outcome: 'created' },
    ]);
  });
});

describe("failures in an editor's words", () => {
  test('a failure names the file and the cause', async () => {
    const { results } = await site.publishByJob({ ...BOOK_FILES, '01 Opening.mp3': 'not audio' });

    expect(results[0]?.notes).toEqual(['01 Opening.mp3: file is damaged or is not audio.']);
  });

  test('audio without a name or tags asks for the name and the author', async () => {
    const { results } = await site.publishByJob({ '01.m4a': SILENT_M4A });

    expect(results[0]?.notes[0]).toContain('Choose them again under New title');
  });

  test('files that hold nothing to publish fail the job', async () => {
    const job = await site.publishByJob({ 'notes.docx': 'text' });

    expect(job).toMatchObject({ state: 'failed', failure: 'None of these files is an EPUB, audio or a course.' });
  });

  test('a file over its limit is called too large', async () => {
    const { results } = await site.publishByJob({ ...BOOK_FILES, 'cover.png': Buffer.alloc(30_000_001) });

    expect(results[0]?.notes).toEqual(['cover.png: file is too large; the limit is 30 MB.']);
  });

  test('a copy of a published book names the original and no ID', async () => {
    await site.publishByJob(BOOK_FILES);

    const { results } = await site.publishByJob({ 'book.epub': buildEpub({ name: 'Handing It Over' }) });

    expect(results[0]?.notes).toEqual([
      'This title is already published as "Handing Over" by Ada Stone. Open it to correct it or replace its files.',
    ]);
  });

  test('the second of two books with one name names the first', async () => {
    const { results } = await site.publishByJob({ 'a.epub': buildEpub(), 'b.epub': buildEpub() });

    expect(results[1]?.notes).toEqual(['It has the same name and author as "a.epub".']);
  });

  test('a failure of the object store names no address', async () => {
    const job = await site.startAndRunJob(await site.uploadFiles(BOOK_FILES), async (url, init) =>
      init.method === 'PUT' ? new Response(null, { status: 503 }) : editor.server.fetch(url, init),
    );

    expect(job.results[0]?.notes).toEqual(['The file storage did not answer. Try again.']);
  });
});

describe('uploads', () => {
  test.each(['../a.epub', '/a.epub', 'books/../../a.epub', 'books\\..\\a.epub', 'books//a.epub', 'a\0.epub', '.. /a'])(
    'the path %j is refused',
    async (path) => {
      await expect(createJob([{ path, byteCount: 1 }])).rejects.toMatchObject({ status: 400 });
    },
  );

  test('files over 4 GB are refused before any upload', async () => {
    await expect(createJob([{ path: 'a.wav', byteCount: 4_000_000_001 }])).rejects.toMatchObject({ status: 400 });
  });

  test('creating a job again signs only the files that are missing', async () => {
    const jobId = randomUUID();
    const files = ['a.epub', 'b.epub'].map((path) => ({ path, byteCount: 1 }));
    await editor.server.fetch((await createJob(files, jobId)).urlByPath['a.epub']!, { method: 'PUT', body: 'a' });

    expect(Object.keys((await createJob(files, jobId)).urlByPath)).toEqual(['b.epub']);
  });

  test('a job does not start with an upload of another size than was stated', async () => {
    const { job, urlByPath } = await createJob([{ path: 'a.epub', byteCount: 1 }]);
    await editor.server.fetch(urlByPath['a.epub']!, { method: 'PUT', body: 'too long' });

    await expect(site.startJob(job.id)).rejects.toMatchObject({ code: 'file_missing' });
  });

  test('a successful job removes its uploads', async () => {
    await site.publishByJob(BOOK_FILES);

    expect(await site.listUploadKeys()).toEqual([]);
  });

  test('deleting a job removes its uploads', async () => {
    const jobId = await site.uploadFiles(BOOK_FILES);

    await editor.client.sendRequest(deleteJobEndpoint, { params: { jobId } });

    expect(await site.listUploadKeys()).toEqual([]);
  });

  test('a new job removes the uploads of one that is a week old', async () => {
    const oldJobId = await site.uploadFiles(BOOK_FILES);
    editor.server.clock.advanceTime(7 * millisecondsInDay);

    await site.uploadFiles(BOOK_FILES);

    expect((await site.listUploadKeys()).filter((key) => key.includes(oldJobId))).toEqual([]);
  });
});

describe('starting and stopping', () => {
  test('two requests to create a job make one', async () => {
    const jobId = randomUUID();
    const files = [{ path: 'a.epub', byteCount: 1 }];

    await Promise.all([createJob(files, jobId), createJob(files, jobId)]);

    expect(await site.listJobs()).toHaveLength(1);
  });

  test('two requests to start a job queue one run', async () => {
    const jobId = await site.uploadFiles(BOOK_FILES);

    await Promise.all([site.startJob(jobId), site.startJob(jobId)]);

    expect(editor.server.queuedJobIds).toEqual([jobId]);
  });

  test('a task that is delivered again leaves a finished job as it is', async () => {
    const job = await site.publishByJob(BOOK_FILES);

    await runJob(editor.server.dependencies, job.id, editor.server.fetch);

    expect(await site.getJob(job.id)).toEqual(job);
  });

  test('cancelling stops the run', async () => {
    const jobId = await site.uploadFiles(BOOK_FILES);

    const job = await runStalledJob(jobId, () => editor.client.sendRequest(cancelJobEndpoint, { params: { jobId } }));

    expect(job).toMatchObject({ state: 'cancelled', results: [] });
  });

  test('a cancelled job can be repeated without another upload', async () => {
    const jobId = await site.uploadFiles(BOOK_FILES);
    await site.startJob(jobId);
    await editor.client.sendRequest(cancelJobEndpoint, { params: { jobId } });

    expect((await site.startAndRunJob(jobId)).results).toMatchObject([{ outcome: 'created' }]);
  });

  test('deleting a running job stops it and leaves no upload', async () => {
    const jobId = await site.uploadFiles(BOOK_FILES);

    await runStalledJob(jobId, () => editor.client.sendRequest(deleteJobEndpoint, { params: { jobId } }));

    expect([await site.listJobs(), await site.listUploadKeys()]).toEqual([[], []]);
  });

  test('a job without a heartbeat for over three minutes has failed', async () => {
    const jobId = await site.uploadFiles(BOOK_FILES);
    await site.startJob(jobId);

    editor.server.clock.advanceTime(3 * millisecondsInMinute + 1);

    expect(await site.getJob(jobId)).toMatchObject({
      state: 'failed',
      failure: 'The server stopped before it had finished. Your files are kept.',
    });
  });

  test('a job whose instance died can be repeated', async () => {
    const jobId = await site.uploadFiles(BOOK_FILES);
    await site.startJob(jobId);
    editor.server.clock.advanceTime(4 * millisecondsInMinute);

    expect((await site.startAndRunJob(jobId)).state).toBe('finished');
  });
});
