import { act, screen } from '@testing-library/react-native';
import { type ComponentType, Profiler } from 'react';

import { buildProgress } from '../../support/record-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

interface ProfiledProps {
  'aria-label'?: string;
  children?: unknown;
}

const renderedIds = new Set<string>();

/** Reports each render of `Component` under its label or text. */
function mockProfiledComponent(Component: ComponentType<ProfiledProps>) {
  return function ProfiledComponent(props: ProfiledProps) {
    return (
      <Profiler id={props['aria-label'] ?? String(props.children)} onRender={(id) => renderedIds.add(id)}>
        <Component {...props} />
      </Profiler>
    );
  };
}

jest.mock('@/components/ui/Text', () => ({
  Text: mockProfiledComponent(jest.requireActual('@/components/ui/Text').Text),
}));
jest.mock('@/components/ui/Touchable', () => ({
  Touchable: mockProfiledComponent(jest.requireActual('@/components/ui/Touchable').Touchable),
}));

let device: TestDevice;

beforeEach(async () => {
  device = new TestDevice();
  device.server.account = { plan: 'strategist' };
  await renderApp('titles/test-title/listen?startSec=70', device);
  await screen.findByRole('heading', { name: 'Chapter 2' });
});

test('keeps playing when the Player is minimized', async () => {
  await pressControl('Minimize');

  expect(screen.getByRole('button', { name: 'Now playing: Handing Over' })).toHaveTextContent(/Chapter 2· 2 min left/);
  expect(device.audioEngine.isPlaying).toBe(true);
});

test('opens a paused book without playing it', async () => {
  await pressControl('Minimize');
  await pressControl('Pause');

  await pressControl('Now playing: Handing Over');

  expect(screen.getByRole('heading', { name: 'Chapter 2' })).toBeOnTheScreen();
  expect(device.audioEngine.isPlaying).toBe(false);
});

test('unloads the audio and disappears on Close', async () => {
  await pressControl('Minimize');

  await pressControl('Close player');

  expect(screen.queryByRole('button', { name: /^Now playing/ })).toBeNull();
  expect(device.audioEngine.track).toBeNull();
});

describe('after a relaunch', () => {
  async function relaunchApp() {
    await screen.unmount();
    await renderApp('', device);
  }

  beforeEach(async () => {
    await act(() => device.audioEngine.advanceTime(5));
    await pressControl('Minimize');
  });

  test('shows the last title without loading its audio', async () => {
    await relaunchApp();

    expect(screen.getByRole('button', { name: 'Now playing: Handing Over' })).toBeOnTheScreen();
    expect(device.audioEngine.track).toBeNull();
  });

  test('plays from the stored position', async () => {
    await relaunchApp();

    await pressControl('Play');

    expect(device.services.playback.store.getState()).toMatchObject({ status: 'playing', positionSec: 75 });
  });

  test('stays closed after Close', async () => {
    await pressControl('Close player');

    await relaunchApp();

    expect(screen.queryByRole('button', { name: /^Now playing/ })).toBeNull();
  });
});

describe('a second of playback', () => {
  async function profileOneSecond() {
    await act(() => device.audioEngine.advanceTime(1));
    renderedIds.clear();
    await act(() => device.audioEngine.advanceTime(1));
    return [...renderedIds];
  }

  test('re-renders only the three time labels of the Player', async () => {
    expect(await profileOneSecond()).toEqual(['0:12', '2 min left in book', '−0:48']);
  });

  test('re-renders no text or control of Home and the mini player', async () => {
    await pressControl('Minimize');

    expect(await profileOneSecond()).toEqual([]);
  });
});

test('a newly stored position does not re-render the parts of Home that show no position', async () => {
  await pressControl('Minimize');
  await act(() => device.audioEngine.advanceTime(5));
  await pressControl('Pause');
  await screen.findByText('Take the assessment');
  renderedIds.clear();

  await act(() => device.services.records.saveProgress(buildProgress({ position: '80' })));

  expect(renderedIds).not.toContain('Take the assessment');
});
