import { readFileSync } from 'node:fs';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { EngineStatus, TrackRequest } from '@/services/playback/audio-engine';
import { ExpoAudioEngine } from '@/services/playback/expo-audio-engine';
import { NativeAudioPlayer } from '@/tests/support/native-audio-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const METADATA = { title: 'Chapter 1', albumTitle: 'Handing Over', artist: 'Ada Stone' };

let player: NativeAudioPlayer;
let engine: ExpoAudioEngine;
let statuses: EngineStatus[];

beforeEach(() => {
  player = new NativeAudioPlayer();
  (createAudioPlayer as jest.Mock).mockReturnValue(player);
  engine = new ExpoAudioEngine();
  statuses = [];
  engine.subscribeToStatus((status) => statuses.push(status));
});

function loadTrack(overrides: Partial<TrackRequest> = {}) {
  engine.loadTrack({
    uri: 'https://media.test/1.m4a',
    offsetSec: 0,
    shouldPlay: true,
    metadata: METADATA,
    ...overrides,
  });
}

async function playAt30Sec() {
  loadTrack({ offsetSec: 30 });
  await player.setLoadState('ready');
  statuses.length = 0;
}

test('plays in the background and in silent mode, without mixing', () => {
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMixPersistent',
  });
});

describe('loading', () => {
  test('seeks exactly once the file has loaded, and then plays', async () => {
    loadTrack({ offsetSec: 400 });

    await player.setLoadState('ready');

    expect(player.seekTo.mock.calls).toEqual([[400, 0, 0]]);
    expect(statuses).toEqual([{ state: 'playing', offsetSec: 400 }]);
  });

  test('does not play the start of a file that needs a seek', async () => {
    await playAt30Sec();

    loadTrack({ offsetSec: 400 });

    expect(player.isPlayRequested).toBe(false);
  });

  test('goes from one chapter to the next without a pause', async () => {
    await playAt30Sec();
    await player.emitStatus({ didJustFinish: true, playing: false });
    player.pause.mockClear();

    engine.setPlaying(false);
    loadTrack();
    await player.setLoadState('ready');

    expect(player.pause).not.toHaveBeenCalled();
    expect(statuses).toEqual([{ state: 'ended' }, { state: 'playing', offsetSec: 0 }]);
  });

  test('ignores a queued event of the previous file', async () => {
    await playAt30Sec();
    const previousStatus = { ...player.currentStatus, didJustFinish: true };
    loadTrack();

    await player.emitStatus(previousStatus);

    expect(statuses).toEqual([]);
  });

  test('applies a seek and a pause that were made while loading', async () => {
    loadTrack();
    engine.seekToOffset(45);
    engine.setPlaying(false);

    await player.setLoadState('ready');

    expect(statuses).toEqual([{ state: 'paused', offsetSec: 45 }]);
  });

  test('sets the rate and pitch correction again for each file', () => {
    engine.setRate(3);
    player.setPlaybackRate.mockClear();

    loadTrack();

    expect(player.setPlaybackRate).toHaveBeenCalledWith(3, 'high');
  });

  test('reports an error', async () => {
    loadTrack();

    await player.emitStatus({ error: 'Source error' });

    expect(statuses).toEqual([{ state: 'failed', message: 'Source error' }]);
  });
});

describe('status', () => {
  test('is paused when the system pauses', async () => {
    await playAt30Sec();

    player.pause();
    await player.emitStatus();

    expect(statuses).toEqual([{ state: 'paused', offsetSec: 30 }]);
  });

  test('is playing when the lock screen resumes', async () => {
    await playAt30Sec();
    engine.setPlaying(false);

    player.play();
    await player.emitStatus();

    expect(statuses).toEqual([{ state: 'playing', offsetSec: 30 }]);
  });

  test('is buffering when the stream stalls', async () => {
    await playAt30Sec();

    await player.setLoadState('stalled');

    expect(statuses).toEqual([{ state: 'buffering', offsetSec: 30 }]);
  });

  test('stays paused when a queued event still says playing', async () => {
    await playAt30Sec();
    engine.setPlaying(false);

    await player.emitStatus({ playing: true });

    expect(statuses).toEqual([{ state: 'paused', offsetSec: 30 }]);
  });

  test('is paused when Play is refused during a call', async () => {
    await playAt30Sec();
    engine.setPlaying(false);
    player.isFocusRefused = true;

    engine.setPlaying(true);

    expect(statuses).toEqual([{ state: 'paused', offsetSec: 30 }]);
  });

  test('omits the offset before a seek', async () => {
    await playAt30Sec();

    engine.seekToOffset(50);
    await player.emitStatus();

    expect(statuses).toEqual([{ state: 'playing', offsetSec: 50 }]);
  });
});

describe('lock screen', () => {
  test('is activated once, with the skip intervals of the Player', () => {
    loadTrack();
    loadTrack();

    const options = expect.objectContaining({ seekBackwardIntervalSeconds: 15, seekForwardIntervalSeconds: 30 });
    expect(player.setActiveForLockScreen.mock.calls).toEqual([[true, METADATA, options]]);
  });

  test('names the next chapter', () => {
    loadTrack();

    loadTrack({ metadata: { ...METADATA, title: 'Chapter 2' } });

    expect(player.updateLockScreenMetadata).toHaveBeenCalledWith({ ...METADATA, title: 'Chapter 2' });
  });

  test('is cleared with the file', async () => {
    await playAt30Sec();

    engine.unloadTrack();

    expect(player.clearLockScreenControls).toHaveBeenCalled();
    expect(player).toMatchObject({ uri: null, isPlayRequested: false });
  });
});

test.each([
  ['3× on Android', 'android/src/main/java/expo/modules/audio/AudioPlayer.kt', /rate\.coerceIn\(0\.1f, 3\.0f\)/],
  ['3× on iOS', 'ios/AudioModule.swift', /min\(rate, 3\.0\)\)\s+player\.currentRate/],
  ['the rate after a call on iOS', 'ios/AudioPlayer.swift', /resumePlayback\(\) \{\s+play\(at: effectiveRate\)/],
])('the installed expo-audio is patched for %s', (_description, filePath, expectedPattern) => {
  expect(readFileSync(`node_modules/expo-audio/${filePath}`, 'utf8')).toMatch(expectedPattern);
});
