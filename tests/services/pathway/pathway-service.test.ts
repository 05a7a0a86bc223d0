import { addPathwayRoutes } from '../../support/fake-pathway-routes';
import { FakeServer, MEMBER_UID } from '../../support/fake-server';
import { buildPathway } from '../../support/pathway-builders';
import { TestDevice } from '../../support/test-device';

describe("a guest's pathway", () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await new TestDevice(new FakeServer(), null).launchApp();
    device.services.pathways.adoptPathway(buildPathway({ seasonName: 'Guest season' }));
  });

  test('survives a restart', async () => {
    await device.launchApp();

    expect(device.services.pathways.store.getState().currentPathway?.seasonName).toBe('Guest season');
  });

  test('is adopted by an account that has none', async () => {
    const pathwaysByUid = addPathwayRoutes(device.server);

    await device.switchAccount(MEMBER_UID);

    expect(pathwaysByUid[MEMBER_UID]).toMatchObject([{ seasonName: 'Guest season' }]);
  });

  test('is only offered to an account that has one', async () => {
    addPathwayRoutes(device.server, [buildPathway()]);

    await device.switchAccount(MEMBER_UID);

    expect(device.services.pathways.store.getState()).toMatchObject({
      currentPathway: { seasonName: 'Season of Focus' },
      guestPathway: { seasonName: 'Guest season' },
    });
  });

  test('does not pass to a second account', async () => {
    addPathwayRoutes(device.server);
    await device.switchAccount(MEMBER_UID);

    await device.switchAccount('member-2');

    expect(device.services.pathways.store.getState().currentPathway).toBeNull();
  });
});

test('a skip made offline syncs when the connection returns', async () => {
  const device = new TestDevice();
  const pathwaysByUid = addPathwayRoutes(device.server, [buildPathway()]);
  await device.launchApp();
  await device.updateStatus({ isOnline: false });
  device.services.pathways.setItemSkipped('test-title', true);

  await device.updateStatus({ isOnline: true });

  expect(pathwaysByUid[MEMBER_UID]).toMatchObject([{ skippedItemIds: ['test-title'] }]);
});
