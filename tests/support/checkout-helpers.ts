import { flushPromises } from './flush-promises';
import { TITLE_PRODUCT_ID } from './store-event-builders';

export const TITLE_PRODUCT = {
  store: 'fake-store',
  productId: TITLE_PRODUCT_ID,
  price: { amount: 6.99, currency: 'USD' },
};

/** Advances fake timers a second at a time, so that each poll is answered before the next. */
export async function advanceSeconds(durationSec: number) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
    jest.advanceTimersByTime(1000);
    await flushPromises();
  }
}
