import { Button, Card, Group, Stack, Text } from '@mantine/core';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';

import { confirmAction } from './confirm-action';
import { ConflictAlert } from './ConflictAlert';
import { ErrorAlert } from './ErrorAlert';
import classes from './ui.module.css';
import type { DraftFormState } from '../hooks/use-draft-form';
import { UPLOAD_MUTATION_KEY } from '../uploads/upload-source-files';

function describeStatus(draft: { hasChanges: boolean; isSaved: boolean }, hasFieldErrors: boolean): string {
  if (hasFieldErrors) return 'Fix the marked fields, then save.';
  if (draft.hasChanges) return 'Unsaved changes, kept in this browser';
  return draft.isSaved ? 'Saved' : 'No changes';
}

function confirmDiscard(onConfirm: () => void): void {
  confirmAction({
    title: 'Discard your changes?',
    message: 'The form goes back to what was last saved.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
    onConfirm,
  });
}

interface DraftFormProps<Values extends FieldValues, Output> {
  draft: DraftFormState<Values, Output>;
  /** How a conflict names each top-level field, such as `{ synopsis: 'the synopsis' }`. */
  fieldLabels?: Record<string, string>;
  /** The server's value of a field in words, which a conflict shows. */
  savedTexts?: Record<string, string>;
  saveLabel?: string;
  children: ReactNode;
}

/** The form of `useDraftForm`, above a bar with its status, errors, conflict, Discard and Save. */
export function DraftForm<Values extends FieldValues, Output>({
  draft,
  fieldLabels = {},
  savedTexts = {},
  saveLabel = 'Save',
  children,
}: DraftFormProps<Values, Output>): ReactElement {
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  const hasConflict = draft.conflictingFields.length > 0;
  const hasFieldErrors = Object.keys(draft.form.formState.errors).length > 0;
  const conflictLabels = new Set(draft.conflictingFields.map((field) => fieldLabels[field] ?? 'this'));

  return (
    <FormProvider {...draft.form}>
      <form noValidate onSubmit={draft.save}>
        <Stack>
          {children}
          <div
            className={classes.saveArea}
            data-pending={draft.hasChanges || isUploading || draft.saveError !== null || undefined}
            data-saved={draft.isSaved || undefined}
          >
            <Card className={classes.saveBar} py="sm">
              {hasConflict ? (
                <ConflictAlert
                  subject={new Intl.ListFormat('en-GB').format(conflictLabels)}
                  savedTexts={draft.conflictingFields.flatMap((field) => savedTexts[field] ?? [])}
                  onResolve={draft.resolveConflict}
                />
              ) : (
                <ErrorAlert error={draft.saveError} />
              )}
              <Group gap="xs">
                <Text role="status" c={hasFieldErrors ? 'danger' : 'dimmed'} flex={1}>
                  {isUploading ? 'Uploading…' : describeStatus(draft, hasFieldErrors)}
                </Text>
                {draft.hasChanges && (
                  <Button
                    variant="default"
                    disabled={draft.isSaving}
                    onClick={() => confirmDiscard(draft.discardChanges)}
                  >
                    Discard
                  </Button>
                )}
                <Button
                  type="submit"
                  loading={draft.isSaving}
                  disabled={!draft.hasChanges || hasConflict || isUploading}
                >
                  {saveLabel}
                </Button>
              </Group>
            </Card>
          </div>
        </Stack>
      </form>
    </FormProvider>
  );
}
