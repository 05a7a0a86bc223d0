import { Stack } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useSearchParams } from 'react-router';

import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { DraftState } from '@/domain/guide/guide-draft';

import { readSelection } from './guide-selection';
import classes from './guide.module.css';
import { GuideActions } from './GuideActions';
import { GuideAlerts } from './GuideAlerts';
import { GuideContext } from './GuideContext';
import { GuideOverview } from './GuideOverview';
import { MemberPreview } from './MemberPreview';
import { SectionEditor } from './SectionEditor';
import { SectionList } from './SectionList';
import { useGuideDraft } from './use-guide-draft';

export function GuideEditor({ item, state }: { item: TitleOrCourse; state: DraftState }): ReactElement {
  const controls = useGuideDraft(item.id, state);
  const [searchParams] = useSearchParams();
  const [initialSelection] = useState(() => readSelection(controls.draft, searchParams));
  const [selection, setSelection] = useState(initialSelection);
  const hasSelectionChanged = selection !== initialSelection;
  const section = state.itemSections.find(({ index, isMainText }) => isMainText && index === selection.sectionIndex);
  const sectionNoun = item.kind === 'course' ? 'lesson' : 'chapter';

  return (
    <GuideContext value={{ ...state, ...controls, item, sectionNoun, selection, hasSelectionChanged, setSelection }}>
      <GuideActions />
      <Stack>
        <GuideAlerts />
        <div className={classes.columns}>
          <SectionList />
          <Stack gap="sm" inert={controls.isPublishing || controls.isDiscarding}>
            {section ? <SectionEditor key={section.index} itemSection={section} /> : <GuideOverview />}
          </Stack>
          <MemberPreview />
        </div>
      </Stack>
    </GuideContext>
  );
}
