import { parseISO } from 'date-fns/parseISO';

import type { Commitment } from '@/domain/practice/commitment';

import type { TimeInterval } from '../progress/local-date';

/**
 * Keeps the commitments that the member acted on from `startMs` until `endMs`. One counts at the start of its
 * `localDate`, or at `createdAt` if that is later, so two seasons that share a date never both list it.
 */
export function selectTriedCommitments(
  commitments: readonly Commitment[],
  { startMs, endMs }: TimeInterval,
): Commitment[] {
  return commitments.filter(({ outcome, localDate, createdAt }) => {
    const triedAt = Math.max(parseISO(localDate).getTime(), createdAt);
    return (outcome === 'well' || outcome === 'mixed') && startMs <= triedAt && triedAt < endMs;
  });
}
