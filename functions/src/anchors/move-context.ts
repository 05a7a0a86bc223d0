import type { Anchor, MovedAnchor, VersionFiles } from '@/domain/anchors/anchor';

import type { VersionRepository } from './version-repository';

/** What the anchors of one request share. */
export interface MoveContext {
  repository: VersionRepository;
  titleId: string;
  filesByVersion: ReadonlyMap<string, VersionFiles>;
  targetFiles: VersionFiles;
}

/** Loads a file only when an anchor needs it, and once. */
export type AnchorMover = (anchor: Anchor) => Promise<MovedAnchor>;

export function memoizeByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const valueByKey = new Map<Key, Value>();
  return (key) => {
    const value = valueByKey.get(key) ?? createValue(key);
    valueByKey.set(key, value);
    return value;
  };
}
