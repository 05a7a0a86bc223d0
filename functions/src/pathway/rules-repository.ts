import { isDeepStrictEqual } from 'node:util';

import type { Firestore } from 'firebase-admin/firestore';

import type { PublishOutcome } from '@/domain/admin/admin-endpoints';
import { ApiError } from '@/domain/api/api-error';
import { type PathwayRules, pathwayRulesSchema } from '@/domain/pathway/pathway-rules';

const RULES_PATH = 'pathwayRules/current';

export async function readPathwayRules(firestore: Firestore): Promise<PathwayRules> {
  const snapshot = await firestore.doc(RULES_PATH).get();
  if (!snapshot.exists) throw new ApiError(404, 'rules_not_published', 'no pathway rules have been published');
  return pathwayRulesSchema.parse(snapshot.data());
}

export async function savePathwayRules(firestore: Firestore, rules: PathwayRules): Promise<PublishOutcome> {
  const snapshot = await firestore.doc(RULES_PATH).get();
  if (isDeepStrictEqual(pathwayRulesSchema.safeParse(snapshot.data()).data, rules)) return 'unchanged';

  await snapshot.ref.set(rules);
  return snapshot.exists ? 'updated' : 'created';
}
