import fc from 'fast-check';

import { writeElement, writeFields, writeRecord } from '@/domain/sync/edit-record';
import { mergeRecords } from '@/domain/sync/merge-records';
import type { RawRecord, Version } from '@/domain/sync/record-envelope';
import { buildHighlight, buildProgress } from '@/tests/support/record-builders';

type Edit = (record: RawRecord, version: Version) => RawRecord;

/** Release 1.0 drops `fieldVersions` and sends the whole record. */
const writeAsFirstRelease: Edit = ({ fieldVersions: _fieldVersions, ...record }, version) => ({
  ...record,
  ...version,
});

const HIGHLIGHT_EDITS: Edit[] = [
  (record, version) => writeFields(record, { note: `note ${version.updatedAt}` }, version),
  (record, version) => writeFields(record, { color: `colour ${version.updatedAt}` }, version),
  (record, version) => writeFields(record, { unknownField: version.updatedAt }, version),
  (record, version) => writeElement(record, { name: 'tagIds', element: 'a', isIncluded: true }, version),
  (record, version) => writeElement(record, { name: 'tagIds', element: 'a', isIncluded: false }, version),
  (record, version) => writeElement(record, { name: 'tagIds', element: 'b', isIncluded: true }, version),
  (record, version) => writeFields(record, { deletedAt: version.updatedAt }, version),
  writeAsFirstRelease,
];

const PROGRESS_EDITS: Edit[] = [
  (record, version) => writeRecord(record, { position: String(version.updatedAt) }, version),
  (record, version) => writeFields(record, { completed: true, completedAt: version.updatedAt }, version),
  (record, version) => writeFields(record, { completed: false, completedAt: null }, version),
  (record, version) => ({ ...writeAsFirstRelease(record, version), completed: true, completedAt: version.updatedAt }),
  writeAsFirstRelease,
];

/** Three devices' versions of `original`. Each device's writes are in order, and two devices can share a time. */
function createVersionsArbitrary(original: RawRecord, edits: Edit[]) {
  const stepArbitrary = fc.record({ applyEdit: fc.constantFrom(...edits), elapsedMs: fc.integer({ min: 1, max: 3 }) });
  const createDeviceArbitrary = (deviceId: string) =>
    fc.array(stepArbitrary, { maxLength: 4 }).map((steps) => {
      let record = original;
      let { updatedAt } = original;
      for (const { applyEdit, elapsedMs } of steps) {
        updatedAt += elapsedMs;
        record = applyEdit(record, { updatedAt, deviceId });
      }
      return record;
    });
  return fc.tuple(createDeviceArbitrary('a'), createDeviceArbitrary('b'), createDeviceArbitrary('c'));
}

describe.each([
  ['a highlight', createVersionsArbitrary({ ...buildHighlight(), tagIds: [] }, HIGHLIGHT_EDITS)],
  ['progress', createVersionsArbitrary(buildProgress(), PROGRESS_EDITS)],
])('merging versions of %s', (_kind, versionsArbitrary) => {
  function assertLaw(checkVersions: (versions: [RawRecord, RawRecord, RawRecord]) => void) {
    fc.assert(fc.property(versionsArbitrary, checkVersions), { seed: 20270301, numRuns: 1000 });
  }

  test('is commutative', () => {
    assertLaw(([first, second]) => expect(mergeRecords(first, second)).toEqual(mergeRecords(second, first)));
  });

  test('is associative', () => {
    assertLaw(([first, second, third]) =>
      expect(mergeRecords(mergeRecords(first, second), third)).toEqual(
        mergeRecords(first, mergeRecords(second, third)),
      ),
    );
  });

  test('is idempotent', () => {
    assertLaw(([first]) => expect(mergeRecords(first, first)).toEqual(first));
  });
});
