import { flushPromises } from '@/tests/support/flush-promises';
import { startAudiobook } from '@/tests/support/playback';
import { TestDevice } from '@/tests/support/test-device';

async function pressUndo({ services }: TestDevice) {
  services.toasts.store.getState().toast?.action?.onPress();
  await flushPromises();
}

describe('Undo after a seek to the end', () => {
  test.each([20, 160])('leaves the book unfinished at %i s on the server', async (startSec) => {
    const { device, playback, source, getServerProgress } = await startAudiobook({ startSec });
    playback.seekToPosition(source, 180);
    await flushPromises();

    await pressUndo(device);

    expect(getServerProgress()).toMatchObject({ position: String(startSec), completed: false });
  });

  test('plays on', async () => {
    const { device, playback, source, getState } = await startAudiobook({ startSec: 20 });
    playback.seekToPosition(source, 180);

    await pressUndo(device);

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 20 });
  });

  test('keeps an earlier completion', async () => {
    const { device, engine, playback, source, getLocalProgress } = await startAudiobook({ startSec: 178 });
    await engine.advanceTime(2);
    playback.playSource(source, 20);
    playback.seekToPosition(source, 180);

    await pressUndo(device);

    expect(getLocalProgress()).toMatchObject({ position: '20', completed: true });
  });

  test('leaves a source that is not loaded unfinished', async () => {
    const { device, playback, source, getLocalProgress } = await startAudiobook({ startSec: 20 });
    playback.stopPlayback();
    playback.seekToPosition(source, 180);

    await pressUndo(device);

    expect(getLocalProgress()).toMatchObject({ position: '20', completed: false });
  });
});

describe('a book that is paused here while another device reaches its end', () => {
  async function finishOnOtherDevice() {
    const paused = await startAudiobook({ startSec: 100 });
    paused.playback.pausePlayback();
    await flushPromises();
    paused.device.server.clock.advanceTime(1000);
    const other = await startAudiobook({ device: new TestDevice(paused.device.server) });
    other.playback.seekToPosition(other.source, 180);
    await flushPromises();
    await paused.device.services.sync.syncRecords();
    return { paused, other };
  }

  test('shows as finished', async () => {
    const { paused } = await finishOnOtherDevice();

    expect(paused.getState()).toMatchObject({ status: 'finished', positionSec: 180 });
  });

  test('is paused again after Undo on the other device', async () => {
    const { paused, other } = await finishOnOtherDevice();
    other.device.server.clock.advanceTime(1000);
    await pressUndo(other.device);

    await paused.device.services.sync.syncRecords();

    expect(paused.getState()).toMatchObject({ status: 'paused', positionSec: 100 });
  });
});
