import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_WIDTHS, SIZES } from '@/constants/layout';
import { getTextFormat } from '@/domain/catalog/sections';
import type { Scope, ScopeSelection } from '@/domain/companion/companion';
import { useIsFormatLocked } from '@/hooks/billing/use-is-format-locked';
import { useScopeSubject } from '@/hooks/companion/use-scope-subject';
import { useSuggestions } from '@/hooks/companion/use-suggestions';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { ActionChips } from './ActionChips';
import { ChipGroup } from './ChipGroup';
import { LockedTitleCard } from './LockedTitleCard';
import type { ReplyActions } from './reply-actions';
import { SituationSheet } from './SituationSheet';
import { StarterList } from './StarterList';
import { Cover } from '../catalog/Cover';
import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const INTRODUCTIONS: Record<Scope, { heading: string; message: string }> = {
  book: { heading: 'Ask this book', message: 'Every answer is a passage you can open in context.' },
  author: { heading: 'Ask the author', message: 'Every answer quotes the author’s own words.' },
  general: {
    heading: 'What are you facing?',
    message: 'Say it in your own words. Every answer comes from a book or lesson you can open.',
  },
};
const SKELETON_HEIGHT = 6 * SIZES.control;

interface ThreadIntroProps {
  selection: ScopeSelection;
  actions: ReplyActions;
  canAsk: boolean;
}

/** What a thread shows before its first question. */
export function ThreadIntro({ selection, actions, canAsk }: ThreadIntroProps): ReactElement {
  const { data, error, refetch } = useSuggestions(selection);
  const { title, author } = useScopeSubject(selection);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFormatLocked = useIsFormatLocked();
  const isHeadingLarge = !useIsNarrowWindow() && selection.scope === 'general';
  const { heading, message } = INTRODUCTIONS[selection.scope];
  if (error && !data) return <ErrorState error={error} onRetry={refetch} />;

  return (
    <Column gap="lg" justify="center" style={styles.container}>
      <Row gap="lg">
        {title && <Cover item={title} />}
        {author && <Avatar name={author.name} imageUrl={author.photoUrl} size={COVER_WIDTHS.md} />}
        <Column fill gap="xs">
          <Text role="heading" variant={isHeadingLarge ? 'largeTitle' : 'title'}>
            {title?.kind === 'course' ? 'Ask this course' : heading}
          </Text>
          <Text color="secondaryText">{message}</Text>
        </Column>
      </Row>
      {title && isFormatLocked(title, getTextFormat(title)) && <LockedTitleCard title={title} actions={actions} />}
      {!data && (
        <Skeleton>
          <SkeletonBlock height={SKELETON_HEIGHT} radius="card" />
        </Skeleton>
      )}
      {data && data.starters.length > 0 && (
        <StarterList
          starters={data.starters}
          showsCovers={selection.scope !== 'book'}
          disabled={!canAsk}
          onAsk={actions.onAsk}
        />
      )}
      {canAsk && (
        <ChipGroup>
          {data && data.situations.length > data.starters.length && (
            <Chip icon="grid-outline" label="More situations" onPress={() => setIsSheetOpen(true)} />
          )}
          <ActionChips onAsk={actions.onAsk} />
        </ChipGroup>
      )}
      {isSheetOpen && data && (
        <SituationSheet situations={data.situations} onAsk={actions.onAsk} onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
