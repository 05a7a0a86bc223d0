import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { hasErrorCode } from '@/domain/api/api-error';
import type { Conversation, Prompt, ScopeSelection } from '@/domain/companion/companion';
import { getThreadEndpoint } from '@/domain/companion/companion-endpoints';

import { useAskQuestion } from './use-ask-question';
import { useEndpointQuery } from '../api/use-endpoint-query';

const EMPTY_CONVERSATION: Conversation = { messages: [], items: [] };

export interface Thread {
  /** Undefined until the first question has been answered. */
  id: string | undefined;
  /** Undefined while a thread that the device does not hold is loading, and after its `loadError`. */
  conversation: Conversation | undefined;
  loadError: Error | null;
  refetch(): void;
  /** True while a question is being sent, in any scope. */
  isSending: boolean;
  pendingQuestion: string | null;
  /** The last question, if it could not be sent. */
  failure: { prompt: Prompt; error: Error } | null;
  sendQuestion(prompt: Prompt): void;
  /** Sends `prompt` as the first message of a new thread in `selection`. */
  startThread(selection: ScopeSelection, prompt: Prompt): void;
  /** Makes `threadId` the thread that is shown for `selection`. */
  selectThread(selection: ScopeSelection, threadId: string): void;
  closeThread(threadId: string): void;
}

function getSelectionKey({ scope, scopeId }: ScopeSelection): string {
  return `${scope}/${scopeId}`;
}

/** The thread of `selection`. Each scope keeps its own while the member switches between them. */
export function useThread(selection: ScopeSelection): Thread {
  const { companion } = useServices();
  const lastThread = useStore(companion.store, (state) => state.lastThread);
  const [threadIdByKey, setThreadIdByKey] = useState<Record<string, string | undefined>>(() =>
    lastThread ? { [getSelectionKey(lastThread.selection)]: lastThread.id } : {},
  );
  const selectedId = threadIdByKey[getSelectionKey(selection)];
  const query = useEndpointQuery(
    getThreadEndpoint,
    { params: { threadId: selectedId ?? '' } },
    { enabled: selectedId !== undefined },
  );
  const isDeleted = hasErrorCode(query.error, 'not_found');
  const id = isDeleted ? undefined : selectedId;

  useEffect(() => {
    if (selectedId === undefined) return;
    if (isDeleted) companion.removeThread(selectedId);
    else if (query.data) companion.saveThread(selectedId, selection, query.data);
  }, [companion, selectedId, selection, isDeleted, query.data]);

  function setThreadId(threadSelection: ScopeSelection, threadId: string | undefined): void {
    setThreadIdByKey((previous) => ({ ...previous, [getSelectionKey(threadSelection)]: threadId }));
  }

  const { unansweredQuestion, isPending, error, sendQuestion, clearError } = useAskQuestion(setThreadId);
  const isInSelection = unansweredQuestion && getSelectionKey(unansweredQuestion) === getSelectionKey(selection);
  const storedConversation = lastThread?.id === id ? lastThread?.conversation : undefined;

  return {
    id,
    conversation: id === undefined ? EMPTY_CONVERSATION : (query.data ?? storedConversation),
    loadError: isDeleted ? null : query.error,
    refetch: () => void query.refetch(),
    isSending: isPending,
    pendingQuestion: isInSelection && isPending ? unansweredQuestion.text : null,
    failure: isInSelection && error ? { prompt: unansweredQuestion, error } : null,
    sendQuestion: (prompt) => sendQuestion(prompt, selection, id),
    startThread(threadSelection, prompt) {
      setThreadId(threadSelection, undefined);
      sendQuestion(prompt, threadSelection, undefined);
    },
    selectThread(threadSelection, threadId) {
      clearError();
      setThreadId(threadSelection, threadId);
    },
    closeThread(threadId) {
      clearError();
      companion.removeThread(threadId);
      setThreadIdByKey((previous) =>
        Object.fromEntries(Object.entries(previous).filter(([, value]) => value !== threadId)),
      );
    },
  };
}
