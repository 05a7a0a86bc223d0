import { ApiError, NetworkError } from '@/domain/api/api-error';

import { InsufficientStorageError } from '../files/insufficient-storage-error';

const OFFLINE_MESSAGE = 'You’re offline. Check your connection and try again.';
const INSUFFICIENT_STORAGE_MESSAGE = 'This phone is out of storage. Free up some space and try again.';
const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const COMMON_MESSAGE_BY_CODE: Record<string, string> = {
  entitlement_required: 'This isn’t part of your plan.',
  item_unlisted: 'This is no longer in the library.',
  not_found: 'We couldn’t find that. It may have left the library.',
  unauthenticated: 'Please sign in to continue.',
  unknown_value: 'Update Cairnway to see this.',
  update_required: 'Update Cairnway to carry on.',
};

/** Puts an error in the member's words. `messageByCode` adds the codes that are particular to a feature. */
export function getErrorMessage(error: unknown, messageByCode: Record<string, string> = {}): string {
  if (error instanceof NetworkError) return OFFLINE_MESSAGE;
  if (error instanceof InsufficientStorageError) return INSUFFICIENT_STORAGE_MESSAGE;
  if (!(error instanceof ApiError)) return DEFAULT_MESSAGE;
  return messageByCode[error.code] ?? COMMON_MESSAGE_BY_CODE[error.code] ?? DEFAULT_MESSAGE;
}
