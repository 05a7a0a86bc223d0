import { calculateSum } from '@/domain/common/math';
import { startCountingReadingTime } from '@/services/progress/reading-time';
import { TestDevice } from '@/tests/support/test-device';

/** Spends each of `pageDurationsSec` on one page, and resolves to the learning time that was recorded. */
async function readPages(pageDurationsSec: number[]) {
  const device = await new TestDevice().launchApp();
  const timer = startCountingReadingTime(device.services, 'test-title');
  for (const durationSec of pageDurationsSec) {
    device.server.clock.advanceTime(durationSec * 1000);
    timer.recordActivity();
  }
  timer.stopCounting();
  return calculateSum([...device.services.records.store.getState().session.values()].map(({ seconds }) => seconds));
}

test('counts all the time while the member keeps turning pages', async () => {
  expect(await readPages([120, 170, 40])).toBe(330);
});

test('stops counting after 3 idle minutes', async () => {
  expect(await readPages([600])).toBe(180);
});

test('counts again from the next page turn', async () => {
  expect(await readPages([600, 60])).toBe(240);
});
