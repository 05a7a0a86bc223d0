import { use, useEffect, useEffectEvent } from 'react';

import { DeferredActionContext } from '@/contexts/DeferredActionContext';
import { useServices } from '@/contexts/ServicesContext';

/**
 * Wraps an action of the Reader, the Player or the Lesson that needs an account. For a guest it opens Sign-in, and the
 * remounted component with the same `name` then runs it, so `name` must be unique on a screen.
 */
export function useAccountAction<Arguments extends unknown[]>(
  name: string,
  action: (...actionArguments: Arguments) => void,
): (...actionArguments: Arguments) => void {
  const { uid } = useServices();
  const context = use(DeferredActionContext);
  const dueArguments = context?.dueAction?.name === name ? (context.dueAction.actionArguments as Arguments) : null;

  const runDueAction = useEffectEvent((actionArguments: Arguments) => {
    context?.clearAction();
    action(...actionArguments);
  });
  useEffect(() => {
    if (dueArguments) runDueAction(dueArguments);
  }, [dueArguments]);

  return context && uid === null ? (...actionArguments) => context.deferAction({ name, actionArguments }) : action;
}
