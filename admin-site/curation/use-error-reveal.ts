import { useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';

function scrollToFirstError(): void {
  document.querySelector('form [aria-invalid="true"], form [data-field-error]')?.scrollIntoView({ block: 'center' });
}

/**
 * Shows the first error after each attempt to save, and again when the server's refusal arrives as `saveError`.
 * `openInvalidEntry` selects the tab, page or entry that holds it.
 */
export function useErrorReveal(saveError: Error | null, openInvalidEntry?: () => void): void {
  const { submitCount } = useFormState();
  const onAttempt = useEffectEvent(() => openInvalidEntry?.());
  useEffect(() => {
    onAttempt();
    const frameId = requestAnimationFrame(scrollToFirstError);
    return () => cancelAnimationFrame(frameId);
  }, [submitCount, saveError]);
}
