import { hashKey } from '@tanstack/react-query';

type FormValues = Record<string, unknown>;

export interface FormVersions<Values extends FormValues> {
  /** The server's values when editing began. */
  base: Values;
  /** The values in the form. */
  local: Values;
  /** The server's values now. */
  remote: Values;
}

/** Compares JSON values. `hashKey` serializes them with sorted keys. */
export function isEqualJson(first: unknown, second: unknown): boolean {
  return hashKey([first]) === hashKey([second]);
}

/** Lists the top-level fields that `local` and `remote` both changed, to different values. */
export function listConflictingFields<Values extends FormValues>({
  base,
  local,
  remote,
}: FormVersions<Values>): string[] {
  return Object.keys({ ...local, ...remote }).filter(
    (field) =>
      !isEqualJson(local[field], base[field]) &&
      !isEqualJson(remote[field], base[field]) &&
      !isEqualJson(local[field], remote[field]),
  );
}

/** Combines the changes of `local` and `remote`. A conflicting field takes the value of `preferredSide`. */
export function mergeFormValues<Values extends FormValues>(
  versions: FormVersions<Values>,
  preferredSide: 'local' | 'remote',
): Values {
  const preferred = versions[preferredSide];
  const other = preferredSide === 'local' ? versions.remote : versions.local;
  const entries = Object.keys({ ...other, ...preferred }).map((field) => [
    field,
    isEqualJson(preferred[field], versions.base[field]) ? other[field] : preferred[field],
  ]);
  return Object.fromEntries(entries);
}
