import { syncEndpoint } from '@/domain/sync/sync';

import { createRecordRepository } from './firestore-record-repository';
import { selectFirstReleaseChanges } from './first-release';
import { RECORD_LIMITS } from './record-limits';
import { syncRecords } from './sync-records';
import { assertAccountExists } from '../account/delete-account';
import type { ServerDependencies } from '../dependencies';
import { FIRST_APP_VERSION, getAppVersion } from '../http/app-version';
import { createRoute, type Route } from '../http/route';
import { createPathwayMigration } from '../pathway/pathway-migration';

export function createSyncRoutes(dependencies: ServerDependencies): Route[] {
  const { firestore, clock } = dependencies;
  const migratePathways = createPathwayMigration(firestore);
  return [
    createRoute(syncEndpoint, async ({ member, body, headers }) => {
      await migratePathways(member.uid, clock.getNowMs());
      const repository = createRecordRepository(firestore, member.uid, {
        limits: member.emailVerified ? RECORD_LIMITS.verified : RECORD_LIMITS.unverified,
        onFirstWrite: () => assertAccountExists(dependencies, member.uid),
      });
      const response = await syncRecords(repository, body, clock.getNowMs());
      if (getAppVersion(headers) !== FIRST_APP_VERSION) return response;
      return { ...response, changes: selectFirstReleaseChanges(response.changes) };
    }),
  ];
}
