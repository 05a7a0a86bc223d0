import { millisecondsInDay } from 'date-fns/constants';

import { getAccountEndpoint } from '@/domain/account/account';
import { createCheckoutEndpoint } from '@/domain/billing/billing';
import { createReleaseDevice } from '@/tests/support/release-fixtures';

import { createReleaseServer } from '../support/release-server';

test.each(['title.handing_over', 'plan.visionary.monthly'])(
  'productId "%s", bought with release 1.0, is not sold again',
  async (productId) => {
    const { server, member } = await createReleaseServer();
    const body = { checkoutId: 'checkout-1', store: 'fake-store', productId };

    await expect(server.sendRequest(createCheckoutEndpoint, { body }, member)).rejects.toMatchObject({
      code: 'already_owned',
    });
  },
);

test('a phone of release 1.0 keeps only the purchased title when its plan ended a month ago', async () => {
  const { server, member } = await createReleaseServer();
  server.clock.advanceTime(61 * millisecondsInDay);
  const device = createReleaseDevice('member');
  device.server.account = await server.sendRequest(getAccountEndpoint, {}, member);

  const { services } = await device.launchApp();

  expect([...services.downloads.store.getState().keys()]).toEqual(['handing-over']);
});
