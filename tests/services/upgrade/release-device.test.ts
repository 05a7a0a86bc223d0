import { createReleaseDevice } from '@/tests/support/release-fixtures';

let warnSpy: jest.SpyInstance;

beforeEach(() => {
  warnSpy = jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

async function launchOffline(owner: 'member' | 'guest') {
  const device = createReleaseDevice(owner);
  await device.updateStatus({ isOnline: false });
  return device.launchApp();
}

test.each(['member', 'guest'] as const)('no value that a %s stored is ignored as corrupt', async (owner) => {
  await launchOffline(owner);

  expect(warnSpy).not.toHaveBeenCalled();
});

describe("a member's phone, upgraded while offline", () => {
  test('shows every record', async () => {
    const records = (await launchOffline('member')).services.records.store.getState();

    expect({
      progress: [...records.progress.values()].map(({ id, percent, completed }) => [id, percent, completed]),
      sessionSeconds: [...records.session.values()].map(({ seconds }) => seconds),
      notes: [...records.highlight.values()].map(({ note }) => note),
      bookmarkPercents: [...records.bookmark.values()].map(({ percent }) => percent),
      savedIds: [...records.savedTitle.keys()],
      followedIds: [...records.follow.keys()],
    }).toEqual({
      progress: [
        ['audio:handing-over', 60, false],
        ['ebook:handing-over', 25, false],
        ['lesson:coaching_ask-first', 100, true],
      ],
      sessionSeconds: [420],
      notes: ['Try this with Priya.', 'Written on the train.'],
      bookmarkPercents: [55, 77],
      savedIds: ['coaching', 'handing-over'],
      followedIds: ['ada-stone'],
    });
  });

  test('keeps its account', async () => {
    const { account } = (await launchOffline('member')).services;

    expect(account.store.getState().account).toMatchObject({ plan: 'visionary', purchasedTitleIds: ['handing-over'] });
  });

  test('keeps both downloads and their eight files', async () => {
    const { services, fileStore } = await launchOffline('member');

    const states = [...services.downloads.store.getState().values()].map(({ state }) => state);
    expect([states, fileStore.files.size]).toEqual([['done', 'done'], 8]);
  });

  test('keeps its cached titles', async () => {
    const { itemCache } = (await launchOffline('member')).services;

    expect([...itemCache.detailStore.getState().keys()]).toEqual(['coaching', 'handing-over']);
  });

  test('keeps its pending receipt', async () => {
    const { settlement } = (await launchOffline('member')).services;

    expect(settlement.receiptStore.getState().receipts).toMatchObject([{ productId: 'plan.visionary.yearly' }]);
  });

  test('keeps its settings', async () => {
    const { appearance, downloads, playback, readerSettings, reminders } = (await launchOffline('member')).services;

    expect({
      ...appearance.store.getState(),
      ...downloads.settingsStore.getState(),
      ...readerSettings.store.getState(),
      ...reminders.settingsStore.getState(),
      rate: playback.rateStore.getState().get('handing-over'),
    }).toMatchObject({
      themePreference: 'dark',
      isWifiOnly: false,
      fontSizePt: 20,
      mode: 'scroll',
      isEnabled: true,
      minuteOfDay: 480,
      rate: 1.5,
    });
  });

  test('offers the last audiobook at its position', async () => {
    const { playback } = (await launchOffline('member')).services;

    expect(playback.store.getState()).toMatchObject({ source: { itemId: 'handing-over' }, positionSec: 12 });
  });
});
