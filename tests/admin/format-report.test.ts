import { formatReport } from '@/admin/format-report';
import type { Report } from '@/domain/companion/companion';
import { createReply } from '@/functions/src/companion/replies/standard-replies';

const CITATION = {
  titleId: 'handing-over',
  chapter: 0,
  chapterName: 'Letting Go',
  snippet: 'Name the outcome.',
  cfiRange: null,
  startSec: null,
  isStartCut: false,
  isEndCut: false,
};
const REPORT: Report = {
  id: 'report-1',
  scope: 'general',
  reason: 'misleading',
  question: 'How do I delegate?',
  reply: createReply('answer', 'Ada Stone speaks to this.', { citations: [CITATION] }),
  createdAt: Date.UTC(2027, 2, 1),
};

test('prints the date, reason, question, answer and quotation', () => {
  expect(formatReport(REPORT, [{ id: 'handing-over', name: 'Handing Over' }]).split('\n')).toEqual([
    '2027-03-01, misleading',
    '  Question: How do I delegate?',
    '  Answer: Ada Stone speaks to this.',
    '  Handing Over, Letting Go',
    '    “Name the outcome.”',
  ]);
});

test('replaces control characters in the question', () => {
  expect(formatReport({ ...REPORT, question: 'Why\u001b[2J\nnot?' }, [])).toContain('  Question: Why [2J not?\n');
});
