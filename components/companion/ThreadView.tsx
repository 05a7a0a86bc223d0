import { type ComponentRef, type ReactElement, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SIZES, SPACING } from '@/constants/layout';
import type { ScopeSelection } from '@/domain/companion/companion';
import type { Thread } from '@/hooks/companion/use-thread';

import { NextSteps } from './NextSteps';
import { QuestionBubble } from './QuestionBubble';
import type { ReplyActions } from './reply-actions';
import { ReplyView } from './ReplyView';
import { ThreadIntro } from './ThreadIntro';
import { Entrance } from '../ui/Entrance';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

/** A taller question is scrolled until only its end is visible, so that its reply stays on screen. */
const MAX_VISIBLE_QUESTION_HEIGHT = 2.5 * SIZES.control;

interface ThreadViewProps {
  thread: Thread;
  selection: ScopeSelection;
  actions: ReplyActions;
  /** False at the daily limit. */
  canAsk: boolean;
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
export function ThreadView({ thread, selection, actions, canAsk }: ThreadViewProps): ReactElement {
  const { id = '', conversation, loadError, pendingQuestion } = thread;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  const newestQuestion = conversation?.messages.findLast(({ role }) => role === 'user');
  const newestReply = conversation?.messages.findLast((message) => message.role === 'assistant');

  function scrollToQuestion({ nativeEvent }: LayoutChangeEvent): void {
    const { layout } = nativeEvent;
    const y = layout.y + Math.max(0, layout.height - MAX_VISIBLE_QUESTION_HEIGHT) - SPACING.sm;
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
      {!conversation && (loadError ? <ErrorState error={loadError} onRetry={thread.refetch} /> : <ReplySkeleton />)}
      {conversation?.messages.length === 0 && pendingQuestion === null && (
        <ThreadIntro selection={selection} actions={actions} canAsk={canAsk} />
      )}
      {conversation?.messages.map((message) =>
        message.role === 'user' ? (
          <QuestionBubble
            key={message.id}
            text={message.text}
            onLayout={message === newestQuestion ? scrollToQuestion : undefined}
          />
        ) : (
          <Entrance key={message.id}>
            <ReplyView
              threadId={id}
              selection={selection}
              message={message}
              items={conversation.items}
              isNewest={message === newestReply}
              actions={actions}
            />
          </Entrance>
        ),
      )}
      {canAsk && pendingQuestion === null && newestQuestion && newestReply && newestReply.referral === undefined && (
        <NextSteps question={newestQuestion.text} reply={newestReply} actions={actions} />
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
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SIZES.screenMargin, paddingVertical: SPACING.sm },
});
