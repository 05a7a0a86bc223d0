import type { Anchor } from '@/domain/anchors/anchor';
import type { Title } from '@/domain/catalog/catalog';
import { listSections } from '@/domain/catalog/sections';
import type { Citation, Conversation } from '@/domain/companion/companion';
import { findMarkerAtCfi } from '@/domain/reader/sync-map';

import { moveAnchors } from './move-anchors';
import type { ContentRepositories } from '../catalog/content-repositories';
import { formatChapterName } from '../companion/replies/chapters';
import { logError } from '../log-error';

type Repositories = Pick<ContentRepositories, 'catalog' | 'versions'>;

function getCitationAnchor({ contentVersion, cfiRange, startSec, snippet }: Citation): Anchor {
  if (cfiRange) return { format: 'ebook', contentVersion, position: cfiRange, text: snippet };
  return { format: 'audio', contentVersion, position: String(startSec) };
}

async function moveTitleCitations(
  { versions }: Repositories,
  title: Title,
  citations: readonly Citation[],
): Promise<Citation[]> {
  const [moves, syncMap] = await Promise.all([
    moveAnchors(versions, title, citations.map(getCitationAnchor)),
    versions.loadSyncMap(title),
  ]);
  const sections = listSections(title);
  return citations.map((citation, index) => {
    const move = moves[index];
    if (!move) return citation;
    const { position, chapterIndex: chapter } = move;
    const location = citation.cfiRange
      ? { cfiRange: position, startSec: findMarkerAtCfi(syncMap, position)?.startSec ?? null }
      : { startSec: Number(position) };
    const { contentVersion } = title;
    return { ...citation, ...location, contentVersion, chapter, chapterName: formatChapterName(sections, chapter) };
  });
}

/** Points each citation into the current version of its title. Its snippet, and the stored thread, stay as they are. */
export async function moveCitations(repositories: Repositories, conversation: Conversation): Promise<Conversation> {
  const citations = conversation.messages.flatMap((message) => (message.role === 'user' ? [] : message.citations));
  const movedByCitation = new Map<Citation, Citation | undefined>();

  for (const { id, kind, contentVersion } of conversation.items) {
    const outdated = citations.filter(
      (citation) => citation.titleId === id && citation.contentVersion !== contentVersion,
    );
    const title = kind === 'title' && outdated.length > 0 ? await repositories.catalog.findItem('title', id) : null;
    if (!title) continue;
    try {
      const moved = await moveTitleCitations(repositories, title, outdated);
      for (const [index, citation] of outdated.entries()) movedByCitation.set(citation, moved[index]);
    } catch (error) {
      // The thread is still readable, and the app moves a citation of another version when it is opened.
      logError(`moving the citations of titleId "${id}" failed`, error);
    }
  }

  const messages = conversation.messages.map((message) =>
    message.role === 'user'
      ? message
      : { ...message, citations: message.citations.map((citation) => movedByCitation.get(citation) ?? citation) },
  );
  return { ...conversation, messages };
}
