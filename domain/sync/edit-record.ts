import { getFieldVersion, listVersionedPaths, setElement, setFieldVersions } from './field-versions';
import { buildElementPath, parseFieldPath, type RawRecord, type Version } from './record-envelope';

/** Returns the versions of the fields of `record` that are not in `writtenFields`. */
function getRetainedVersions(record: RawRecord, writtenFields: object): Record<string, Version> {
  const retainedPaths = listVersionedPaths(record).filter((path) => !(parseFieldPath(path).name in writtenFields));
  return Object.fromEntries(retainedPaths.map((path) => [path, getFieldVersion(record, path)]));
}

/** Writes `changes` as fields that merge apart from the rest of `record`, and leaves its `updatedAt` alone. */
export function writeFields(record: RawRecord, changes: object, version: Version): RawRecord {
  const changedVersions = Object.fromEntries(Object.keys(changes).map((name) => [name, version]));
  return setFieldVersions({ ...record, ...changes }, { ...record.fieldVersions, ...changedVersions });
}

/** Adds `element` to the set in the field `name`, or removes it, as a write that merges apart from other elements. */
export function writeElement(
  record: RawRecord,
  { name, element, isIncluded }: { name: string; element: string; isIncluded: boolean },
  version: Version,
): RawRecord {
  return setFieldVersions(
    { ...record, [name]: setElement(record[name], element, isIncluded) },
    { ...record.fieldVersions, [buildElementPath(name, element)]: version },
  );
}

/** Writes `fields` and the record's own version. A field that is undefined is removed, and one that is absent is kept. */
export function writeRecord(record: RawRecord, fields: object, version: Version): RawRecord {
  const entries = Object.entries({ ...record, ...fields, ...version }).filter(([, value]) => value !== undefined);
  return setFieldVersions(Object.fromEntries(entries) as RawRecord, getRetainedVersions(record, fields));
}

/** Applies `correctTime` to every time that the device's clock gave to `record`. */
export function correctRecordTimes(record: RawRecord, correctTime: (time: number) => number): RawRecord {
  const corrected = { ...record };
  for (const name of ['updatedAt', 'createdAt', 'completedAt', 'deletedAt']) {
    const time = record[name];
    if (typeof time === 'number') corrected[name] = correctTime(time);
  }
  const versions = Object.entries(record.fieldVersions ?? {}).map(([path, version]) => [
    path,
    { ...version, updatedAt: correctTime(version.updatedAt) },
  ]);
  return setFieldVersions(corrected, Object.fromEntries(versions));
}
