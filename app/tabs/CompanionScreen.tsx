import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { CompanionHeader } from '@/components/companion/CompanionHeader';
import { Composer } from '@/components/companion/Composer';
import { LimitNotice } from '@/components/companion/LimitNotice';
import type { ReplyActions } from '@/components/companion/reply-actions';
import { ThreadControls } from '@/components/companion/ThreadControls';
import { ThreadErrorBanner } from '@/components/companion/ThreadErrorBanner';
import { ThreadView } from '@/components/companion/ThreadView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabHeader } from '@/components/ui/TabHeader';
import { useServices } from '@/contexts/ServicesContext';
import { getTextFormat } from '@/domain/catalog/sections';
import { useCompanionInput } from '@/hooks/companion/use-companion-input';
import { useRefreshOnAccessChange } from '@/hooks/companion/use-refresh-on-access-change';
import { useThread } from '@/hooks/companion/use-thread';
import { useUsage } from '@/hooks/companion/use-usage';

import { useItemActions } from '../hooks/use-item-actions';
import { useOpenContent } from '../hooks/use-open-content';
import { convertCitationToTarget } from '../navigation/content-target';
import { ReaderPreparation } from '../navigation/ReaderPreparation';
import type { TabScreenProps } from '../navigation/routes';

type CompanionScreenProps = TabScreenProps<'Companion'>;
type NavigationActions = Omit<ReplyActions, 'onAsk' | 'onAskLibrary'>;

function useNavigationActions(navigation: CompanionScreenProps['navigation']): NavigationActions {
  const openContent = useOpenContent();
  return {
    onOpenItem: useItemActions().onOpenItem,
    onRead: (title, cfiRange, contentVersion) =>
      openContent(title, convertCitationToTarget({ cfiRange, contentVersion })),
    onListen: (item, citation) => openContent(item, convertCitationToTarget({ ...citation, cfiRange: null })),
    onUnlock: (item) => navigation.navigate('Plans', { itemId: item.id, format: getTextFormat(item) }),
    onPathAdopted: () => navigation.navigate('Pathway'),
  };
}

function MemberCompanion({ navigation, route }: CompanionScreenProps): ReactElement {
  const { selection, setSelection, draft, setDraft } = useCompanionInput(route.params, navigation.setParams);
  const thread = useThread(selection);
  const usage = useUsage();
  const isLimitReached = usage?.remainingCount === 0;
  useRefreshOnAccessChange();

  const actions: ReplyActions = {
    ...useNavigationActions(navigation),
    onAsk(prompt) {
      Keyboard.dismiss();
      thread.sendQuestion(prompt);
    },
    onAskLibrary(text) {
      setSelection({ scope: 'general' });
      thread.startThread({ scope: 'general' }, { text });
    },
  };

  function sendDraft(text: string): void {
    // The draft stays stored, exactly as sent, until it is answered. It may have come from the route's `passage`.
    setDraft(text);
    actions.onAsk({ text });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.content}>
      <CompanionHeader
        selection={selection}
        usage={usage}
        actions={<ThreadControls thread={thread} onSelectionChange={setSelection} />}
        onSelectionChange={setSelection}
      />
      <ThreadView thread={thread} selection={selection} actions={actions} canAsk={!isLimitReached} />
      <ThreadErrorBanner thread={thread} />
      {isLimitReached ? (
        <LimitNotice usage={usage} onUpgrade={() => navigation.navigate('Plans', { reason: 'companionLimit' })} />
      ) : (
        <Composer scope={selection.scope} thread={thread} draft={draft} onDraftChange={setDraft} onSend={sendDraft} />
      )}
      <ReaderPreparation />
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
          title="What are you facing?"
          message="Describe it in your own words. Every answer comes from a book or lesson you can open."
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
