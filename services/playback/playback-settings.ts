import { z } from 'zod';

export const RATE_RANGE = { minimum: 0.5, maximum: 3, step: 0.25 } as const;
export const DEFAULT_RATE = 1;
export const rateSchema = z.number().min(RATE_RANGE.minimum).max(RATE_RANGE.maximum);

export const SKIP_SEC = { back: 15, forward: 30 } as const;

/** A seek over at least this distance can be undone, and a newer position this far away is offered. */
const LONG_JUMP_SEC = 60;

export const SLEEP_TIMER_MINUTES = [15, 30, 45, 60] as const;
export const SLEEP_TIMER_EXTENSION_MINUTES = 15;

export function isLongJump(fromSec: number, toSec: number): boolean {
  return Math.abs(toSec - fromSec) >= LONG_JUMP_SEC;
}

export function formatRate(rate: number): string {
  return `${rate}×`;
}
