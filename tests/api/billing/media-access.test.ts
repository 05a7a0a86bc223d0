import type { PurchaseStatus } from '@/domain/billing/billing';
import { contentFormatSchema, type Plan } from '@/domain/billing/plans';
import { buildPlanEvent, buildTitleEvent } from '@/tests/support/store-event-builders';

import { createTestStore } from '../support/test-store';

type Row = { plan: Plan; purchase: PurchaseStatus | null };

test.each`
  plan            | purchase      | ebook  | audio  | course | worksheet
  ${'none'}       | ${null}       | ${403} | ${403} | ${403} | ${403}
  ${'none'}       | ${'pending'}  | ${403} | ${403} | ${403} | ${403}
  ${'none'}       | ${'paid'}     | ${200} | ${200} | ${403} | ${403}
  ${'none'}       | ${'failed'}   | ${403} | ${403} | ${403} | ${403}
  ${'none'}       | ${'refunded'} | ${403} | ${403} | ${403} | ${403}
  ${'explorer'}   | ${null}       | ${200} | ${403} | ${403} | ${403}
  ${'explorer'}   | ${'pending'}  | ${200} | ${403} | ${403} | ${403}
  ${'explorer'}   | ${'paid'}     | ${200} | ${200} | ${403} | ${403}
  ${'explorer'}   | ${'failed'}   | ${200} | ${403} | ${403} | ${403}
  ${'explorer'}   | ${'refunded'} | ${200} | ${403} | ${403} | ${403}
  ${'strategist'} | ${null}       | ${200} | ${200} | ${200} | ${403}
  ${'strategist'} | ${'pending'}  | ${200} | ${200} | ${200} | ${403}
  ${'strategist'} | ${'paid'}     | ${200} | ${200} | ${200} | ${403}
  ${'strategist'} | ${'failed'}   | ${200} | ${200} | ${200} | ${403}
  ${'strategist'} | ${'refunded'} | ${200} | ${200} | ${200} | ${403}
  ${'visionary'}  | ${null}       | ${200} | ${200} | ${200} | ${200}
  ${'visionary'}  | ${'pending'}  | ${200} | ${200} | ${200} | ${200}
  ${'visionary'}  | ${'paid'}     | ${200} | ${200} | ${200} | ${200}
  ${'visionary'}  | ${'failed'}   | ${200} | ${200} | ${200} | ${200}
  ${'visionary'}  | ${'refunded'} | ${200} | ${200} | ${200} | ${200}
`(
  'media URL statuses for plan $plan and purchase $purchase',
  async ({ plan, purchase, ...expectedStatusByFormat }: Row) => {
    const store = await createTestStore();
    const buyer = await store.createBuyer();
    const { accountToken } = buyer;
    const { nowMs } = store.clock;
    if (plan !== 'none') {
      await store.sendWebhook(buildPlanEvent(nowMs, { accountToken, productId: `plan.${plan}.annual` }));
    }
    if (purchase) await store.sendWebhook(buildTitleEvent(nowMs, { accountToken, status: purchase }));

    const statusEntries = await Promise.all(
      contentFormatSchema.options.map(async (format) => [format, await store.getMediaStatus(buyer, format)]),
    );

    expect(Object.fromEntries(statusEntries)).toEqual(expectedStatusByFormat);
  },
);
