import { type ComponentRef, type ReactElement, type ReactNode, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SIZES, SPACING } from '@/constants/layout';
import type { Scope } from '@/domain/companion/companion';
import type { Thread } from '@/hooks/companion/use-thread';

import { QuestionBubble } from './QuestionBubble';
import type { ReplyActions } from './reply-actions';
import { ReplyView } from './ReplyView';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

interface ThreadViewProps {
  thread: Thread;
  scope: Scope;
  actions: ReplyActions;
  header: ReactNode;
  emptyState: ReactElement;
}

function ReplySkeleton(): ReactElement {
  return (
    <Skeleton gap="sm">
      <SkeletonBlock width="70%" height={SPACING.xl} />
      <SkeletonBlock height={2 * SIZES.control} radius="card" />
    </Skeleton>
  );
}

/** The messages of a thread. It scrolls to the newest question, so that a long reply is read from its start. */
export function ThreadView({ thread, scope, actions, header, emptyState }: ThreadViewProps): ReactElement {
  const { id = '', conversation, loadError, pendingQuestion } = thread;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  const newestQuestion = conversation?.messages.findLast(({ role }) => role === 'user');

  function scrollToQuestion({ nativeEvent }: LayoutChangeEvent): void {
    const y = nativeEvent.layout.y - SPACING.sm;
    // The scroll view learns its new content height in the same frame, and would clamp to the old one.
    requestAnimationFrame(() => scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onScrollBeginDrag={() => Keyboard.dismiss()}
    >
      {header}
      {!conversation && (loadError ? <ErrorState error={loadError} onRetry={thread.refetch} /> : <ReplySkeleton />)}
      {conversation?.messages.length === 0 && pendingQuestion === null && emptyState}
      {conversation?.messages.map((message) =>
        message.role === 'user' ? (
          <QuestionBubble
            key={message.id}
            text={message.text}
            onLayout={message === newestQuestion ? scrollToQuestion : undefined}
          />
        ) : (
          <ReplyView
            key={message.id}
            threadId={id}
            scope={scope}
            message={message}
            items={conversation.items}
            actions={actions}
          />
        ),
      )}
      {pendingQuestion !== null && (
        <>
          <QuestionBubble text={pendingQuestion} onLayout={scrollToQuestion} />
          <ReplySkeleton />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SIZES.screenMargin, paddingVertical: SPACING.sm },
});
