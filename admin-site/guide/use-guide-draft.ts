import { useDebouncedCallback } from '@mantine/hooks';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { REVISION_CONFLICT_CODE } from '@/domain/admin/revision';
import { hasErrorCode } from '@/domain/api/api-error';
import { refreshQueries } from '@/domain/api/refresh-queries';
import {
  discardGuideDraftEndpoint,
  getGuideDraftEndpoint,
  publishGuideDraftEndpoint,
  saveGuideDraftEndpoint,
} from '@/domain/guide/draft-endpoints';
import type { DraftProblem, DraftSection, DraftState, GuideDraft } from '@/domain/guide/guide-draft';

import { convertToDraft, convertToValues, getProblemValue, getSectionKey, type GuideValues } from './draft-values';
import { isEqualJson } from '../hooks/form-merge';
import { type DraftFormState, useDraftForm } from '../hooks/use-draft-form';
import { useEndpointMutation } from '../hooks/use-endpoint-mutation';
import { useSession } from '../session/SessionContext';
import { showErrorToast, showToast } from '../ui/toasts';

const AUTOSAVE_DELAY_MS = 800;
const RETRY_DELAY_MS = 10_000;

type GuideForm = DraftFormState<GuideValues, GuideValues>;

export interface GuideDraftControls {
  draft: GuideDraft;
  formState: GuideForm;
  /** From the last attempt to publish, without those whose field has changed since. */
  problems: DraftProblem[];
  /** The fields must be disabled while either is true. */
  isPublishing: boolean;
  isDiscarding: boolean;
  updateSection(section: DraftSection): void;
  publishDraft(onProblem: (firstProblem: DraftProblem) => void): void;
  discardDraft(): void;
}

/** Resolves with the new revision. It updates the draft's query in place, because refetching it reads the whole book. */
function useSaveDraft(itemId: string): (draft: GuideDraft, expectedRevision: string) => Promise<string> {
  const session = useSession();
  const queryClient = useQueryClient();
  const params = { itemId };
  const queryKey = [getGuideDraftEndpoint.path, { params }];

  return async (draft, expectedRevision) => {
    try {
      const result = await session.sendRequest(saveGuideDraftEndpoint, { params, body: { draft, expectedRevision } });
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<DraftState>(queryKey, (state) => state && { ...state, ...result, draft });
      return result.revision;
    } catch (error) {
      if (hasErrorCode(error, REVISION_CONFLICT_CODE)) await refreshQueries(queryClient, queryKey);
      throw error;
    }
  };
}

function useAutosave(formState: GuideForm, values: GuideValues, isPaused: boolean): void {
  const { hasChanges, isSaving, saveError, conflictingFields } = formState;
  const needsSave = hasChanges && !isSaving && !isPaused && conflictingFields.length === 0;
  // A conflict that could be merged is no reason to wait.
  const hasFailed = saveError !== null && !hasErrorCode(saveError, REVISION_CONFLICT_CODE);
  const scheduleSave = useDebouncedCallback(() => needsSave && formState.save(), {
    delay: hasFailed ? RETRY_DELAY_MS : AUTOSAVE_DELAY_MS,
    flushOnUnmount: true,
  });
  useEffect(() => {
    if (needsSave) scheduleSave();
  }, [needsSave, values, scheduleSave]);
}

export function useGuideDraft(itemId: string, state: DraftState): GuideDraftControls {
  const params = { itemId };
  const saveDraft = useSaveDraft(itemId);
  const lastAutosave = useRef<Promise<string>>(null);
  const formState = useDraftForm<GuideValues, GuideValues>({
    draftKey: `items/${itemId}/guide`,
    // An incomplete draft must be saved too. The server validates it on publishing.
    schema: z.custom<GuideValues>(),
    saved: { values: convertToValues(state.draft), revision: state.revision },
    saveValues(values, expectedRevision) {
      lastAutosave.current = saveDraft(convertToDraft(values), expectedRevision);
      return lastAutosave.current;
    },
  });
  const values = useWatch({ control: formState.form.control }) as GuideValues;
  const draft = convertToDraft(values);

  const waitForRevision = async (): Promise<string> =>
    formState.isSaving && lastAutosave.current ? lastAutosave.current : state.revision;

  const publishRequest = useEndpointMutation(publishGuideDraftEndpoint);
  const publication = useMutation({
    async mutationFn(submittedDraft: GuideDraft) {
      const revision = await waitForRevision();
      const expectedRevision = formState.hasChanges ? await saveDraft(submittedDraft, revision) : revision;
      return publishRequest.mutateAsync({ params, body: { expectedRevision } });
    },
    onError: showErrorToast,
  });

  const discardRequest = useEndpointMutation(discardGuideDraftEndpoint);
  const discarding = useMutation({
    async mutationFn() {
      formState.discardChanges();
      publication.reset();
      await discardRequest.mutateAsync({ params, query: { expectedRevision: await waitForRevision() } });
    },
    onError: showErrorToast,
  });

  useAutosave(formState, values, publication.isPending || discarding.isPending);

  const isUnchanged = (problem: DraftProblem): boolean =>
    isEqualJson(getProblemValue(draft, problem), getProblemValue(publication.variables ?? draft, problem));

  return {
    draft,
    formState,
    problems: publication.data?.problems.filter(isUnchanged) ?? [],
    isPublishing: publication.isPending,
    isDiscarding: discarding.isPending,
    updateSection: (section) => formState.form.setValue(getSectionKey(section.index), section),
    publishDraft(onProblem) {
      publication.mutate(draft, {
        onSuccess: ({ problems: [firstProblem] }) =>
          firstProblem ? onProblem(firstProblem) : showToast('The study guide is published.'),
      });
    },
    discardDraft: discarding.mutate,
  };
}
