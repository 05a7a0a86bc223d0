import { millisecondsInMinute } from 'date-fns/constants';

import { ApiError, NetworkError } from '@/domain/api/api-error';
import { createMediaUrlEndpoint } from '@/domain/media/media';
import { flushPromises } from '@/tests/support/flush-promises';
import { startAudiobook } from '@/tests/support/playback';

function startAt400Sec() {
  return startAudiobook({ chapterDurationSec: 3000, startSec: 400 });
}

describe('a call or unplugged headphones', () => {
  test('shows paused and sends the position', async () => {
    const { engine, getState, getServerProgress } = await startAudiobook();
    await engine.advanceTime(13);

    engine.setPlaying(false);
    await flushPromises();

    expect(getState()).toMatchObject({ status: 'paused', positionSec: 13 });
    expect(getServerProgress()?.position).toBe('13');
  });

  test('shows playing when the system resumes', async () => {
    const { engine, getState } = await startAudiobook();
    engine.setPlaying(false);
    await engine.advanceTime(20);

    engine.setPlaying(true);
    await engine.advanceTime(2);

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 2 });
  });
});

describe('an expired URL', () => {
  test('is renewed once on Play after a 2 h pause', async () => {
    const { device, engine, playback, source, getState } = await startAt400Sec();
    playback.pausePlayback();
    await flushPromises();
    device.server.clock.advanceTime(120 * millisecondsInMinute);

    playback.playSource(source);
    await flushPromises();

    expect(device.server.getRequests(createMediaUrlEndpoint)).toHaveLength(2);
    expect(engine.track?.uri).toContain(`expiresAt=${Date.parse('2027-03-01T14:15:00Z')}`);
    expect(getState()).toMatchObject({ status: 'playing', positionSec: 393 });
    expect(device.services.uid).toBe('member-1');
  });

  test('is not requested again after a short pause', async () => {
    const { device, engine, playback, source } = await startAt400Sec();
    playback.pausePlayback();
    await engine.advanceTime(60);

    playback.playSource(source);
    await flushPromises();

    expect(device.server.getRequests(createMediaUrlEndpoint)).toHaveLength(1);
  });

  test.each(['failTrack', 'stallTrack'] as const)('is renewed after %s', async (methodName) => {
    const { device, engine, getState } = await startAt400Sec();
    device.server.clock.advanceTime(20 * millisecondsInMinute);

    await engine[methodName]();
    await engine.advanceTime(1);

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 401 });
  });
});

describe('a lapsed plan', () => {
  async function refuseRenewal() {
    const audiobook = await startAt400Sec();
    audiobook.device.server.setHandler(createMediaUrlEndpoint, () => {
      throw new ApiError(403, 'entitlement_required', 'plan "none" does not include format "audio"');
    });
    await audiobook.engine.failTrack();
    return audiobook;
  }

  test('fails with the 403', async () => {
    const { getState } = await refuseRenewal();

    expect(getState()).toMatchObject({ status: 'failed', error: { code: 'entitlement_required' } });
  });

  test('is paused at its position after an upgrade', async () => {
    const { device, getState } = await refuseRenewal();
    device.server.account = { plan: 'strategist' };
    device.server.setHandler(createMediaUrlEndpoint, () => ({
      url: 'https://media.test/1.m4a',
      expiresAt: Date.parse('2027-03-02'),
    }));

    device.services.account.refreshInBackground();
    await flushPromises();

    expect(getState()).toMatchObject({ status: 'paused', positionSec: 400 });
  });
});

describe('a lost connection', () => {
  async function loseConnection() {
    const audiobook = await startAt400Sec();
    await audiobook.device.updateStatus({ isOnline: false });
    await audiobook.engine.advanceTime(23);
    await audiobook.engine.failTrack();
    return audiobook;
  }

  test('fails as offline and saves the position', async () => {
    const { getState, getLocalProgress } = await loseConnection();

    expect(getState()).toMatchObject({ status: 'failed', positionSec: 423, error: expect.any(NetworkError) });
    expect(getLocalProgress()?.position).toBe('423');
  });

  test('resumes, 2 s earlier, when the connection returns after 4 minutes', async () => {
    const { device, getState } = await loseConnection();
    device.server.clock.advanceTime(4 * millisecondsInMinute);

    await device.updateStatus({ isOnline: true });

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 421 });
  });

  test('stays paused when the connection returns later', async () => {
    const { device, engine, getState } = await loseConnection();
    device.server.clock.advanceTime(6 * millisecondsInMinute);

    await device.updateStatus({ isOnline: true });

    expect(getState()).toMatchObject({ status: 'paused', positionSec: 423 });
    expect(engine.isPlaying).toBe(false);
  });

  test('retries when Play is pressed on the lock screen', async () => {
    const { device, engine, getState } = await startAt400Sec();
    await engine.failTrack();
    await engine.failTrack();

    engine.setPlaying(true);
    await flushPromises();

    expect(device.server.getRequests(createMediaUrlEndpoint)).toHaveLength(3);
    expect(getState()).toMatchObject({ status: 'playing', positionSec: 400 });
  });

  test('reloads a stalled stream when the connection returns', async () => {
    const { device, engine, getState } = await startAt400Sec();
    await device.updateStatus({ isOnline: false });
    await engine.stallTrack();

    await device.updateStatus({ isOnline: true });

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 400 });
  });

  test('times out an unanswered request on a status event', async () => {
    const { device, engine } = await startAt400Sec();
    device.server.setHandler(createMediaUrlEndpoint, () => new Promise(() => {}));
    const onError = jest.fn();
    device.services.api.sendRequest(createMediaUrlEndpoint, { body: { fileKey: 'any' } }).catch(onError);

    await engine.advanceTime(10);

    expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
  });
});

test('stops retrying a file that fails twice at one position', async () => {
  const { engine, getState } = await startAt400Sec();

  await engine.failTrack('Decoder failed');
  await engine.failTrack('Decoder failed');

  expect(getState()).toMatchObject({
    status: 'failed',
    error: { message: 'audioKey "content/test-title/audio/chapter0.m4a" failed to play: Decoder failed' },
  });
});
