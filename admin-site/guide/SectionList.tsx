import { Text, UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';

import { SPACING } from '@/constants/layout';
import { formatCount } from '@/domain/common/format';

import { getDraftSection, listIdeas } from './draft-values';
import { selectFirstIdea } from './guide-selection';
import classes from './guide.module.css';
import { useGuide } from './GuideContext';
import { SectionLabel } from '../ui/SectionLabel';

interface SectionRowProps {
  /** Undefined for the whole guide. */
  sectionIndex?: number;
  number?: number | null;
  depth?: number;
  name: string;
  detail: string;
}

function SectionRow({ sectionIndex, number, depth = 0, name, detail }: SectionRowProps): ReactElement {
  const { draft, problems, selection, setSelection } = useGuide();
  const problemCount = problems.filter((problem) => problem.sectionIndex === sectionIndex).length;
  return (
    <UnstyledButton
      className={classes.sectionRow}
      ml={depth * SPACING.md}
      aria-current={selection.sectionIndex === sectionIndex}
      onClick={() => setSelection(selectFirstIdea(draft, sectionIndex))}
    >
      {number && <span className={classes.sectionNumber}>{number}</span>}
      <span>
        <Text span inherit lineClamp={3}>
          {name}
        </Text>
        <Text span display="block" size="sm" c={problemCount > 0 ? 'danger' : 'dimmed'}>
          {problemCount > 0 ? `${problemCount} to fix` : detail}
        </Text>
      </span>
    </UnstyledButton>
  );
}

export function SectionList(): ReactElement {
  const { draft, itemSections, sectionNoun } = useGuide();
  const keyIdeaCount = listIdeas(draft).filter(({ key }) => key).length;
  return (
    <nav aria-label="Parts of the guide" className={classes.sectionList}>
      <SectionRow name="The whole guide" detail={formatCount(keyIdeaCount, 'key idea')} />
      <SectionLabel px="xs" py="xs">
        {sectionNoun}s
      </SectionLabel>
      {itemSections
        .filter(({ isMainText }) => isMainText)
        .map((section) => {
          const { index, number, depth, name } = section;
          const ideaCount = getDraftSection(draft, section).ideas.length;
          const detail = ideaCount > 0 ? formatCount(ideaCount, 'idea') : 'No ideas yet';
          return (
            <SectionRow key={index} sectionIndex={index} number={number} depth={depth} name={name} detail={detail} />
          );
        })}
    </nav>
  );
}
