import { z } from 'zod';
import type { StoreApi } from 'zustand';

import {
  type Conversation,
  conversationSchema,
  type ScopeSelection,
  scopeSelectionSchema,
} from '@/domain/companion/companion';

import { loadPersistedStore } from '../storage/persisted-store';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';

const MAX_STORED_MESSAGE_COUNT = 60;

const stateSchema = z.object({
  selection: scopeSelectionSchema,
  lastThread: z
    .object({ id: z.string(), selection: scopeSelectionSchema, conversation: conversationSchema })
    .nullable(),
});
type CompanionState = z.infer<typeof stateSchema>;

/** Keeps the scope and the last thread on the device, so that they reopen after a restart and offline. */
export class CompanionService {
  readonly store: ReadonlyStore<CompanionState>;

  constructor(private readonly state: StoreApi<CompanionState>) {
    this.store = state;
  }

  setSelection(selection: ScopeSelection): void {
    this.state.setState({ selection });
  }

  saveThread(id: string, selection: ScopeSelection, { messages, items }: Conversation): void {
    const conversation = { messages: messages.slice(-MAX_STORED_MESSAGE_COUNT), items };
    this.state.setState({ lastThread: { id, selection, conversation } });
  }

  removeThread(threadId: string): void {
    if (this.state.getState().lastThread?.id === threadId) this.state.setState({ lastThread: null });
  }
}

export async function loadCompanionService(storage: StorageNamespace): Promise<CompanionService> {
  const initialState = { selection: { scope: 'general' }, lastThread: null } as const;
  return new CompanionService(await loadPersistedStore(storage, 'companion', stateSchema, initialState));
}
