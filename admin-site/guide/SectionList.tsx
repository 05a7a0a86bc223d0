import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '@/constants/layout';
import type { Section } from '@/domain/catalog/sections';
import { formatCount } from '@/domain/common/format';
import type { DraftSection } from '@/domain/guide/guide-draft';

import { getDraftSection, listIdeas } from './draft-values';
import { selectFirstIdea } from './guide-selection';
import classes from './guide.module.css';
import { useGuide } from './GuideContext';
import { useSuggestions } from './use-section-text';
import { SectionLabel } from '../ui/SectionLabel';

interface SectionRowProps {
  /** Undefined for the whole guide. */
  itemSection?: Section;
  detail: ReactNode;
}

/** Plain elements, because a book can have 1,500 rows and each keystroke in the draft renders them all. */
function SectionRow({ itemSection, detail }: SectionRowProps): ReactElement {
  const { draft, problems, selection, setSelection } = useGuide();
  const { index: sectionIndex, number, depth = 0, name = 'The whole guide' } = itemSection ?? {};
  const problemCount = problems.filter((problem) => problem.sectionIndex === sectionIndex).length;
  return (
    <button
      type="button"
      className={classes.sectionRow}
      style={{ marginLeft: depth * SPACING.md }}
      aria-current={selection.sectionIndex === sectionIndex}
      onClick={() => setSelection(selectFirstIdea(draft, sectionIndex))}
    >
      {number && <span className={classes.sectionNumber}>{number}</span>}
      <span>
        <span className={classes.sectionName}>{name}</span>
        <span className={classes.sectionDetail} data-error={problemCount > 0}>
          {problemCount > 0 ? `${problemCount} to fix` : detail}
        </span>
      </span>
    </button>
  );
}

/** Shown for the open section only, because it loads the section's text. */
function SuggestionCount({ section }: { section: DraftSection }): ReactNode {
  const { quotations, situationIds } = useSuggestions(section);
  const count = quotations.length + situationIds.length;
  return count > 0 && ` · ${count}\u00a0suggested`;
}

function IdeaCount({ itemSection }: { itemSection: Section }): ReactNode {
  const { draft, selection } = useGuide();
  const section = getDraftSection(draft, itemSection);
  return (
    <>
      {section.ideas.length > 0 ? formatCount(section.ideas.length, 'idea') : 'No ideas yet'}
      {selection.sectionIndex === section.index && <SuggestionCount section={section} />}
    </>
  );
}

function scrollToCurrentRow(list: HTMLElement | null): void {
  const row = list?.querySelector<HTMLElement>('[aria-current="true"]');
  if (list && row) list.scrollTop = row.offsetTop - list.clientHeight / 2;
}

export function SectionList(): ReactElement {
  const { draft, itemSections, sectionNoun } = useGuide();
  const keyIdeaCount = listIdeas(draft).filter(({ key }) => key).length;
  return (
    <nav ref={scrollToCurrentRow} aria-label="Parts of the guide" className={classes.sectionList}>
      <SectionRow detail={formatCount(keyIdeaCount, 'key idea')} />
      <SectionLabel p="xs">{sectionNoun}s</SectionLabel>
      {itemSections
        .filter(({ isMainText }) => isMainText)
        .map((section) => (
          <SectionRow key={section.index} itemSection={section} detail={<IdeaCount itemSection={section} />} />
        ))}
    </nav>
  );
}
