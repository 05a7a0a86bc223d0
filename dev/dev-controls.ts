import type { Services } from '@/services/services';

export interface DevControls {
  /** Null until the app has loaded. */
  getServices(): Services | null;
}

declare global {
  var cairnwayDev: DevControls;
}

/** Makes the fakes switchable from the `cairnwayDev` global in a browser and from the Expo dev menu on a phone. */
export function installDevControls(controls: DevControls): void {
  globalThis.cairnwayDev = controls;
}
