import type { Pathway } from '@/domain/pathway/pathway';
import { scoreAssessmentEndpoint } from '@/domain/pathway/pathway-endpoints';

import { buildCourse, buildTitle } from './catalog-builders';
import type { FakeServer } from './fake-server';
import { buildPathway } from './pathway-builders';

/** Gives `server` the items of `buildPathway` and the member's pathways. Every assessment scores "Season of Trust". */
export function addPathwayRoutes(server: FakeServer, memberPathways: Pathway[] = []) {
  server.items = [buildTitle(), buildCourse()];
  server.setHandler(scoreAssessmentEndpoint, () => buildPathway({ seasonName: 'Season of Trust' }));
  server.getSyncStore().saveRecords(memberPathways);
}
