import type { Anchor, MovedAnchor, VersionFiles } from '@/domain/anchors/anchor';
import { ApiError } from '@/domain/api/api-error';
import type { Title } from '@/domain/catalog/catalog';

import { createAudioAnchorMover } from './move-audio-anchors';
import { createEbookAnchorMover } from './move-ebook-anchors';
import type { VersionRepository } from './version-repository';

/** The version to move to. `files` is used only when the history lacks `contentVersion`. */
interface TargetVersion {
  contentVersion: string;
  files?: VersionFiles;
}

/** Moves each anchor from its own content version of `title` to the same sentence, or the nearest, in `target`. */
export async function moveAnchors(
  repository: VersionRepository,
  title: Title,
  anchors: readonly Anchor[],
  { contentVersion, files }: TargetVersion = title,
): Promise<MovedAnchor[]> {
  const filesByVersion = await repository.loadVersions(title);
  const targetFiles = filesByVersion.get(contentVersion) ?? files;
  if (!targetFiles) {
    throw new ApiError(404, 'not_found', `titleId "${title.id}" has no contentVersion "${contentVersion}"`);
  }

  const context = { repository, titleId: title.id, filesByVersion, targetFiles };
  const moverByFormat = { ebook: createEbookAnchorMover(context), audio: createAudioAnchorMover(context) };
  const movedAnchors: MovedAnchor[] = [];
  for (const anchor of anchors) {
    const movedAnchor = await moverByFormat[anchor.format](anchor);
    movedAnchors.push(anchor.percent === 100 ? { ...movedAnchor, percent: 100 } : movedAnchor);
  }
  return movedAnchors;
}
