import { millisecondsInDay } from 'date-fns/constants';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';
import pMap from 'p-map';
import { z } from 'zod';

import { listUnusedKeys } from './unused-keys';
import type { AdminDependencies } from '../admin/admin-context';
import { REQUEST_LIMIT } from '../admin/uploaded-files';
import { createContentRepositories } from '../catalog/content-repositories';
import { deleteExpiredJobs } from '../jobs/job-actions';
import { JobRepository } from '../jobs/job-repository';
import type { ObjectStore } from '../storage/object-store';

/** Outlasts an interrupted publishing run, a version that waits for review, and a device's cached copy of an item. */
const RETENTION_MS = 30 * millisecondsInDay;
/** Maps each unused key to the time of the first run that found it unused. */
const STATE_KEY = 'cleanup/unused-keys.json';

async function readUnusedTimes(objectStore: ObjectStore): Promise<Record<string, number>> {
  const content = await objectStore.readObject(STATE_KEY);
  return content ? z.record(z.string(), z.number()).parse(JSON.parse(new TextDecoder().decode(content))) : {};
}

/** Deletes expired jobs, and each file that every run of the last `RETENTION_MS` has found unused. */
export async function deleteUnusedFiles(dependencies: AdminDependencies): Promise<void> {
  const { clock, firestore, objectStore } = dependencies;
  const context = { ...dependencies, ...createContentRepositories(dependencies, 'editors') };
  await deleteExpiredJobs({ ...context, jobs: new JobRepository(firestore, clock) });

  const { revision } = await context.catalog.loadIndex();
  const [unusedKeys, previousTimeByKey] = await Promise.all([listUnusedKeys(context), readUnusedTimes(objectStore)]);
  // A version that was published during this run may use one of `unusedKeys` again.
  if ((await context.catalog.loadIndex()).revision !== revision) return;

  const nowMs = clock.getNowMs();
  const entries = unusedKeys.map((key) => [key, previousTimeByKey[key] ?? nowMs] as const);
  const isExpired = ([, unusedSinceMs]: readonly [string, number]): boolean => nowMs - unusedSinceMs >= RETENTION_MS;
  await pMap(entries.filter(isExpired), ([key]) => objectStore.deleteObject(key), REQUEST_LIMIT);
  const timeByKey = Object.fromEntries(entries.filter((entry) => !isExpired(entry)));
  await objectStore.writeObject(STATE_KEY, JSON.stringify(timeByKey), 'application/json');
}

export function createCleanupFunction(getDependencies: () => AdminDependencies, secrets: string[]): ScheduleFunction {
  return onSchedule({ schedule: 'every day 03:00', secrets, memory: '2GiB', timeoutSeconds: 1800 }, () =>
    deleteUnusedFiles(getDependencies()),
  );
}
