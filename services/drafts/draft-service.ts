import { z } from 'zod';

import { loadPersistedCollection, type PersistedCollection } from '../storage/persisted-collection';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';

/** Far above the limit of any field. Android cannot read back a stored value of more than 2 MB. */
const MAX_DRAFT_LENGTH = 100_000;

/** A `note` key ends with a highlight's ID, an `outcome` key with a commitment's, and an `action` key with that or its source. */
export type DraftKey = 'contactMessage' | 'companionQuestion' | `${'note' | 'action' | 'outcome'}/${string}`;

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
