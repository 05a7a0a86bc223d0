import { parseFieldPath, type RawRecord, type Version } from './record-envelope';

const COMPLETION_FIELD_NAMES = ['completed', 'completedAt'];

/** Returns a positive number when `left` is the later write, and 0 when both are the same write. */
export function compareVersions(left: Version, right: Version): number {
  if (left.updatedAt !== right.updatedAt) return left.updatedAt - right.updatedAt;
  if (left.deviceId === right.deviceId) return 0;
  return left.deviceId > right.deviceId ? 1 : -1;
}

/** Returns the version that `path` has without an entry in `fieldVersions`. */
function getDefaultVersion(record: RawRecord, path: string): Version {
  const { kind, updatedAt, deviceId, completed, completedAt } = record;
  if (kind !== 'progress' || !COMPLETION_FIELD_NAMES.includes(path)) return { updatedAt, deviceId };

  // The `updatedAt` of progress dates its position only, so that moving neither sets nor clears the completion.
  if (!completed) return { updatedAt: 0, deviceId: '' };
  return { updatedAt: typeof completedAt === 'number' ? Math.min(completedAt, updatedAt) : updatedAt, deviceId: '' };
}

export function getFieldVersion(record: RawRecord, path: string): Version {
  return record.fieldVersions?.[path] ?? getDefaultVersion(record, path);
}

/** Lists the field paths whose version may differ from the record's own. */
export function listVersionedPaths(record: RawRecord): string[] {
  return [...(record.kind === 'progress' ? COMPLETION_FIELD_NAMES : []), ...Object.keys(record.fieldVersions ?? {})];
}

/** Returns the time of the latest write to any field of `record`. */
export function getLastWriteTime({ updatedAt, fieldVersions = {} }: RawRecord): number {
  return Math.max(updatedAt, ...Object.values(fieldVersions).map((version) => version.updatedAt));
}

/** Replaces `fieldVersions`. Entries that equal the default are left out, so that equal records have one form. */
export function setFieldVersions(record: RawRecord, versionByPath: Record<string, Version>): RawRecord {
  const { fieldVersions: _replacedVersions, ...fields } = record;
  const entries = Object.entries(versionByPath).filter(
    ([path, version]) => compareVersions(version, getDefaultVersion(record, path)) !== 0,
  );
  return entries.length > 0 ? { ...fields, fieldVersions: Object.fromEntries(entries) } : fields;
}

export function hasElement(set: unknown, element: string): boolean {
  return Array.isArray(set) && set.includes(element);
}

/** Returns `set` with or without `element`, sorted, so that the order of the edits leaves no trace. */
export function setElement(set: unknown, element: string, isIncluded: boolean): unknown {
  if (!Array.isArray(set)) return set;
  return [...set.filter((other) => other !== element), ...(isIncluded ? [element] : [])].sort();
}

/** Returns `target` with the value that `source` has at `path`. */
export function copyFieldValue(target: RawRecord, source: RawRecord, path: string): RawRecord {
  const { name, element } = parseFieldPath(path);
  const value =
    element === undefined ? source[name] : setElement(target[name], element, hasElement(source[name], element));
  const result = { ...target, [name]: value };
  if (value === undefined) delete result[name];
  return result;
}
