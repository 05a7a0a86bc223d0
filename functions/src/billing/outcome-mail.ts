import type { TransactionStatus } from '@/domain/billing';
import { PLAN_NAMES } from '@/domain/plans';
import { findPlanProduct, formatPrice, getProductTitleId } from '@/domain/products';

import type { BillingContext } from './billing-context';
import type { TransactionRecord } from './transaction-records';
import { getCurrentStatus } from './transaction-state';

interface MailWording {
  subjectPrefix: string;
  explanation: string;
}

const WORDING_BY_STATUS: Partial<Record<TransactionStatus, MailWording>> = {
  paid: { subjectPrefix: 'Purchase confirmed', explanation: 'Your payment went through. Open Cairnway to start.' },
  failed: {
    subjectPrefix: 'Payment not completed',
    explanation: 'The store couldn’t take your payment, so you haven’t been charged. You can try again in Cairnway.',
  },
  refunded: {
    subjectPrefix: 'Purchase refunded',
    explanation: 'The store has refunded this purchase. Your notes, bookmarks and progress are still in your library.',
  },
};

async function getProductName({ catalog }: BillingContext, productId: string): Promise<string> {
  const planProduct = findPlanProduct(productId);
  if (planProduct) return `${PLAN_NAMES[planProduct.plan]} plan`;
  const titleId = getProductTitleId(productId);
  const title = titleId === null ? null : await catalog.findItem('title', titleId);
  return title?.name ?? productId;
}

async function sendMail(context: BillingContext, record: TransactionRecord, wording: MailWording): Promise<void> {
  const { email } = await context.auth.getUser(record.userId);
  const productName = await getProductName(context, record.productId);
  const orderLine = record.price ? `${productName}, ${formatPrice(record.price)}` : productName;
  if (!email) return;
  await context.mailer.sendMail({
    to: email,
    subject: `${wording.subjectPrefix}: ${productName}`,
    text: `${wording.explanation}\n\n${orderLine}\n`,
  });
}

/** Emails the member once per outcome. A failure to send is thrown, so the store repeats its webhook. */
export async function sendOutcomeMail(context: BillingContext, record: TransactionRecord): Promise<void> {
  const { clock, transactions } = context;
  const status = getCurrentStatus(record, clock.getNowMs());
  const outcome = `${status} ${record.productId}`;
  const wording = WORDING_BY_STATUS[status];
  const isNewOutcome = outcome !== record.notifiedOutcome && (await transactions.swapNotifiedOutcome(record, outcome));
  if (!isNewOutcome || !wording) return;

  try {
    await sendMail(context, record, wording);
  } catch (error) {
    await transactions.swapNotifiedOutcome({ ...record, notifiedOutcome: outcome }, record.notifiedOutcome);
    throw error;
  }
}
