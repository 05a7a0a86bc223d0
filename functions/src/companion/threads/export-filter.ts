import type { DocumentData } from 'firebase-admin/firestore';

import { replySchema } from '@/domain/companion/companion';

import { type Access, removeInaccessibleContent } from './conversation';

const MESSAGE_PATH_PATTERN = /\/companionThreads\/[^/]+\/messages\//;

/** Returns `fields` of the document at `path`, without the paid text of a stored reply that the member may not see. */
export function filterExportedDocument(access: Access, path: string, fields: DocumentData): DocumentData {
  if (!MESSAGE_PATH_PATTERN.test(path) || fields.role !== 'assistant') return fields;
  const otherFields = Object.entries(fields).filter(([name]) => !(name in replySchema.shape));
  return { ...Object.fromEntries(otherFields), ...removeInaccessibleContent(access, replySchema.parse(fields)) };
}
