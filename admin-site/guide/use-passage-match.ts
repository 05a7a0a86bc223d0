import { useMemo } from 'react';

import { anchorPassage, createAnchorContext } from '@/domain/guide/anchor-guide';
import type { Quotation } from '@/domain/guide/anchored-guide';
import { formatProblemMessage } from '@/domain/guide/check-draft';
import type { SectionText } from '@/domain/guide/guide-draft';
import type { QuotableParagraph } from '@/domain/guide/quotable-text';

import { useGuide } from './GuideContext';

export interface PassageMatch {
  quotation: Quotation | null;
  problem?: string;
}

/** Anchors `passage` as publishing will, except that it finds no CFI. */
export function usePassageMatch(
  text: SectionText | undefined,
  sectionIndex: number,
  noun: 'quotation' | 'example',
  passage: string,
): PassageMatch {
  const { itemSections } = useGuide();
  return useMemo(() => {
    const section = itemSections[sectionIndex];
    if (!text || !section || passage === '') return { quotation: null };

    const paragraphs = text.paragraphs.map((paragraph): QuotableParagraph => ({
      ...paragraph,
      createSpan: ({ startOffset, endOffset }) => ({
        text: paragraph.text.slice(startOffset, endOffset),
        cfiRange: null,
      }),
    }));
    const context = createAnchorContext({ sections: itemSections, paragraphs });
    const quotation = anchorPassage(context, section, passage, [noun]);
    const [problem] = context.problems;
    return { quotation, problem: problem && formatProblemMessage(problem.message) };
  }, [text, itemSections, sectionIndex, noun, passage]);
}
