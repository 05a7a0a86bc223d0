import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';
import type { Scope, ScopeSelection } from '@/domain/companion/companion';
import { listSuggestionsEndpoint } from '@/domain/companion/companion-endpoints';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';
import { useIsFormatLocked } from '@/hooks/billing/use-is-format-locked';
import { useScopeSubject } from '@/hooks/companion/use-scope-subject';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { LockedTitleCard } from './LockedTitleCard';
import type { ReplyActions } from './reply-actions';
import { Card } from '../ui/Card';
import { CenteredMessage } from '../ui/CenteredMessage';
import { ErrorState } from '../ui/ErrorState';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const INTRODUCTIONS: Record<Scope, { heading: string; message: string }> = {
  book: { heading: 'Ask this book', message: 'Every answer is a passage you can open and read in context.' },
  author: { heading: 'Ask the author', message: 'Answers are the author’s own words, taken from their books.' },
  general: { heading: 'Ask the library', message: 'See what different authors say, side by side.' },
};

interface ThreadIntroProps {
  selection: ScopeSelection;
  actions: ReplyActions;
  canAsk: boolean;
  onAsk(question: string): void;
}

/** What a thread shows before its first question. */
export function ThreadIntro({ selection, actions, canAsk, onAsk }: ThreadIntroProps): ReactElement {
  const { data, error, refetch } = useEndpointQuery(listSuggestionsEndpoint, { query: selection });
  const { title } = useScopeSubject(selection);
  const isFormatLocked = useIsFormatLocked();
  const isNarrowWindow = useIsNarrowWindow();
  const { heading, message } = INTRODUCTIONS[selection.scope];
  if (error && !data) return <ErrorState error={error} onRetry={refetch} />;

  return (
    <Column gap="xl" justify="center" style={styles.container}>
      <CenteredMessage
        illustration={!isNarrowWindow && <IconCircle icon="sparkles" />}
        title={heading}
        message={message}
      />
      <Column gap="sm">
        {title && isFormatLocked(title, 'ebook') && <LockedTitleCard title={title} actions={actions} />}
        {!data && (
          <Skeleton gap="sm">
            {[0, 1, 2].map((index) => (
              <SkeletonBlock key={index} height={SIZES.control} radius="card" />
            ))}
          </Skeleton>
        )}
        {data?.questions.map((question) => (
          <Touchable key={question} disabled={!canAsk} onPress={() => onAsk(question)}>
            <Card>
              <Row gap="md" justify="space-between">
                <Text>{question}</Text>
                <Icon name="arrow-forward" size="sm" color="accent" />
              </Row>
            </Card>
          </Touchable>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
