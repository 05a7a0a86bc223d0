import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/domain/api/api-error';
import { createMediaUrlEndpoint } from '@/domain/media/media';
import type { Progress } from '@/domain/sync/records';

import { buildTitle } from '../../support/catalog-builders';
import { MEMBER_UID } from '../../support/fake-server';
import { flushPromises } from '../../support/flush-promises';
import { startAudiobook } from '../../support/playback';
import { buildBookmark, buildProgress } from '../../support/record-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

const mockOnReaderOpened = jest.fn();
jest.mock('@/app/screens/ReaderScreen', () => ({
  ReaderScreen: ({ route }: { route: { params: unknown } }) => mockOnReaderOpened(route.params),
}));

const PLAYER_PATH = 'titles/test-title/listen';
const SYNC_MAP_KEY = 'content/test-title/audio/sync.json';
const SYNC_MAP = [
  { text: 'Hand over the outcome.', cfiRange: 'epubcfi(/6/2!/4/2,/1:0,/1:22)', startSec: 0, endSec: 8 },
  { text: 'Then step back.', cfiRange: 'epubcfi(/6/2!/4/2,/1:23,/1:38)', startSec: 8, endSec: 60 },
  { text: 'Review it together.', cfiRange: 'epubcfi(/6/6!/4/2,/1:0,/1:19)', startSec: 125, endSec: 180 },
];

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.account = { plan: 'strategist' };
  device.server.items = [buildTitle({ syncMapKey: SYNC_MAP_KEY })];
  device.fileStore.remoteFiles.set(SYNC_MAP_KEY, JSON.stringify(SYNC_MAP));
});

async function openPlayer(query = '') {
  await renderApp(PLAYER_PATH + query, device);
  await screen.findByRole('button', { name: 'Pause' });
  await act(flushPromises);
}

function advanceTime(realSec: number) {
  return act(() => device.audioEngine.advanceTime(realSec));
}

function saveServerProgress(...overrides: Partial<Progress>[]) {
  device.server.getSyncStore().saveRecords(overrides.map((fields) => buildProgress(fields)));
}

function getPlaybackState() {
  return device.services.playback.store.getState();
}

describe('transport', () => {
  test('resumes at the saved position', async () => {
    saveServerProgress({ position: '75', updatedAt: device.server.clock.getNowMs() });

    await openPlayer();

    expect(screen.getByRole('heading', { name: 'Chapter 2' })).toBeOnTheScreen();
    expect(screen.getByText('0:15')).toBeOnTheScreen();
  });

  test.each([
    ['Forward 30 seconds', 50, 80],
    ['Back 15 seconds', 70, 55],
    ['Next chapter', 70, 120],
    ['Previous chapter', 70, 60],
    ['Previous chapter', 62, 0],
  ])('%s goes from %d s to %d s', async (label, startSec, positionSec) => {
    await openPlayer(`?startSec=${startSec}`);

    await pressControl(label);

    expect(getPlaybackState()).toMatchObject({ status: 'playing', positionSec });
  });

  test('does not return to the requested start after signing in again', async () => {
    await openPlayer('?startSec=70');
    await advanceTime(20);

    await act(() => device.switchAccount(null));
    await act(() => device.switchAccount(MEMBER_UID));

    expect(getPlaybackState()).toMatchObject({ positionSec: 90 });
  });

  test('previews a drag of the scrubber without seeking', async () => {
    await openPlayer();

    await fireEvent(screen.getByLabelText('Playback position'), 'slidingStart', 0);
    await fireEvent(screen.getByLabelText('Playback position'), 'valueChange', 42);

    expect(screen.getByText('0:42')).toBeOnTheScreen();
    expect(device.audioEngine.offsetSec).toBe(0);
  });

  test('seeks within the chapter when a drag of the scrubber ends', async () => {
    await openPlayer('?startSec=70');

    await fireEvent(screen.getByLabelText('Playback position'), 'slidingComplete', 42);

    expect(getPlaybackState()).toMatchObject({ positionSec: 102 });
  });

  test.each([
    ['increment', 73],
    ['decrement', 67],
  ])('the screen reader action "%s" on the scrubber seeks to %i s', async (actionName, positionSec) => {
    await openPlayer('?startSec=70');

    await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getPlaybackState()).toMatchObject({ positionSec });
  });

  test('goes to a chapter from the list', async () => {
    await openPlayer();

    await pressControl('Chapters');
    await pressControl('Chapter 3, 1:00');

    expect(getPlaybackState()).toMatchObject({ positionSec: 120 });
  });

  test('sets the speed in steps of 0.25', async () => {
    await openPlayer();

    await pressControl('Speed, 1×');
    await pressControl('3×', 'radio');
    await pressControl('Slower');

    expect(device.audioEngine.rate).toBe(2.75);
  });

  test('shows the stored speed after a relaunch', async () => {
    await startAudiobook({ device, rate: 1.75 });

    await openPlayer();

    expect(screen.getByRole('button', { name: 'Speed, 1.75×' })).toBeOnTheScreen();
  });

  describe('3 s into a 15-minute sleep timer', () => {
    beforeEach(async () => {
      await openPlayer();
      await pressControl('Sleep timer');
      await pressControl(/^15 minutes/, 'radio');
      await advanceTime(3);
    });

    test('shows the remaining time', () => {
      expect(screen.getByLabelText('Sleep timer, 14:57')).toBeOnTheScreen();
    });

    test('extends the timer by 15 minutes', async () => {
      await pressControl('Sleep timer, 14:57');
      await pressControl('Add 15 min');

      expect(screen.getByLabelText('Sleep timer, 29:57')).toBeOnTheScreen();
    });
  });

  test('shows the completion message at the end of the book', async () => {
    await openPlayer('?startSec=179');

    await advanceTime(1);

    expect(screen.getByText('You finished')).toBeOnTheScreen();
  });
});

describe('text', () => {
  test('shows the sentence that is being spoken', async () => {
    await openPlayer();

    await advanceTime(9);

    expect(screen.getByText('Then step back.')).toBeOnTheScreen();
  });

  test('highlights the sentence just heard when the next one has barely begun', async () => {
    await openPlayer();
    await advanceTime(8.5);

    await pressControl('Highlight');

    expect(device.server.getSyncStore().getRecords('highlight')).toMatchObject([
      { text: 'Hand over the outcome.', cfiRange: 'epubcfi(/6/2!/4/2,/1:0,/1:22)', chapterName: 'Chapter 1' },
    ]);
  });

  test.each([
    ['Highlight', 'highlight'],
    ['Add bookmark', 'bookmark'],
  ] as const)('saves one record for a double tap on %s', async (label, kind) => {
    await openPlayer();

    await pressControl(label);
    await pressControl(label);

    expect(device.server.getSyncStore().getRecords(kind)).toHaveLength(1);
  });

  test('bookmarks the position with its chapter and sentence', async () => {
    await openPlayer('?startSec=135');

    await pressControl('Add bookmark');

    expect(device.server.getSyncStore().getRecords('bookmark')).toMatchObject([
      { position: '135', percent: 75, chapterName: 'Chapter 3', excerpt: 'Review it together.' },
    ]);
  });

  test('goes to a bookmark from the list', async () => {
    device.server.getSyncStore().saveRecords([buildBookmark({ position: '90' })]);
    await openPlayer();

    await pressControl('Chapters');
    await pressControl('Bookmarks', 'radio');
    await pressControl(/0:30/);

    expect(getPlaybackState()).toMatchObject({ positionSec: 90 });
  });

  test('pauses and opens the Reader at the position on "Read from here"', async () => {
    await openPlayer('?startSec=135');

    await pressControl('Read from here');

    expect(mockOnReaderOpened).toHaveBeenCalledWith({ titleId: 'test-title', audioSec: 135, contentVersion: 'v1' });
    expect(device.audioEngine.isPlaying).toBe(false);
  });
});

describe('the ebook position', () => {
  const EBOOK_PROGRESS = { itemType: 'ebook', position: 'epubcfi(/6/6!/4/2/1:4)', updatedAt: 2000 } as const;

  test('is offered when it is newer', async () => {
    saveServerProgress({ updatedAt: 1000 }, EBOOK_PROGRESS);
    await openPlayer();
    await advanceTime(6);

    await pressControl('Go there');

    expect(getPlaybackState()).toMatchObject({ positionSec: 125 });
  });

  test('is not offered when it is older', async () => {
    saveServerProgress({ updatedAt: 3000 }, EBOOK_PROGRESS);

    await openPlayer();

    expect(screen.getByText('Then step back.')).toBeOnTheScreen();
    expect(screen.queryByText('Go there')).toBeNull();
  });
});

describe('failures', () => {
  test('a stream that hangs says so, and Retry plays it', async () => {
    await openPlayer();
    await act(() => device.audioEngine.stallTrack());
    device.server.clock.advanceTime(20_000);
    await act(() => device.audioEngine.stallTrack());
    await screen.findByText('The audio isn’t loading');

    await pressControl('Retry');

    expect(device.audioEngine.isPlaying).toBe(true);
  });

  test('opens Plans and unloads the book when the server refuses it', async () => {
    device.server.setHandler(createMediaUrlEndpoint, () => {
      throw new ApiError(403, 'entitlement_required', 'plan "explorer" does not include format "audio"');
    });

    await renderApp(PLAYER_PATH, device);

    expect(await screen.findByText('Visionary')).toBeOnTheScreen();
    expect(getPlaybackState()).toEqual({ status: 'idle' });
  });

  test.each(['failTrack', 'stallTrack'] as const)('says that it is offline after %s', async (methodName) => {
    await openPlayer();
    await act(() => device.updateStatus({ isOnline: false }));

    await act(() => device.audioEngine[methodName]());

    expect(await screen.findByText('Your place is saved.')).toBeOnTheScreen();
  });
});
