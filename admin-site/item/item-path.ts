export type ItemTabId = 'details' | 'files' | 'guide' | 'access';

/** The element of the item's header into which a tab can portal its own actions. */
export const TAB_ACTIONS_ID = 'tab-actions';

export function getItemPath(itemId: string, tabId: ItemTabId = 'details'): string {
  return `/items/${itemId}/${tabId}`;
}
