import { SIGN_IN_CODE_LIFETIME_MIN } from '@/domain/auth/sign-in';

import type { MailMessage } from '../mail/mailer';

const IGNORE_NOTICE = 'If you didn’t ask for this, you can ignore this email.';
const UNVERIFIED_NOTICE =
  'This address isn’t verified yet. Using the code verifies it, signs out other devices, and removes the account’s ' +
  'password and passkeys, in case someone else set them. You can choose a new password with “Forgot password?”.';

export function buildCodeMail(to: string, code: string, isEmailVerified: boolean): MailMessage {
  const paragraphs = [
    `Your Cairnway sign-in code is ${code}`,
    `It works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes. Type it only into the Cairnway app. We will never ask you for it.`,
    ...(isEmailVerified ? [] : [UNVERIFIED_NOTICE]),
    IGNORE_NOTICE,
  ];
  return { to, subject: 'Your Cairnway sign-in code', text: paragraphs.join('\n\n') };
}

export function buildNoAccountMail(to: string): MailMessage {
  const paragraphs = [
    'Someone asked for a Cairnway sign-in code for this address, but it doesn’t have an account.',
    'If that was you, try the address you signed up with, or choose “Create an account” in the app.',
    IGNORE_NOTICE,
  ];
  return { to, subject: 'Signing in to Cairnway', text: paragraphs.join('\n\n') };
}
