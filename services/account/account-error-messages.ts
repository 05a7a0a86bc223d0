import { hasErrorCode } from '@/domain/api/api-error';
import { MAX_PASSKEY_COUNT } from '@/domain/auth/passkeys';

import { getErrorMessage } from '../api/error-messages';
import { PasskeyError, type PasskeyFailureReason } from '../auth/passkey-client';

const MESSAGE_BY_CODE: Record<string, string> = {
  account_disabled: 'This account has been suspended.',
  account_mismatch: 'That passkey belongs to a different account.',
  avatar_too_large: 'Choose a photo smaller than 5 MB.',
  code_expired: 'That code no longer works. Ask for a new one.',
  email_in_use: 'That email already has an account.',
  invalid_avatar: 'We couldn’t read that photo. Try another one.',
  invalid_code: 'That code isn’t right. Check the latest email.',
  invalid_credentials: 'That email and password don’t match.',
  invalid_email: 'That email address doesn’t look right.',
  invalid_passkey: 'We couldn’t confirm that passkey. Please try again.',
  passkey_limit_reached: `You can keep up to ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`,
  rate_limited: 'Too many tries for now. Please try again later.',
  session_expired: 'Please sign in again to continue.',
  unknown_passkey: 'That passkey is no longer linked to an account. Sign in another way.',
  weak_password: 'Choose a password that’s harder to guess.',
};

const MESSAGE_BY_PASSKEY_REASON: Record<PasskeyFailureReason, string | undefined> = {
  alreadyRegistered: 'This device already has a passkey for your account.',
  cancelled: undefined,
  noCredential: 'There’s no Cairnway passkey on this device. Sign in another way, then add one in Profile.',
  unsupported: 'Passkeys need face or fingerprint unlock. Check your device’s settings.',
};

/** Returns undefined when there is nothing to report: no error, a cancelled prompt, or a request to sign in again. */
export function getAccountErrorMessage(error: unknown): string | undefined {
  if (!error || hasErrorCode(error, 'recent_sign_in_required')) return undefined;
  if (error instanceof PasskeyError) return MESSAGE_BY_PASSKEY_REASON[error.reason];
  return getErrorMessage(error, MESSAGE_BY_CODE);
}
