import type { CatalogItem } from '@/domain/catalog/catalog';

export interface ReplyActions {
  onRead(title: CatalogItem, cfiRange: string): void;
  onListen(title: CatalogItem, startSec: number): void;
  onOpenItem(item: CatalogItem): void;
  onUnlock(title: CatalogItem): void;
  onPathAdopted(): void;
}
