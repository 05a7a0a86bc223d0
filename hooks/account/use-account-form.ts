import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { getAccountErrorMessage } from '@/services/account/account-error-messages';

export interface AccountForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'getValues' | 'reset' | 'setFocus'
> {
  control: Control<Values, unknown, Values>;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last submission failed. Validation errors appear on their fields. */
  errorMessage: string | undefined;
  submitForm(): void;
}

/** A form that validates with `schema`, passes the normalized values to `onSubmit`, and keeps them if that fails. */
export function useAccountForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  onSubmit: (values: Values) => Promise<unknown>,
): AccountForm<Values> {
  const { control, formState, getValues, handleSubmit, reset, setError, setFocus } = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { errors, isDirty, isSubmitting } = formState;

  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      setError('root', { message: getAccountErrorMessage(error) });
    }
  }

  function submitForm(): void {
    // The keyboard's return key stays active while the button is disabled.
    if (!isSubmitting) void handleSubmit(submitValues)();
  }

  return { control, getValues, reset, setFocus, isDirty, isSubmitting, errorMessage: errors.root?.message, submitForm };
}
