import { act, screen } from '@testing-library/react-native';

import type { Account } from '@/domain/account/account';
import { submitReceiptEndpoint } from '@/domain/billing/billing';
import type { ReaderEvent } from '@/domain/reader/reader-protocol';

import { MEMBER_UID } from '../../support/fake-server';
import { flushPromises } from '../../support/flush-promises';
import { pressControl, renderApp } from '../../support/render-app';
import type { TestDevice } from '../../support/test-device';

export const READER_SAMPLE_PATH = 'titles/test-title/read?isSample=true';
export const PURCHASE_LABEL = /^Get \w+ for/;

export async function signIn(device: TestDevice) {
  await act(() => device.switchAccount(MEMBER_UID));
  await act(flushPromises);
}

/** Starts on Plans and orders the preselected offer, which grants `plan`. A guest signs in on the way. */
export async function buyPlan(device: TestDevice, plan: Account['plan']) {
  device.server.setHandler(submitReceiptEndpoint, () => {
    device.server.account = { plan };
    return { status: 'paid' as const };
  });
  await pressControl(PURCHASE_LABEL);
  if (device.services.uid === null) await signIn(device);
}

export async function openReaderSample(device: TestDevice) {
  await renderApp(READER_SAMPLE_PATH, device);
  await screen.findByRole('button', { name: 'Contents' });
}

export async function postPageEvent(device: TestDevice, event: ReaderEvent) {
  await act(async () => device.readerPage.postEvent(event));
  await act(flushPromises);
}

export async function turnToOffset(device: TestDevice, offset: number) {
  await act(async () => device.readerPage.showOffset(offset, 'turn'));
  await act(flushPromises);
}

export async function turnPastLastPage(device: TestDevice) {
  await turnToOffset(device, 900);
  await postPageEvent(device, { type: 'endReached' });
}
