import type { LocalDate } from '@/domain/common/primitives';
import type { Commitment } from '@/domain/practice/commitment';

export const DEFAULT_REMINDER_MINUTE = 8 * 60 + 30;

/** Returns the `fields` that differ from `commitment`, so that a save leaves another device's edits of the rest alone. */
export function selectChangedFields(commitment: Commitment, fields: Partial<Commitment>): Partial<Commitment> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== commitment[name as keyof Commitment]),
  );
}

/** Orders by `localDate`, then by `createdAt`, earliest first. */
function compareCommitments(left: Commitment, right: Commitment): number {
  if (left.localDate === right.localDate) return left.createdAt - right.createdAt;
  return left.localDate < right.localDate ? -1 : 1;
}

/** Returns the open commitments, earliest first, and then those with an outcome, latest first. */
export function sortCommitments(commitments: readonly Commitment[]): Commitment[] {
  const sorted = [...commitments].sort(compareCommitments);
  return [
    ...sorted.filter(({ outcome }) => outcome === null),
    ...sorted.filter(({ outcome }) => outcome !== null).reverse(),
  ];
}

/** An open commitment is due on its `localDate`, and on one later date, which `promptedDate` then stores. */
function isDue({ outcome, localDate, promptedDate }: Commitment, currentDate: LocalDate): boolean {
  if (outcome !== null || localDate > currentDate) return false;
  // A `promptedDate` that is not after `localDate` belongs to the date before a rescheduling.
  return promptedDate === null || promptedDate <= localDate || promptedDate === currentDate;
}

/** Returns the due commitment with the latest `localDate`. */
export function findDueCommitment(commitments: readonly Commitment[], currentDate: LocalDate): Commitment | undefined {
  return commitments
    .filter((commitment) => isDue(commitment, currentDate))
    .sort(compareCommitments)
    .at(-1);
}
