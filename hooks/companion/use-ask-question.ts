import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { hasErrorCode } from '@/domain/api/api-error';
import type { EndpointInput } from '@/domain/api/endpoint';
import { refreshQueries } from '@/domain/api/refresh-queries';
import type { Prompt, ScopeSelection } from '@/domain/companion/companion';
import { askQuestionEndpoint, getThreadEndpoint, getUsageEndpoint } from '@/domain/companion/companion-endpoints';

import { useLearner } from './use-learner';
import { useAnnouncement } from '../feedback/use-announcement';

type AskInput = EndpointInput<typeof askQuestionEndpoint>;

interface QuestionSender {
  /** The latest question, while it is being sent and after it failed. */
  unansweredQuestion: AskInput['body'] | null;
  isPending: boolean;
  /** The daily limit is not reported here: it shows in the usage. */
  error: Error | null;
  /** Starts a thread when `threadId` is undefined. */
  sendQuestion(prompt: Prompt, selection: ScopeSelection, threadId: string | undefined): void;
  clearError(): void;
}

function isLimitError(error: Error | null): boolean {
  return hasErrorCode(error, 'daily_limit_reached');
}

export function useAskQuestion(onAnswered: (selection: ScopeSelection, threadId: string) => void): QuestionSender {
  const { api, createId, drafts, queryClient, queryKeys } = useServices();
  const learner = useLearner();
  const mutationKey = queryKeys.getEndpointKey(askQuestionEndpoint);
  const usageQueryKey = queryKeys.getEndpointKey(getUsageEndpoint, {});

  const { data, variables, isPending, error, mutate, reset } = useMutation({
    mutationKey,
    mutationFn: (input: AskInput) => api.sendRequest(askQuestionEndpoint, input),
    onSuccess({ usage, ...conversation }, { params, body }) {
      queryClient.setQueryData(queryKeys.getEndpointKey(getThreadEndpoint, { params }), conversation);
      queryClient.setQueryData(usageQueryKey, usage);
      // A different draft was typed while waiting, or before a prompt was tapped.
      if (drafts.store.getState().get('companionQuestion') === body.text) drafts.setDraft('companionQuestion', '');
      onAnswered(body, params.threadId);
    },
    onError(sendError) {
      if (isLimitError(sendError)) void refreshQueries(queryClient, usageQueryKey);
    },
  });
  useAnnouncement(data?.messages.at(-1)?.text);

  return {
    unansweredQuestion: variables && (isPending || error) ? variables.body : null,
    isPending,
    error: isLimitError(error) ? null : error,
    sendQuestion({ text, situationId }, { scope, scopeId }, threadId) {
      // The second tap of a double tap can arrive before `isPending` has rendered.
      if (queryClient.isMutating({ mutationKey }) > 0) return;
      // A request that timed out may have been answered. Its IDs make the server return that answer and not count twice.
      const { body } = variables ?? {};
      if (error && body?.text === text && body.scope === scope && body.scopeId === scopeId) return mutate(variables);
      mutate({
        params: { threadId: threadId ?? createId() },
        body: { scope, scopeId, messageId: createId(), text, situationId, learner },
      });
    },
    clearError() {
      if (error) reset();
    },
  };
}
