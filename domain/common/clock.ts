/** The source of the current time. Services take it as a dependency so that tests control it. */
export interface Clock {
  getNowMs(): number;
}

export const systemClock: Clock = { getNowMs: () => Date.now() };
