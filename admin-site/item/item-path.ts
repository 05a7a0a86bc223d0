export type ItemTabId = 'details' | 'files' | 'guide' | 'access';

export function getItemPath(itemId: string, tabId: ItemTabId = 'details'): string {
  return `/items/${itemId}/${tabId}`;
}
