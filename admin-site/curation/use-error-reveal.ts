import { useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';

/** Calls `revealError` after each attempt to save, and again when the server's refusal arrives as `saveError`. */
export function useErrorReveal(saveError: Error | null, revealError: () => void): void {
  const { submitCount } = useFormState();
  const onAttempt = useEffectEvent(revealError);
  useEffect(() => onAttempt(), [submitCount, saveError]);
}
