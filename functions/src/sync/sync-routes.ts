import { syncEndpoint } from '@/domain/sync/sync';

import type { ServerDependencies } from '../dependencies';
import { syncRecords } from './record-repository';
import { validateRecords } from './validate-records';
import { createRoute, type Route } from '../http/route';

export function createSyncRoutes({ firestore, clock }: ServerDependencies): Route[] {
  return [
    createRoute(syncEndpoint, async ({ member, body }) => {
      const serverTime = clock.getNowMs();
      const { results, acceptedRecords } = validateRecords(body.records, serverTime);
      const changePage = await syncRecords(firestore, member.uid, acceptedRecords, body.cursor);
      return { ...changePage, results, serverTime };
    }),
  ];
}
