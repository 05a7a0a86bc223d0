import { isDeepStrictEqual } from 'node:util';

import type { Firestore } from 'firebase-admin/firestore';

import type { PublishOutcome } from '@/domain/admin/admin-endpoints';
import { ApiError } from '@/domain/api/api-error';
import { type PathwayRules, pathwayRulesSchema } from '@/domain/pathway/pathway-rules';

import { assertRevision } from '../admin/revision';

const RULES_PATH = 'pathwayRules/current';

export async function findPathwayRules(firestore: Firestore): Promise<PathwayRules | null> {
  const snapshot = await firestore.doc(RULES_PATH).get();
  return snapshot.exists ? pathwayRulesSchema.parse(snapshot.data()) : null;
}

export async function readPathwayRules(firestore: Firestore): Promise<PathwayRules> {
  const rules = await findPathwayRules(firestore);
  if (!rules) throw new ApiError(404, 'rules_not_published', 'no pathway rules have been published');
  return rules;
}

export function savePathwayRules(
  firestore: Firestore,
  rules: PathwayRules,
  expectedRevision?: string,
): Promise<PublishOutcome> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(RULES_PATH));
    const storedRules = pathwayRulesSchema.safeParse(snapshot.data()).data;
    if (isDeepStrictEqual(storedRules, rules)) return 'unchanged';

    assertRevision(storedRules, expectedRevision);
    transaction.set(snapshot.ref, rules);
    return snapshot.exists ? 'updated' : 'created';
  });
}
