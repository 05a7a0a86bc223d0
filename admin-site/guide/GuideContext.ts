import { createContext, use } from 'react';

import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { DraftState } from '@/domain/guide/guide-draft';

import type { GuideSelection } from './guide-selection';
import type { GuideDraftControls } from './use-guide-draft';

export interface GuideContextValue extends GuideDraftControls, Omit<DraftState, 'draft' | 'revision'> {
  item: TitleOrCourse;
  sectionNoun: 'chapter' | 'lesson';
  selection: GuideSelection;
  /** When true, a card takes the focus as it opens, because it can replace the button that had the focus. */
  hasSelectionChanged: boolean;
  setSelection(selection: GuideSelection): void;
}

export const GuideContext = createContext<GuideContextValue | null>(null);

export function useGuide(): GuideContextValue {
  const value = use(GuideContext);
  if (!value) throw new Error('useGuide must be called inside GuideEditor');
  return value;
}
