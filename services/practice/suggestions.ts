import type { CatalogItem } from '@/domain/catalog/catalog';
import { truncateText } from '@/domain/common/text';
import type { Citation } from '@/domain/companion/companion';
import type { IdeaCitation } from '@/domain/guide/guide-endpoints';
import {
  type Commitment,
  type CommitmentSource,
  MAX_ACTION_LENGTH,
  MAX_SOURCE_NAME_LENGTH,
  MAX_SOURCE_PASSAGE_LENGTH,
  type SourceLocation,
} from '@/domain/practice/commitment';
import type { Highlight } from '@/domain/sync/records';

/** What the Try this sheet opens with. */
export interface Suggestion {
  source: CommitmentSource;
  /** Empty when the member has to write it. */
  action: string;
  /** Set when `action` is a study guide's text. */
  guide?: { isAiDrafted: boolean };
}

type NamedItem = Pick<CatalogItem, 'id' | 'name'>;

/** A passage with its study guide's action. A companion's `Citation` is one. */
export type CitedIdea = Pick<
  Citation,
  'chapterName' | 'lessonId' | 'snippet' | 'cfiRange' | 'startSec' | 'contentVersion' | 'isStartCut' | 'isEndCut'
> & { idea?: { action: string; isAiDrafted: boolean } };

function buildSuggestion(source: CommitmentSource, action = ''): Suggestion {
  return {
    source: {
      ...source,
      itemName: truncateText(source.itemName, MAX_SOURCE_NAME_LENGTH),
      sectionName: truncateText(source.sectionName, MAX_SOURCE_NAME_LENGTH),
      passage: truncateText(source.passage, MAX_SOURCE_PASSAGE_LENGTH),
    },
    action: truncateText(action.trim(), MAX_ACTION_LENGTH),
  };
}

function getIdeaLocation({ lessonId, cfiRange, startSec, contentVersion }: CitedIdea): SourceLocation | null {
  if (lessonId !== undefined) return { format: 'course', lessonId, startSec: startSec ?? 0 };
  const version = contentVersion === undefined ? {} : { contentVersion };
  if (cfiRange !== null) return { format: 'ebook', cfiRange, ...version };
  return startSec === null ? null : { format: 'audio', startSec, ...version };
}

export function suggestFromIdea(item: NamedItem, citedIdea: CitedIdea): Suggestion {
  const { chapterName, snippet, isStartCut, isEndCut, idea } = citedIdea;
  const passage = `${isStartCut ? '… ' : ''}${snippet}${isEndCut ? ' …' : ''}`;
  const location = getIdeaLocation(citedIdea);
  const source = { itemId: item.id, itemName: item.name, sectionName: chapterName, passage, location };
  return { ...buildSuggestion(source, idea?.action), guide: idea && { isAiDrafted: idea.isAiDrafted } };
}

/** Suggests the first of `citations` that no commitment quotes yet, key ideas first, or else the first of all. */
export function selectSuggestion(
  item: NamedItem,
  citations: readonly IdeaCitation[],
  commitments: readonly Commitment[],
): Suggestion | undefined {
  const quotedPassages = new Set(commitments.map(({ source }) => source.passage));
  const suggestions = [...citations]
    .sort((left, right) => Number(right.idea.isKey) - Number(left.idea.isKey))
    .map((citation) => suggestFromIdea(item, citation));
  return suggestions.find(({ source }) => !quotedPassages.has(source.passage)) ?? suggestions[0];
}

/** The highlight's note is the action. `titleName` is absent while the device lacks the title's list entry. */
export function suggestFromHighlight(
  highlight: Pick<Highlight, 'titleId' | 'chapterName' | 'text' | 'cfiRange' | 'contentVersion' | 'note'>,
  titleName = '',
): Suggestion {
  const { titleId, chapterName, text, cfiRange, contentVersion, note } = highlight;
  const location = { format: 'ebook', cfiRange, contentVersion } as const;
  return buildSuggestion(
    { itemId: titleId, itemName: titleName, sectionName: chapterName, passage: text, location },
    note ?? '',
  );
}

/** For a whole title, or a whole `lesson`, when no idea of a study guide is available. */
export function suggestFromItem(item: NamedItem, lesson?: NamedItem): Suggestion {
  const location = lesson ? ({ format: 'course', lessonId: lesson.id, startSec: 0 } as const) : null;
  return buildSuggestion({
    itemId: item.id,
    itemName: item.name,
    sectionName: lesson?.name ?? '',
    passage: '',
    location,
  });
}
