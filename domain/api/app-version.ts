import { z } from 'zod';

import appConfig from '../../app.json';

export const APP_VERSION = appConfig.expo.version;
export const APP_VERSION_HEADER = 'X-App-Version';

export const appVersionSchema = z.string().regex(/^\d+\.\d+\.\d+$/, 'must be three numbers, such as 1.2.0');

/** Compares the numbers in turn, so that 1.9.0 is older than 1.10.0. */
export function isOlderVersion(version: string, otherVersion: string): boolean {
  const otherNumbers = otherVersion.split('.').map(Number);
  const differences = version.split('.').map((part, index) => Number(part) - (otherNumbers[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
