import { FirebaseError } from 'firebase/app';

import { REVISION_CONFLICT_CODE } from '@/domain/admin/revision';
import { ApiError, NetworkError } from '@/domain/api/api-error';

const OFFLINE_MESSAGE = 'Cairnway can’t be reached. Check your connection and try again.';
const CREDENTIALS_MESSAGE = 'That email and password don’t match. Try again, or reset your password.';
const CONFLICT_MESSAGE = 'Another editor changed this just now. Nothing of yours is lost: check it and try again.';
const DEFAULT_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

/** By the `code` of an `ApiError` or of a Firebase Auth error. */
const MESSAGE_BY_CODE: Record<string, string> = {
  'auth/invalid-credential': CREDENTIALS_MESSAGE,
  'auth/invalid-email': CREDENTIALS_MESSAGE,
  'auth/network-request-failed': OFFLINE_MESSAGE,
  'auth/too-many-requests': 'There have been too many attempts. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been disabled. Ask your Cairnway administrator.',
  'auth/user-not-found': CREDENTIALS_MESSAGE,
  'auth/wrong-password': CREDENTIALS_MESSAGE,
  already_released: 'This has been listed, so members may have it. It can be unlisted, but not deleted.',
  author_exists: 'Another author already has this name. Find them in the list, or use a different name.',
  body_too_large: 'This is too large to save. Shorten it and try again.',
  doubtful_version: 'These files need another look. If they are right, unlist the item and accept them again.',
  draft_too_large: 'This guide is too long to save. Remove some ideas.',
  duplicate_item: 'The catalog already has this title.',
  file_missing: 'A file didn’t finish uploading. Choose it again.',
  file_too_large: 'That file is too large. Choose a smaller one.',
  invalid_file: 'That file can’t be read. Choose another one.',
  invalid_request: 'Something here can’t be saved as it is. Check each field and try again.',
  invalid_storefront: 'The catalog changed while you were working. Nothing was saved, and your changes are still here.',
  item_changed: CONFLICT_MESSAGE,
  item_in_use: 'A shelf, a situation page or a pathway rule uses this draft. Take it off there first.',
  not_found: 'This is no longer in the catalog.',
  [REVISION_CONFLICT_CODE]: CONFLICT_MESSAGE,
  too_many_situations: 'That chapter has as many situations as it can hold. Remove one in its study guide first.',
  unknown_topic: 'One of these topics is no longer on the topic list. Remove it and try again.',
};

/** The only error whose `message` is in an editor's words, and is shown as it is. */
export class EditorError extends Error {}

/** Words an error for an editor. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof EditorError) return error.message;
  if (error instanceof NetworkError) return OFFLINE_MESSAGE;
  if (error instanceof DOMException && error.name === 'QuotaExceededError') {
    return 'This browser has no room to keep unsaved changes. Save before you leave the page.';
  }
  const hasCode = error instanceof ApiError || error instanceof FirebaseError;
  return (hasCode ? MESSAGE_BY_CODE[error.code] : undefined) ?? DEFAULT_MESSAGE;
}
