export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares two JSON values by content, whatever the order of their keys. */
export function areJsonValuesEqual(left: unknown, right: unknown): boolean {
  if (!isObject(left) || !isObject(right)) return left === right;
  if (Array.isArray(left) !== Array.isArray(right)) return false;
  return Object.keys({ ...left, ...right }).every((key) => areJsonValuesEqual(left[key], right[key]));
}
