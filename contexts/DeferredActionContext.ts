import { createContext } from 'react';

/** An action that waits for a sign-in. It is plain data, because the screen's content is remounted at sign-in. */
export interface DeferredAction {
  name: string;
  actionArguments: unknown[];
}

export interface DeferredActionState {
  /** Set from the return after a sign-in until `clearAction`. */
  dueAction: DeferredAction | null;
  /** Opens Sign-in. */
  deferAction(action: DeferredAction): void;
  clearAction(): void;
}

/** Provided around the Reader, the Player and the Lesson, which a guest can open for a sample. */
export const DeferredActionContext = createContext<DeferredActionState | null>(null);
