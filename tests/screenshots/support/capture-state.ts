import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};
type DeviceName = keyof typeof DEVICES;

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? '';
const SCREENSHOT_DEVICES = process.env.SCREENSHOT_DEVICES ?? 'small,tablet,phone';
const LAYOUT_POLL_INTERVAL_MS = 150;

/** Offsets exclude transforms, so a rotating spinner does not change the result. */
function serializeLayout(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('body *')]
      .map(({ offsetLeft, offsetTop, offsetWidth, offsetHeight }) => [offsetLeft, offsetTop, offsetWidth, offsetHeight])
      .join(),
  );
}

/** Layout events and list measurement continue for several frames after a resize. */
async function waitForStableLayout(page: Page) {
  const layouts: string[] = [];
  const isLayoutUnchanged = async () => {
    layouts.unshift(await serializeLayout(page));
    return layouts[0] === layouts[1];
  };
  await expect.poll(isLayoutUnchanged, { intervals: [LAYOUT_POLL_INTERVAL_MS] }).toBe(true);
}

async function emulateDevice(page: Page, deviceName: DeviceName) {
  const { viewport, insets } = DEVICES[deviceName];
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

async function findSeriousViolations(page: Page) {
  // A book's own markup, in the Reader's frame, is the publisher's. Phones scroll by touch, not by keyboard focus.
  const axe = new AxeBuilder({ page }).setLegacyMode().exclude('iframe').disableRules('scrollable-region-focusable');
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`));
}

/** Saves `desktop/<stateName>-<theme>.png` of the editors' site for each theme, and checks the state with axe-core. */
export async function captureSiteState(page: Page, stateName: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, 'desktop', `${stateName}-${colorScheme}.png`) });
    expect.soft(await findSeriousViolations(page), `${stateName}-${colorScheme}`).toEqual([]);
  }
}

/** Saves `<device>/<stateName>-<theme>.png` for each device size and theme, and checks the state with axe-core. */
export async function captureState(page: Page, stateName: string) {
  for (const deviceName of SCREENSHOT_DEVICES.split(',') as DeviceName[]) {
    await emulateDevice(page, deviceName);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, deviceName, `${stateName}-${colorScheme}.png`) });
      if (deviceName === 'phone') {
        expect.soft(await findSeriousViolations(page), `${stateName}-${colorScheme}`).toEqual([]);
      }
    }
  }
  await emulateDevice(page, 'phone');
  await waitForStableLayout(page);
}
