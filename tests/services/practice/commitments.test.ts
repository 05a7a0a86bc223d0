import { findDueCommitment, sortCommitments } from '@/services/practice/commitments';
import { buildCommitment } from '@/tests/support/record-builders';

describe('findDueCommitment on 2027-03-10', () => {
  test.each([
    ['is for today', { localDate: '2027-03-10' }, true],
    ['is for tomorrow', { localDate: '2027-03-11' }, false],
    ['has an outcome', { localDate: '2027-03-10', outcome: 'well' }, false],
    ['has passed without a prompt', { localDate: '2027-03-01' }, true],
    ['was prompted today', { localDate: '2027-03-01', promptedDate: '2027-03-10' }, true],
    ['was prompted yesterday', { localDate: '2027-03-01', promptedDate: '2027-03-09' }, false],
    ['was moved after its prompt and has passed again', { localDate: '2027-03-05', promptedDate: '2027-03-02' }, true],
  ] as const)('a commitment that %s', (_description, fields, isExpectedDue) => {
    expect(findDueCommitment([buildCommitment(fields)], '2027-03-10') !== undefined).toBe(isExpectedDue);
  });

  test('prefers the commitment of today to one that has passed', () => {
    const commitments = [buildCommitment({ id: 'today', localDate: '2027-03-10' }), buildCommitment({ id: 'passed' })];

    expect(findDueCommitment(commitments, '2027-03-10')?.id).toBe('today');
  });
});

test('sorts open commitments earliest first, before closed ones latest first', () => {
  const commitments = [
    buildCommitment({ id: 'closed-early', localDate: '2027-03-01', outcome: 'well' }),
    buildCommitment({ id: 'open-late', localDate: '2027-03-04' }),
    buildCommitment({ id: 'closed-late', localDate: '2027-03-03', outcome: 'mixed' }),
    buildCommitment({ id: 'open-early', localDate: '2027-03-02' }),
  ];

  expect(sortCommitments(commitments).map(({ id }) => id)).toEqual([
    'open-early',
    'open-late',
    'closed-late',
    'closed-early',
  ]);
});
