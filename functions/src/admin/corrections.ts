import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { calculateRevision } from './revision';

/** The fields that an editor changes together, by the name that a notice gives them. */
export type FieldGroups = Record<string, object>;

export interface CorrectionTarget {
  kind: 'item' | 'author';
  id: string;
}

/** Per group, the revision that the files gave and the one that an editor replaced it with. */
const correctionsSchema = z.record(z.string(), z.object({ original: z.string(), corrected: z.string() }));

function getCorrectionsDocument(firestore: Firestore, { kind, id }: CorrectionTarget): DocumentReference {
  return firestore.collection(`${kind}Corrections`).doc(id);
}

/** Returns the `original` revision of each group whose correction is still in `storedGroups`. */
async function readOriginalRevisions(
  firestore: Firestore,
  target: CorrectionTarget,
  storedGroups: FieldGroups,
): Promise<Map<string, string>> {
  const corrections = correctionsSchema.parse((await getCorrectionsDocument(firestore, target).get()).data() ?? {});
  return new Map(
    Object.entries(corrections)
      .filter(([name, { corrected }]) => corrected === calculateRevision(storedGroups[name]))
      .map(([name, { original }]) => [name, original]),
  );
}

function listChangedNames(storedGroups: FieldGroups, groups: FieldGroups): string[] {
  return Object.keys(groups).filter(
    (name) => calculateRevision(groups[name]) !== calculateRevision(storedGroups[name]),
  );
}

/** Records that an editor changed `storedGroups` to `groups` without the files. */
export async function recordCorrections(
  firestore: Firestore,
  target: CorrectionTarget,
  storedGroups: FieldGroups,
  groups: FieldGroups,
): Promise<void> {
  const changedNames = listChangedNames(storedGroups, groups);
  if (changedNames.length === 0) return;

  const originalByName = await readOriginalRevisions(firestore, target, storedGroups);
  const corrections = changedNames.map((name) => {
    const original = originalByName.get(name) ?? calculateRevision(storedGroups[name]);
    return [name, { original, corrected: calculateRevision(groups[name]) }];
  });
  await getCorrectionsDocument(firestore, target).set(Object.fromEntries(corrections), { merge: true });
}

/**
 * A three-way merge. A correction is kept while the files give the value that it replaced, and yields to a value that
 * has changed in the files since. Resolves to the stored fields to keep, and a notice for each of the two cases.
 */
export async function mergeCorrections(
  firestore: Firestore,
  target: CorrectionTarget,
  storedGroups: FieldGroups,
  fileGroups: FieldGroups,
): Promise<{ keptFields: object; notices: string[] }> {
  const originalByName = await readOriginalRevisions(firestore, target, storedGroups);
  const keptFields = {};
  const notices: string[] = [];
  for (const name of listChangedNames(storedGroups, fileGroups).filter((name) => originalByName.has(name))) {
    if (originalByName.get(name) === calculateRevision(fileGroups[name])) {
      Object.assign(keptFields, storedGroups[name]);
      notices.push(`${name}: kept the correction that an editor made on the site`);
    } else {
      notices.push(`${name}: changed in the files, which replaces the correction that an editor made on the site`);
    }
  }
  return { keptFields, notices };
}

export async function deleteCorrections(firestore: Firestore, target: CorrectionTarget): Promise<void> {
  await getCorrectionsDocument(firestore, target).delete();
}
