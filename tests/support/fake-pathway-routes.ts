import { mergePathways, type Pathway } from '@/domain/pathway/pathway';
import {
  listPathwaysEndpoint,
  scoreAssessmentEndpoint,
  syncPathwaysEndpoint,
} from '@/domain/pathway/pathway-endpoints';

import { buildCourse, buildTitle } from './catalog-builders';
import { type FakeServer, MEMBER_UID } from './fake-server';
import { buildPathway } from './pathway-builders';

/** Makes `server` answer the pathway endpoints, and returns what it stores. Every assessment scores "Season of Trust". */
export function addPathwayRoutes(server: FakeServer, memberPathways: Pathway[] = []) {
  const pathwaysByUid: Record<string, Pathway[]> = { [MEMBER_UID]: memberPathways };
  server.items = [buildTitle(), buildCourse()];
  server.setHandler(scoreAssessmentEndpoint, () => buildPathway({ seasonName: 'Season of Trust' }));
  server.setHandler(listPathwaysEndpoint, ({ uid }) => ({ pathways: pathwaysByUid[uid] ?? [] }));
  server.setHandler(syncPathwaysEndpoint, ({ uid, body }) => {
    pathwaysByUid[uid] = mergePathways([...(pathwaysByUid[uid] ?? []), ...body.pathways]);
    return { currentPathway: pathwaysByUid[uid][0] ?? null };
  });
  return pathwaysByUid;
}
