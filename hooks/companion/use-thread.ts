import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { hasErrorCode } from '@/domain/api/api-error';
import type { EndpointInput } from '@/domain/api/endpoint';
import type { Conversation, ScopeSelection } from '@/domain/companion/companion';
import { askQuestionEndpoint, getThreadEndpoint, getUsageEndpoint } from '@/domain/companion/companion-endpoints';

import { useEndpointQuery } from '../api/use-endpoint-query';
import { useAnnouncement } from '../feedback/use-announcement';

const EMPTY_CONVERSATION: Conversation = { messages: [], items: [] };

export interface Thread {
  /** Undefined until the first question has been answered. */
  id: string | undefined;
  /** Undefined while a stored thread is loading, and after `loadError`. */
  conversation: Conversation | undefined;
  loadError: Error | null;
  refetch(): void;
  pendingQuestion: string | null;
  /** The last question, if it could not be sent. The daily limit is not a failure: it shows in the usage. */
  failure: { question: string; error: Error } | null;
  sendQuestion(text: string): void;
  /** Makes `threadId`, or a new thread without it, the one that is shown for `selection`. */
  selectThread(selection: ScopeSelection, threadId?: string): void;
  closeThread(threadId: string): void;
}

function isLimitError(error: Error): boolean {
  return hasErrorCode(error, 'daily_limit_reached');
}

function getSelectionKey({ scope, scopeId }: ScopeSelection): string {
  return `${scope}/${scopeId}`;
}

/** The thread of `selection`. Each scope keeps its own while the member switches between them. */
export function useThread(selection: ScopeSelection, onSendFailed: (text: string) => void): Thread {
  const { api, createId, queryClient, queryKeys } = useServices();
  const [threadIdByKey, setThreadIdByKey] = useState<Record<string, string | undefined>>({});
  const id = threadIdByKey[getSelectionKey(selection)];
  const query = useEndpointQuery(getThreadEndpoint, { params: { threadId: id ?? '' } }, { enabled: id !== undefined });
  const usageQueryKey = queryKeys.getEndpointKey(getUsageEndpoint, {});

  function setThreadId(threadSelection: ScopeSelection, threadId?: string): void {
    setThreadIdByKey((previous) => ({ ...previous, [getSelectionKey(threadSelection)]: threadId }));
  }

  const mutation = useMutation({
    mutationFn: (input: EndpointInput<typeof askQuestionEndpoint>) => api.sendRequest(askQuestionEndpoint, input),
    onSuccess({ usage, ...conversation }, { params, body }) {
      queryClient.setQueryData(queryKeys.getEndpointKey(getThreadEndpoint, { params }), conversation);
      queryClient.setQueryData(usageQueryKey, usage);
      setThreadId(body, params.threadId);
    },
    onError(error, { body }) {
      onSendFailed(body.text);
      if (isLimitError(error)) void queryClient.invalidateQueries({ queryKey: usageQueryKey });
    },
  });
  useAnnouncement(mutation.data?.messages.at(-1)?.text);

  const { variables, isPending, error } = mutation;
  const lastRequest = variables && getSelectionKey(variables.body) === getSelectionKey(selection) ? variables : null;

  function sendQuestion(text: string): void {
    // A request that timed out may have been answered. Its IDs make the server return that answer and not count twice.
    if (error && lastRequest?.body.text === text) return mutation.mutate(lastRequest);
    mutation.mutate({ params: { threadId: id ?? createId() }, body: { ...selection, messageId: createId(), text } });
  }

  return {
    id,
    conversation: id === undefined ? EMPTY_CONVERSATION : query.data,
    loadError: query.error,
    refetch: () => void query.refetch(),
    pendingQuestion: lastRequest && isPending ? lastRequest.body.text : null,
    failure: lastRequest && error && !isLimitError(error) ? { question: lastRequest.body.text, error } : null,
    sendQuestion,
    selectThread(threadSelection, threadId) {
      if (error) mutation.reset();
      setThreadId(threadSelection, threadId);
    },
    closeThread(threadId) {
      setThreadIdByKey((previous) =>
        Object.fromEntries(Object.entries(previous).filter(([, value]) => value !== threadId)),
      );
    },
  };
}
