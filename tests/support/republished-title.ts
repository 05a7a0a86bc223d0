import { type Anchor, moveAnchorsEndpoint } from '@/domain/anchors/anchor';
import { ApiError } from '@/domain/api/api-error';
import { getSectionIndex } from '@/domain/reader/cfi';

import { buildTitle } from './catalog-builders';
import type { FakeServer } from './fake-server';

export const FIRST_VERSION = buildTitle();

/** In this version the third chapter has moved to the front, so the others are 1,000 characters or 60 s later. */
export const SECOND_VERSION = buildTitle({
  contentVersion: 'v2',
  audioChapters: [2, 0, 1].map((oldIndex, index) => ({ ...FIRST_VERSION.audioChapters[oldIndex]!, index })),
});

function moveAnchor({ format, position, contentVersion = 'v1', percent = 0 }: Anchor, targetVersion: string) {
  const chapterShift = Number(targetVersion === 'v2') - Number(contentVersion === 'v2');
  const oldIndex = format === 'audio' ? Math.floor(Number(position) / 60) : getSectionIndex(position);
  const chapterIndex = oldIndex + chapterShift;
  return {
    position:
      format === 'audio'
        ? String(Number(position) + 60 * chapterShift)
        : position.replace(/\/6\/\d+/, `/6/${2 * chapterIndex + 2}`),
    percent: percent + (100 / 3) * chapterShift,
    chapterIndex,
    chapterName: `Chapter ${chapterIndex + 1}`,
  };
}

/** Answers moves between the two versions, for anchors in the first two chapters of `FIRST_VERSION`. */
export function serveMoves(server: FakeServer) {
  server.setHandler(moveAnchorsEndpoint, ({ body }) => ({
    anchors: body.anchors.map((anchor) => moveAnchor(anchor, body.contentVersion)),
  }));
}

export function failMoves(server: FakeServer, error = new ApiError(503, 'unavailable', 'the service is unavailable')) {
  server.setHandler(moveAnchorsEndpoint, () => Promise.reject(error));
}
