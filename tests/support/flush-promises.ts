import { setImmediate } from 'node:timers/promises';

/** Resolves once every settled promise has run its callbacks. It also works with Jest's fake timers. */
export async function flushPromises() {
  await setImmediate();
}
