import { isTombstone, type MemberRecord, type Progress } from './records';

function selectLatestWrite<R extends MemberRecord>(stored: R, incoming: R): R {
  if (incoming.updatedAt !== stored.updatedAt) return incoming.updatedAt > stored.updatedAt ? incoming : stored;
  return incoming.deviceId >= stored.deviceId ? incoming : stored;
}

/** The latest position wins, and the earliest completion is kept, so rereading does not undo it. */
function mergeProgress(stored: Progress, incoming: Progress): Progress {
  const completionTimes = [stored.completedAt, incoming.completedAt].filter((time) => time !== null);
  return {
    ...selectLatestWrite(stored, incoming),
    completed: stored.completed || incoming.completed,
    completedAt: completionTimes.length > 0 ? Math.min(...completionTimes) : null,
  };
}

/** Merges two versions of one record. The server and every device apply it, so they converge in any order. */
export function mergeRecords(stored: MemberRecord | undefined, incoming: MemberRecord): MemberRecord {
  if (!stored) return incoming;
  if (stored.kind === 'progress' && incoming.kind === 'progress') return mergeProgress(stored, incoming);

  const isDeletionFinal = stored.kind === 'highlight' || stored.kind === 'bookmark';
  if (isDeletionFinal && isTombstone(stored) !== isTombstone(incoming)) return isTombstone(stored) ? stored : incoming;

  return selectLatestWrite(stored, incoming);
}

/** Records are flat, so a comparison of their fields is complete. */
export function areRecordsEqual(left: MemberRecord | undefined, right: MemberRecord): boolean {
  const leftFields: Record<string, unknown> = left ?? {};
  return Object.entries(right).every(([name, value]) => leftFields[name] === value);
}
