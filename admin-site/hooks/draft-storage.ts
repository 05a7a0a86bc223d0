import { useEffect } from 'react';

import { showErrorToast } from '../ui/toasts';

export interface SavedVersion<Values> {
  values: Values;
  revision: string;
}

interface Draft<Values> {
  /** The version that `values` was edited from. */
  base: SavedVersion<Values>;
  values: Values;
}

/** Returns an unchanged draft of `saved` when none is stored. `saved` also supplies fields that the stored one lacks. */
export function readStoredDraft<Values>(storageKey: string, saved: SavedVersion<Values>): Draft<Values> {
  const json = localStorage.getItem(storageKey);
  if (json === null) return { base: saved, values: saved.values };

  const { base, values }: Draft<Values> = JSON.parse(json);
  return {
    base: { revision: base.revision, values: { ...saved.values, ...base.values } },
    values: { ...saved.values, ...values },
  };
}

/** Stores `draft` whenever it changes, and removes it when it is null. */
export function useDraftStorage(storageKey: string, draft: Draft<unknown> | null): void {
  const json = draft && JSON.stringify(draft);
  useEffect(() => {
    if (json === null) return localStorage.removeItem(storageKey);
    try {
      localStorage.setItem(storageKey, json);
    } catch (error) {
      showErrorToast(error);
    }
  }, [storageKey, json]);
}
