import { selectTriedCommitments } from '@/services/pathway/tried-commitments';

import { buildCommitment } from '../../support/record-builders';

const SEASON = { startMs: Date.parse('2027-03-01T12:00'), endMs: Date.parse('2027-03-20T12:00') };

test.each([
  ['well', 1],
  ['mixed', 1],
  ['skipped', 0],
  [null, 0],
] as const)('for the outcome %s the count is %i', (outcome, expectedCount) => {
  const commitment = buildCommitment({ outcome, localDate: '2027-03-10' });

  expect(selectTriedCommitments([commitment], SEASON)).toHaveLength(expectedCount);
});

test.each([
  ['made earlier for a day of the season', '2027-02-20T09:00', '2027-03-02', 1],
  ['made and tried on the first day, before the season began', '2027-03-01T09:00', '2027-03-01', 0],
  ['made and tried on the first day, after the season began', '2027-03-01T15:00', '2027-03-01', 1],
  ['made and tried on the last day, after the season ended', '2027-03-20T15:00', '2027-03-20', 0],
  ['made in the season for a later day', '2027-03-19T09:00', '2027-03-21', 0],
])('a commitment %s', (_description, creationTime, localDate, expectedCount) => {
  const commitment = buildCommitment({ outcome: 'well', createdAt: Date.parse(creationTime), localDate });

  expect(selectTriedCommitments([commitment], SEASON)).toHaveLength(expectedCount);
});
