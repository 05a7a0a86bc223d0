import { Button, Group, Portal, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import type { DraftState } from '@/domain/guide/guide-draft';

import { type GuideContextValue, useGuide } from './GuideContext';
import { TAB_ACTIONS_ID } from '../item/item-path';

const LABEL_BY_STATUS: Record<DraftState['status'], string> = {
  none: 'No guide yet',
  published: 'Guide published',
  changed: 'Draft saved',
  outdated: 'Draft saved',
};

function describeStatus({ status, formState }: GuideContextValue): string {
  if (!formState.hasChanges) return LABEL_BY_STATUS[status];
  return formState.saveError || formState.conflictingFields.length > 0 ? 'Draft not saved' : 'Saving…';
}

/** Shows in the item's header. */
export function GuideActions(): ReactElement {
  const guide = useGuide();
  const { formState, status, isDiscarding } = guide;
  const isPublished = status === 'published' && !formState.hasChanges;
  return (
    <Portal target={`#${TAB_ACTIONS_ID}`}>
      <Group wrap="nowrap">
        <Text role="status" size="sm" c="dimmed">
          {describeStatus(guide)}
        </Text>
        <Button
          size="md"
          loading={guide.isPublishing}
          disabled={isPublished || isDiscarding || formState.conflictingFields.length > 0}
          onClick={() => guide.publishDraft(guide.setSelection)}
        >
          Publish guide
        </Button>
      </Group>
    </Portal>
  );
}
