import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Citation, Prompt } from '@/domain/companion/companion';

export interface ReplyActions {
  onAsk(prompt: Prompt): void;
  /** Repeats `text` in General scope. */
  onAskLibrary(text: string): void;
  onRead(title: CatalogItem, cfiRange: string, contentVersion: string | undefined): void;
  /** Opens the Player, or the lesson, at the citation's second. */
  onListen(item: CatalogItem, citation: Citation): void;
  onOpenItem(item: CatalogItem): void;
  onUnlock(item: CatalogItem): void;
  onPathAdopted(): void;
}

/** Opens the book at the passage. A passage of a transcript is played instead. */
export function openCitation({ onRead, onListen }: ReplyActions, item: CatalogItem, citation: Citation): void {
  if (citation.cfiRange === null) onListen(item, citation);
  else onRead(item, citation.cfiRange, citation.contentVersion);
}
