import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type BaseSyntheticEvent, useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError } from '@/domain/api/api-error';

import { readStoredDraft, type SavedVersion, useDraftStorage } from './draft-storage';
import { describeFieldIssue, REFUSED_FIELD_MESSAGE } from './field-messages';
import { isEqualJson, listConflictingFields, mergeFormValues } from './form-merge';
import { useAccount } from '../session/SessionContext';

interface DraftFormOptions<Values extends FieldValues, Output> {
  /** Names the form and its subject, such as `items/${itemId}/details`. Remount the component when it changes. */
  draftKey: string;
  schema: z.ZodType<Output, Values>;
  /** The server's current version, from a query. `values` must survive `JSON.stringify`, so it cannot hold a `File`. */
  saved: SavedVersion<Values>;
  /** Must resolve after `saved` has been refetched, as `mutateAsync` of `useEndpointMutation` does. */
  saveValues(values: Output, expectedRevision: string): Promise<unknown>;
}

export interface DraftFormState<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  hasChanges: boolean;
  isSaving: boolean;
  /** True from a successful save until the next change. */
  isSaved: boolean;
  saveError: Error | null;
  /** The top-level fields that another editor also changed. Saving is refused until `resolveConflict` is called. */
  conflictingFields: string[];
  save(event?: BaseSyntheticEvent): Promise<void>;
  discardChanges(): void;
  resolveConflict(preferredSide: 'local' | 'remote'): void;
}

/**
 * A form whose unsaved values are stored in the browser for each editor. When `saved.revision` changes, the server's
 * changes are merged into the form by top-level field. Render it with `DraftForm`.
 */
export function useDraftForm<Values extends FieldValues, Output>({
  draftKey,
  schema,
  saved,
  saveValues,
}: DraftFormOptions<Values, Output>): DraftFormState<Values, Output> {
  const storageKey = `drafts/${useAccount().uid}/${draftKey}`;
  const [initialDraft] = useState(() => readStoredDraft(storageKey, saved));
  const [base, setBase] = useState(initialDraft.base);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { error: describeFieldIssue }),
    defaultValues: initialDraft.values as DefaultValues<Values>,
  });
  const values = useWatch({ control: form.control }) as Values;
  const hasChanges = !isEqualJson(values, base.values);
  useDraftStorage(storageKey, hasChanges ? { base, values } : null);

  const mutation = useMutation({
    mutationFn: async (output: Output) => {
      const submittedValues = structuredClone(form.getValues());
      await saveValues(output, base.revision);
      // With `submittedValues` as the base, the merge takes the server's values and keeps what was typed meanwhile.
      setBase({ values: submittedValues, revision: base.revision });
    },
    onError(error) {
      const fieldPaths = (error instanceof ApiError && error.fieldPaths) || [];
      for (const path of fieldPaths) form.setError(path as Path<Values>, { message: REFUSED_FIELD_MESSAGE });
    },
  });

  const isOutdated = saved.revision !== base.revision && !mutation.isPending;
  const versions = { base: base.values, local: values, remote: saved.values };
  const conflictingFields = isOutdated ? listConflictingFields(versions) : [];

  function resetForm(nextValues: Values): void {
    setBase(saved);
    if (!isEqualJson(nextValues, values)) form.reset(nextValues);
  }

  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- `base` and the form's store must change together.
    if (isOutdated && conflictingFields.length === 0) resetForm(mergeFormValues(versions, 'local'));
  });

  return {
    form,
    hasChanges,
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess && !hasChanges,
    saveError: mutation.error,
    conflictingFields,
    save: form.handleSubmit((output) => mutation.mutate(output)),
    discardChanges() {
      mutation.reset();
      resetForm(saved.values);
    },
    resolveConflict(preferredSide) {
      mutation.reset();
      resetForm(mergeFormValues(versions, preferredSide));
    },
  };
}
