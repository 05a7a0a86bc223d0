import { syncEndpoint } from '@/domain/sync/sync';

import { createRecordRepository } from './firestore-record-repository';
import { selectFirstReleaseChanges } from './first-release';
import { syncRecords } from './sync-records';
import type { ServerDependencies } from '../dependencies';
import { FIRST_APP_VERSION, getAppVersion } from '../http/app-version';
import { createRoute, type Route } from '../http/route';
import { createPathwayMigration } from '../pathway/pathway-migration';

export function createSyncRoutes({ firestore, clock }: ServerDependencies): Route[] {
  const migratePathways = createPathwayMigration(firestore);
  return [
    createRoute(syncEndpoint, async ({ member, body, headers }) => {
      await migratePathways(member.uid, clock.getNowMs());
      const response = await syncRecords(createRecordRepository(firestore, member.uid), body, clock.getNowMs());
      if (getAppVersion(headers) !== FIRST_APP_VERSION) return response;
      return { ...response, changes: selectFirstReleaseChanges(response.changes) };
    }),
  ];
}
