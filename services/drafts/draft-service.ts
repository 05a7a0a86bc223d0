import { z } from 'zod';

import { loadPersistedCollection, type PersistedCollection } from '../storage/persisted-collection';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';

/** Far above the limit of any field. Android cannot read back a stored value of more than 2 MB. */
const MAX_DRAFT_LENGTH = 100_000;

/** A note's key ends with the ID of its highlight. */
export type DraftKey = 'contactMessage' | 'companionQuestion' | `note/${string}`;

/** Keeps unsent text in the account's storage, so that it outlasts its screen, the session and the launch. */
export class DraftService {
  readonly store: ReadonlyStore<ReadonlyMap<string, string>>;

  constructor(private readonly drafts: PersistedCollection<string>) {
    this.store = drafts.store;
  }

  /** An empty `text` deletes the draft. */
  setDraft(key: DraftKey, text: string): void {
    if (text === '') void this.drafts.deleteValue(key);
    else void this.drafts.setValues({ [key]: text.slice(0, MAX_DRAFT_LENGTH) });
  }
}

export async function loadDraftService(storage: StorageNamespace): Promise<DraftService> {
  return new DraftService(await loadPersistedCollection(storage, 'drafts', z.string()));
}
