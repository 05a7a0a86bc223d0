import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { Composer } from '@/components/companion/Composer';
import { LimitNotice } from '@/components/companion/LimitNotice';
import type { ReplyActions } from '@/components/companion/reply-actions';
import { ScopeBar } from '@/components/companion/ScopeBar';
import { SubjectPickerSheet } from '@/components/companion/SubjectPickerSheet';
import { SubjectPrompt } from '@/components/companion/SubjectPrompt';
import { ThreadControls } from '@/components/companion/ThreadControls';
import { ThreadIntro } from '@/components/companion/ThreadIntro';
import { ThreadView } from '@/components/companion/ThreadView';
import { EmptyState } from '@/components/ui/EmptyState';
import { FixedContent } from '@/components/ui/FixedContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabHeader } from '@/components/ui/TabHeader';
import { useServices } from '@/contexts/ServicesContext';
import { isSelectionComplete } from '@/domain/companion/companion';
import { useCompanionInput } from '@/hooks/companion/use-companion-input';
import { useRefreshOnAccessChange } from '@/hooks/companion/use-refresh-on-access-change';
import { useThread } from '@/hooks/companion/use-thread';
import { useUsage } from '@/hooks/companion/use-usage';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { useItemActions } from '../hooks/use-item-actions';
import { useOpenContent } from '../hooks/use-open-content';
import type { TabScreenProps } from '../navigation/routes';

type CompanionScreenProps = TabScreenProps<'Companion'>;

function useReplyActions(navigation: CompanionScreenProps['navigation']): ReplyActions {
  const openContent = useOpenContent();
  return {
    onOpenItem: useItemActions().onOpenItem,
    onRead: (title, markedCfiRange) => openContent(title, { format: 'ebook', params: { markedCfiRange } }),
    onListen: (title, startSec) => openContent(title, { format: 'audio', params: { startSec, isVisit: true } }),
    onUnlock: (title) => navigation.navigate('Plans', { itemId: title.id, format: 'ebook' }),
    onPathAdopted: () => navigation.navigate('Pathway'),
  };
}

function MemberCompanion({ navigation, route }: CompanionScreenProps): ReactElement {
  const { selection, setSelection, setScope, draft, setDraft } = useCompanionInput(route.params, navigation.setParams);
  const thread = useThread(selection, (failedQuestion) => setDraft(draft || failedQuestion));
  const usage = useUsage();
  const actions = useReplyActions(navigation);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // On a small phone the scope bar scrolls with the thread, to leave room for the answers.
  const isScopeBarFixed = !useIsNarrowWindow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useRefreshOnAccessChange();

  const { scope } = selection;
  const isLimitReached = usage?.remainingCount === 0;
  const openPicker = (): void => setIsPickerOpen(true);
  const scopeBar = (
    <ScopeBar selection={selection} usage={usage} onScopeChange={setScope} onChooseSubject={openPicker} />
  );

  function askQuestion(question: string): void {
    Keyboard.dismiss();
    if (question === draft.trim()) setDraft('');
    thread.sendQuestion(question);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.content}>
      <TabHeader
        title="Companion"
        actions={<ThreadControls thread={thread} selection={selection} onSelectionChange={setSelection} />}
      />
      {isScopeBarFixed && !isKeyboardVisible && <FixedContent>{scopeBar}</FixedContent>}
      <ThreadView
        thread={thread}
        scope={scope}
        actions={actions}
        header={!isScopeBarFixed && scopeBar}
        emptyState={
          isSelectionComplete(selection) ? (
            <ThreadIntro selection={selection} actions={actions} canAsk={!isLimitReached} onAsk={askQuestion} />
          ) : (
            <SubjectPrompt scope={scope} onChoose={openPicker} />
          )
        }
      />
      {isLimitReached && (
        <LimitNotice usage={usage} onUpgrade={() => navigation.navigate('Plans', { reason: 'companionLimit' })} />
      )}
      {!isLimitReached && isSelectionComplete(selection) && (
        <Composer
          scope={scope}
          draft={draft}
          isSending={thread.pendingQuestion !== null}
          failure={thread.failure}
          onDraftChange={setDraft}
          onAsk={askQuestion}
        />
      )}
      {isPickerOpen && (
        <SubjectPickerSheet selection={selection} onChange={setSelection} onClose={() => setIsPickerOpen(false)} />
      )}
    </KeyboardAvoidingView>
  );
}

function GuestCompanion({ navigation }: CompanionScreenProps): ReactElement {
  return (
    <>
      <TabHeader title="Companion" />
      <ScrollContent>
        <EmptyState
          icon="sparkles"
          title="Ask the books"
          message="Put a question to a book, an author or the whole library. Every answer is a passage you can open and read."
          action={{ label: 'Sign in to ask', onPress: () => navigation.navigate('SignIn', { isContinuation: true }) }}
        />
      </ScrollContent>
    </>
  );
}

export function CompanionScreen(props: CompanionScreenProps): ReactElement {
  const { uid } = useServices();
  return (
    <Screen isTab>{uid === null ? <GuestCompanion {...props} /> : <MemberCompanion key={uid} {...props} />}</Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
