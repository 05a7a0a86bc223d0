import type { Account } from '@/domain/account/account';
import { PLAN_NAMES } from '@/domain/billing/plans';

import type { MailMessage } from '../mail/mailer';

/** The account's details come first, so that the member's text cannot spoof them. */
export function buildContactMail(supportEmail: string, account: Account, message: string): MailMessage {
  return {
    to: supportEmail,
    replyTo: account.email,
    subject: `Cairnway message from ${account.email}`,
    text: [
      `Email: ${account.email} (${account.emailVerified ? 'verified' : 'not verified'})`,
      `Phone: ${account.phoneNumber ?? 'not given'}`,
      `Plan: ${PLAN_NAMES[account.plan]}`,
      `Account: ${account.id}`,
      '',
      `${account.displayName || 'The member'} wrote:`,
      message,
    ].join('\n'),
  };
}
