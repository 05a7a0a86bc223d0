import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ApiError } from '@/domain/api/api-error';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { type DraftState, type GuideDraft, guideDraftSchema } from '@/domain/guide/guide-draft';

/** A Firestore document holds 1 MiB. */
const MAX_DRAFT_BYTES = 1_000_000;

export interface StoredDraft {
  draft: GuideDraft;
  /** The item's `guideHash` when the draft began or was last published. */
  baseGuideHash: string | null;
  /** A published draft is kept for what a guide does not hold: dismissed suggestions and sections without ideas. */
  isPublished: boolean;
}

/** Everything that the revision of a draft covers. */
export interface GuideRecord {
  stored: StoredDraft | null;
  guideHash: string | null;
}

const documentSchema = z.object({
  draftJson: z.string(),
  baseGuideHash: z.string().nullable(),
  isPublished: z.boolean(),
});

type GuideOwner = Pick<TitleOrCourse, 'id' | 'guideHash'>;

function getDraftDocument(firestore: Firestore, itemId: string): DocumentReference {
  return firestore.collection('guideDrafts').doc(itemId);
}

/** A published draft is ignored once its guide has been replaced. */
function parseRecord(snapshot: DocumentSnapshot, guideHash: string | null): GuideRecord {
  const fields = snapshot.exists ? documentSchema.parse(snapshot.data()) : null;
  if (!fields || (fields.isPublished && fields.baseGuideHash !== guideHash)) return { stored: null, guideHash };
  const { draftJson, ...otherFields } = fields;
  return { stored: { ...otherFields, draft: guideDraftSchema.parse(JSON.parse(draftJson)) }, guideHash };
}

function createDocumentFields({ draft, ...otherFields }: StoredDraft): z.infer<typeof documentSchema> {
  const draftJson = JSON.stringify(draft);
  const byteCount = Buffer.byteLength(draftJson);
  if (byteCount <= MAX_DRAFT_BYTES) return { ...otherFields, draftJson };
  throw new ApiError(413, 'draft_too_large', `draft is ${byteCount} bytes; the limit is ${MAX_DRAFT_BYTES}`);
}

export function getDraftStatus({ stored, guideHash }: GuideRecord): DraftState['status'] {
  if (!stored || stored.isPublished) return guideHash ? 'published' : 'none';
  return stored.baseGuideHash === guideHash ? 'changed' : 'outdated';
}

export async function readGuideRecord(firestore: Firestore, item: GuideOwner): Promise<GuideRecord> {
  return parseRecord(await getDraftDocument(firestore, item.id).get(), item.guideHash);
}

/** Replaces the draft with the result of `update` in one transaction. Null deletes it. */
export function updateDraft(
  firestore: Firestore,
  item: GuideOwner,
  update: (record: GuideRecord) => StoredDraft | null,
): Promise<GuideRecord> {
  const document = getDraftDocument(firestore, item.id);
  return firestore.runTransaction(async (transaction) => {
    const stored = update(parseRecord(await transaction.get(document), item.guideHash));
    if (stored) transaction.set(document, createDocumentFields(stored));
    else transaction.delete(document);
    return { stored, guideHash: item.guideHash };
  });
}
