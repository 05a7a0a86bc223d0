import { askQuestionEndpoint, reportAnswerEndpoint } from '@/domain/companion/companion-endpoints';
import {
  deleteReportEndpoint,
  listReportsEndpoint,
  type ReportStatus,
  setReportStatusEndpoint,
} from '@/domain/companion/insight-endpoints';
import { MANAGING_CHAPTERS } from '@/tests/support/companion-books';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';
import type { TestMember } from '../support/test-server';

const params = { threadId: 'thread-1' };

let editor: TestEditor;
let member: TestMember;
let reportId: string;

function sendReport(messageId: string) {
  const input = { params: { ...params, messageId }, body: { reason: 'misleading' } } as const;
  return editor.server.sendRequest(reportAnswerEndpoint, input, member);
}

const listReports = (status: ReportStatus = 'open', cursor?: string) =>
  editor.client.sendRequest(listReportsEndpoint, { query: { status, cursor } });
const setStatus = (status: ReportStatus) =>
  editor.client.sendRequest(setReportStatusEndpoint, { params: { reportId }, body: { status } });
const readStoredReport = async () =>
  (await editor.server.dependencies.firestore.doc(`companionReports/${reportId}`).get()).data()!;

async function countReports() {
  return { open: (await listReports('open')).reports.length, resolved: (await listReports('resolved')).reports.length };
}

beforeEach(async () => {
  editor = await createTestEditor();
  await editor.publishFiles({ 'book.epub': buildEpub({ chapters: MANAGING_CHAPTERS }) });
  member = await editor.server.createMember({ plan: 'explorer' });
  const body = { scope: 'general', messageId: 'question-1', text: 'anger' } as const;
  reportId = (await editor.server.sendRequest(askQuestionEndpoint, { params, body }, member)).messages[1]!.id;
  await sendReport(reportId);
});

test('shows editors the question, the reply, the reason and the cited title', async () => {
  expect(await listReports()).toMatchObject({
    reports: [{ question: 'anger', reason: 'misleading', reply: { kind: 'answer' } }],
    items: [{ name: 'Handing Over' }],
    openCount: 1,
  });
});

test('stores nothing that identifies the member', async () => {
  expect(Object.keys(await readStoredReport()).sort()).toEqual([
    'createdAt',
    'id',
    'question',
    'reason',
    'reply',
    'scope',
  ]);
});

test('resolves a report, also twice', async () => {
  await setStatus('resolved');
  await setStatus('resolved');

  expect(await countReports()).toEqual({ open: 0, resolved: 1 });
});

test('reopens a report', async () => {
  await setStatus('resolved');

  await setStatus('open');

  expect(await countReports()).toEqual({ open: 1, resolved: 0 });
});

test('keeps a report resolved when the member’s request is repeated', async () => {
  await setStatus('resolved');

  await sendReport(reportId);

  expect(await countReports()).toEqual({ open: 0, resolved: 1 });
});

test('pages through reports of the same millisecond', async () => {
  const report = await readStoredReport();
  const reports = editor.server.dependencies.firestore.collection('companionReports');
  await Promise.all([...'abcdefghij'].map((id) => reports.doc(id).set({ ...report, id })));

  const firstPage = await listReports();
  const lastPage = await listReports('open', firstPage.nextCursor);

  expect(new Set([...firstPage.reports, ...lastPage.reports].map(({ id }) => id)).size).toBe(11);
  expect(lastPage.nextCursor).toBeUndefined();
});

test('deletes a report', async () => {
  await editor.client.sendRequest(deleteReportEndpoint, { params: { reportId } });

  expect(await countReports()).toEqual({ open: 0, resolved: 0 });
});
