import fc from 'fast-check';

import { buildInitialReview, type Review } from '@/domain/review/review';
import type { RawRecord } from '@/domain/sync/record-envelope';
import { highlightColorSchema } from '@/domain/sync/records';
import type { RecordService } from '@/services/sync/record-service';
import type { MemoryRecordRepository } from '@/tests/support/memory-record-repository';
import { buildPathway } from '@/tests/support/pathway-builders';
import {
  buildBookmark,
  buildCommitment,
  buildFollow,
  buildHighlight,
  buildProgress,
  buildSchedule,
  buildSavedTitle,
  buildSession,
} from '@/tests/support/record-builders';

const IDS = ['test-title', 'test-course'];

/** The records that every device holds when a history starts. The first highlight comes from a later release. */
export const INITIAL_RECORDS: RawRecord[] = [
  { ...buildHighlight({ id: 'test-title' }), color: 'purple', tags: ['team'] },
  buildHighlight({ id: 'test-course' }),
  buildPathway(),
  ...IDS.flatMap((id) => [
    buildProgress({ itemId: id }),
    buildSession({ id }),
    buildBookmark({ id }),
    buildCommitment({ id }),
    buildSavedTitle({ titleId: id }),
    buildFollow({ authorId: id }),
  ]),
];

export interface Action {
  runAction(records: RecordService, server: MemoryRecordRepository): void;
  /** The record that the action changes. */
  key: string;
  /** The values of a record that the action creates. */
  initialValues?: Record<string, unknown>;
  /** What it changes, by the product rules. In a history's true order, the last value of each name wins. */
  expectedValues: Record<string, unknown>;
}

interface ActionInput {
  id: string;
  value: number;
  isSet: boolean;
}

function createHighlightEdit(id: string, changes: object): Action {
  return {
    runAction: (records) => records.updateRecord(buildHighlight({ id }), changes),
    key: `highlight:${id}`,
    expectedValues: { ...changes },
  };
}

/** No device holds the record when a history starts, so several can create it independently. */
function createReviewEdit(id: string, changes: Partial<Review>): Action {
  return {
    runAction: (records) => records.updateRecord(buildInitialReview(id), changes),
    key: `review:${id}`,
    initialValues: { schedule: null, retiredDate: null },
    expectedValues: changes,
  };
}

function createCommitmentEdit(id: string, changes: object): Action {
  return {
    runAction: (records) => records.updateRecord(buildCommitment({ id }), changes),
    key: `commitment:${id}`,
    expectedValues: { ...changes },
  };
}

function createToggle(record: Parameters<RecordService['deleteRecord']>[0], isDeleted: boolean): Action {
  return {
    runAction: (records) => (isDeleted ? records.deleteRecord(record) : records.addRecord(record)),
    key: `${record.kind}:${record.id}`,
    expectedValues: { isDeleted },
  };
}

const ACTION_FACTORIES: ((input: ActionInput) => Action)[] = [
  ({ id, value, isSet }) => ({
    runAction: (records) =>
      records.saveProgress({
        itemId: id,
        itemType: 'audio',
        position: String(value),
        percent: value,
        completed: isSet,
      }),
    key: `progress:audio:${id}`,
    expectedValues: { position: String(value), percent: value, ...(isSet && { completed: true }) },
  }),
  ({ id, isSet }) => ({
    runAction: (records) => records.setCompleted({ itemId: id, itemType: 'audio' }, isSet),
    key: `progress:audio:${id}`,
    expectedValues: { completed: isSet },
  }),
  ({ id, value }) => ({
    runAction: (records) => records.saveRecord(buildSession({ id, seconds: value })),
    key: `session:${id}`,
    expectedValues: { seconds: value },
  }),
  ({ id, value }) => createHighlightEdit(id, { note: String(value) }),
  ({ id, value }) => createHighlightEdit(id, { color: highlightColorSchema.options[value % 4] }),
  ({ id, value }) => createHighlightEdit(id, { cfiRange: `epubcfi(/6/${value})`, contentVersion: `v${value}` }),
  ({ id, isSet }) => createToggle(isSet ? buildHighlight({ id }) : buildBookmark({ id }), true),
  ({ id, value }) => createReviewEdit(id, { schedule: buildSchedule({ stability: value + 1 }) }),
  ({ id, isSet }) => createReviewEdit(id, { retiredDate: isSet ? '2027-03-01' : null }),
  ({ id, value }) => createCommitmentEdit(id, { action: `Action ${value}` }),
  ({ id, value }) => createCommitmentEdit(id, { localDate: `2027-03-1${value % 10}`, reminderMinute: value }),
  ({ id, value, isSet }) => createCommitmentEdit(id, { outcome: isSet ? 'well' : 'mixed', note: String(value) }),
  ({ id }) => createToggle(buildCommitment({ id }), true),
  ({ id, isSet }) => createToggle(buildSavedTitle({ titleId: id }), isSet),
  ({ id, isSet }) => createToggle(buildFollow({ authorId: id }), isSet),
  ({ id, isSet }) => ({
    runAction: (records) => records.updateSet(buildPathway(), 'skippedItemIds', id, isSet),
    key: 'pathway:pathway-1',
    expectedValues: { [`isSkipped ${id}`]: isSet },
  }),
  ({ id, value }) => ({
    runAction: (_records, server) =>
      server.writeRecord({ kind: 'reflection', id, updatedAt: 1000, deviceId: 'later-release', mood: value }),
    key: `reflection:${id}`,
    expectedValues: { mood: value },
  }),
];

export const actionArbitrary = fc
  .record({
    createAction: fc.constantFrom(...ACTION_FACTORIES),
    id: fc.constantFrom(...IDS),
    value: fc.nat(100),
    isSet: fc.boolean(),
  })
  .map(({ createAction, ...input }) => createAction(input));

/** Returns the values of `record` under the names that `expectedValues` uses, without those that come from a clock. */
export function getComparableValues(record: RawRecord): Record<string, unknown> {
  const { skippedItemIds, deletedAt } = record;
  const fields = Object.entries(record).filter(([name]) => !/At$|^(deviceId|fieldVersions|skippedItemIds)$/.test(name));
  const skips = Array.isArray(skippedItemIds) ? IDS.map((id) => [`isSkipped ${id}`, skippedItemIds.includes(id)]) : [];
  return { ...Object.fromEntries([...fields, ...skips]), isDeleted: typeof deletedAt === 'number' };
}
