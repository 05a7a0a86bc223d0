import type { GuideIdea, GuideSection, StudyGuide } from './study-guide';

/** A passage of a title or a course, in the item's own spelling and punctuation. */
export interface Quotation {
  snippet: string;
  /** The `index` of the section that holds it. */
  chapter: number;
  /** Null in a transcript. */
  cfiRange: string | null;
  /** The start of its first sentence, in seconds of the whole book or of the lesson; null when it is not narrated. */
  startSec: number | null;
  /** Whether it starts or ends inside a sentence. */
  isStartCut: boolean;
  isEndCut: boolean;
}

export interface AnchoredIdea extends Omit<GuideIdea, 'key' | 'quotation' | 'example'> {
  isKey: boolean;
  quotation: Quotation;
  example: Quotation | null;
}

export interface AnchoredSection extends Omit<GuideSection, 'ideas'> {
  /** The `index` of the item's section. */
  index: number;
  /** Never empty. */
  ideas: AnchoredIdea[];
}

/** A study guide whose quotations are located in one version of its item. All of it is paid text. */
export interface AnchoredGuide extends Pick<StudyGuide, 'draftedBy' | 'summary'> {
  /** In the item's order. Never empty. */
  sections: AnchoredSection[];
}
