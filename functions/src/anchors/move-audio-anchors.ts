import type { Anchor, MovedAnchor, VersionFiles } from '@/domain/anchors/anchor';
import { ApiError } from '@/domain/api/api-error';
import { calculateTotalDurationSec } from '@/domain/catalog/catalog';
import { clampNumber, findMinimum } from '@/domain/common/math';

import { AudioDiff, findSegmentIndex, type Narration } from './audio-diff';
import { type AnchorMover, memoizeByKey, type MoveContext } from './move-context';

/** The rounding error of a stored percent. */
const MAX_DEVIATION_SEC = 0.01;

/** An anchor's seconds and percent imply the duration of the version in which it was made. */
function calculateDeviationSec({ position, percent }: Anchor, durationSec: number): number {
  return percent === undefined ? 0 : Math.abs(Number(position) - (percent / 100) * durationSec);
}

function describePosition(positionSec: number, { durationSec, chapters }: Narration): MovedAnchor {
  const clampedSec = clampNumber(positionSec || 0, 0, durationSec);
  const { index = 0, name = '' } = chapters[findSegmentIndex(chapters, clampedSec)] ?? {};
  const percent = (clampedSec / durationSec) * 100;
  return { position: String(clampedSec), percent, chapterIndex: index, chapterName: name };
}

export function createAudioAnchorMover({ repository, titleId, filesByVersion, targetFiles }: MoveContext): AnchorMover {
  const recordedVersions = [targetFiles, ...filesByVersion.values()];
  const loadNarration = memoizeByKey((files: VersionFiles) => repository.loadNarration(files));
  const loadDiff = memoizeByKey(async (source: Narration) => new AudioDiff(source, await loadNarration(targetFiles)));

  /** Only its sync map remains of a version that the history lacks. Its last sentence ends near the duration. */
  const loadUnrecordedNarrations = memoizeByKey(async (itemId: string) => {
    const recordedKeys = recordedVersions.map(({ syncMapKey }) => syncMapKey);
    const unrecordedKeys = (await repository.listSyncMapKeys(itemId)).filter((key) => !recordedKeys.includes(key));
    const narrations = await Promise.all(
      unrecordedKeys.map((syncMapKey) => repository.loadNarration({ audioChapters: [], syncMapKey })),
    );
    return narrations.filter(({ sentences }) => sentences.length > 0);
  });

  async function findSource(anchor: Anchor): Promise<Narration | undefined> {
    const files =
      filesByVersion.get(anchor.contentVersion ?? '') ??
      recordedVersions.find(
        ({ audioChapters }) =>
          calculateDeviationSec(anchor, calculateTotalDurationSec(audioChapters)) <= MAX_DEVIATION_SEC,
      );
    if (files) return loadNarration(files);
    // A finished title has 100 percent whatever its position, which implies no duration.
    if (anchor.percent === 100) return undefined;
    const narrations = await loadUnrecordedNarrations(titleId);
    return findMinimum(narrations, ({ durationSec }) => calculateDeviationSec(anchor, durationSec));
  }

  return async (anchor) => {
    const target = await loadNarration(targetFiles);
    if (target.chapters.length === 0) {
      throw new ApiError(400, 'invalid_request', `this version of titleId "${titleId}" has no audio`);
    }
    const source = await findSource(anchor);
    const positionSec = Number(anchor.position);
    const isUnchanged = source === undefined || source === target;
    return describePosition(isUnchanged ? positionSec : (await loadDiff(source)).moveSeconds(positionSec), target);
  };
}
