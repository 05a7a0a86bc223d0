import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Job, JobResult } from '@/domain/jobs/job';
import type { TitleFiles } from '@/domain/jobs/job-endpoints';

import { buildUniqueBook, chooseFiles, getChapterRows, getJobCards, test } from '../../e2e/support/admin-jobs';
import { openSite } from '../../e2e/support/admin-site';
import { getButton } from '../../e2e/support/controls';
import { refuseRequests } from '../../e2e/support/faults';
import type { Member } from '../../e2e/support/members';
import { captureSiteState } from '../support/capture-state';

const FILES_PATH = '/items/hand-it-over/files';
const CONFIDENCES = [0.98, 0.97, 0.41, 0.99, 0.95];
const DOUBT = 'The narration differs from the text of these chapters: Match the Task to the Person.';

function buildResult(fields: Partial<JobResult>): JobResult {
  const audioChapters = ['Why You Still Do It Yourself', 'Name the Outcome', 'Let It Be Different'].map(
    (name, index) => ({
      name,
      fileName: `Track 0${index + 1}.mp3`,
      durationSec: 1500 + index * 140,
      confidence: 0.97,
    }),
  );
  const item = { itemId: 'hand-it-over', name: 'Hand It Over', ebookChapterCount: 5, audioChapters };
  return { outcome: 'pending', ...item, notes: [], doubts: [], ...fields };
}

/** A real job does not stay in one state for long enough to be captured. */
async function showJobs(page: Page, editor: Member, jobFields: Partial<Job>[]) {
  const jobs = jobFields.map((fields): Job => ({
    id: randomUUID(),
    name: 'The Long Middle',
    editorUid: editor.uid,
    itemId: null,
    state: 'finished',
    createdAt: 0,
    fileCount: 14,
    hasAudio: true,
    progress: null,
    results: [],
    failure: null,
    ...fields,
  }));
  await page.route('**/v1/jobs', (route) => route.fulfill({ json: { jobs } }));
  await page.reload();
  await getJobCards(page).first().waitFor();
}

function showConfidences(page: Page) {
  return page.route('**/v1/titles/*/files', async (route) => {
    const files: TitleFiles = await (await route.fetch()).json();
    const audioChapters = files.audioChapters.map((chapter, index) => ({
      ...chapter,
      fileName: `Track 0${index + 1}.mp3`,
      confidence: CONFIDENCES[index],
    }));
    await route.fulfill({ json: { audioChapters, doubts: [DOUBT] } });
  });
}

test('a new title', async ({ page, editor }) => {
  await openSite(page, editor);
  await getButton(page, 'New title').click();
  await captureSiteState(page, 'new-title');

  await page.route('**/uploads/**', (route) => route.abort());
  await chooseFiles(page.getByRole('dialog'), { 'The Long Middle.epub': buildUniqueBook().epub });
  await captureSiteState(page, 'new-title-chosen');
  await getButton(page, 'Make a draft').click();
  await page.getByText('Upload stopped').waitFor();
  await captureSiteState(page, 'job-upload-stopped');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await page.getByText('Ready to list').waitFor();
  await captureSiteState(page, 'job-finished');
});

test('job cards', async ({ page, editor }) => {
  await openSite(page, editor);
  await showJobs(page, editor, [
    { state: 'running', progress: { step: 'aligning', fraction: 0.62, sourceIndex: 0, sourceCount: 1 } },
  ]);
  await captureSiteState(page, 'job-running');

  await showJobs(page, editor, [
    { state: 'cancelled' },
    { state: 'failed', failure: 'The server stopped before it had finished. Your files are kept.' },
  ]);
  await captureSiteState(page, 'job-stopped');

  const name = 'the_complete_and_unabridged_collected_essays_on_management_FINAL_v3.epub';
  const failure = {
    outcome: 'failed',
    itemId: null,
    name,
    notes: ['Track 03.mp3: file is damaged or is not audio.'],
  } satisfies Partial<JobResult>;
  await showJobs(page, editor, [
    { name: 'Spring list', results: [buildResult({ outcome: 'updated' }), buildResult(failure)] },
  ]);
  await captureSiteState(page, 'job-several-items');

  await refuseRequests(page, '**/v1/jobs', 500, 'internal');
  await page.reload();
  await getButton(page, 'Check again').waitFor();
  await captureSiteState(page, 'jobs-failed-request');
});

test('the Files tab', async ({ page, editor }) => {
  await showConfidences(page);
  await openSite(page, editor, FILES_PATH);
  await getChapterRows(page).first().waitFor();
  await captureSiteState(page, 'files');

  await chooseFiles(page, { 'corrected.epub': buildUniqueBook().epub, 'Afterword.mp3': Buffer.alloc(2_400_000) });
  await getChapterRows(page).nth(5).waitFor();
  await captureSiteState(page, 'files-changed');

  await page.reload();
  await page.getByText('Choose this file again').first().waitFor();
  await captureSiteState(page, 'files-reloaded');
});

test('the Files tab without audio', async ({ page, editor }) => {
  await openSite(page, editor, '/items/the-long-middle/files');
  await getButton(page, 'Replace EPUB').waitFor();
  await captureSiteState(page, 'files-ebook-only');
});

test('the Files tab without an ebook', async ({ page, editor }) => {
  await openSite(page, editor, '/items/steady-under-load/files');
  await getButton(page, 'Replace transcript').waitFor();
  await captureSiteState(page, 'files-audio-only');
});

test('the review of new files', async ({ page, editor }) => {
  await openSite(page, editor, FILES_PATH);
  await showJobs(page, editor, [{ itemId: 'hand-it-over', results: [buildResult({})] }]);
  await captureSiteState(page, 'files-pending');
  await getButton(page, 'Review new files').click();
  await captureSiteState(page, 'files-review');

  await showJobs(page, editor, [{ itemId: 'hand-it-over', results: [buildResult({ doubts: [DOUBT] })] }]);
  await getButton(page, 'Review new files').click();
  await captureSiteState(page, 'files-review-doubtful');
});
