import type { CatalogItem, TitleOrCourse } from '@/domain/catalog';
import type { GatedItem } from '@/domain/entitlements';
import type { Bookmark, Highlight } from '@/domain/records';
import type { DownloadActions } from '@/hooks/downloads/use-status-action';

/** Where the Library's rows lead. A locked format leads to Plans. */
export interface LibraryActions extends DownloadActions {
  onBrowseCatalog(): void;
  onOpenAuthor(authorId: string): void;
  onOpenBookmark(item: GatedItem, bookmark: Bookmark): void;
  onOpenFormat(item: GatedItem, format: 'ebook' | 'audio'): void;
  onOpenHighlight(highlight: Highlight): void;
  onOpenItem(item: CatalogItem): void;
  onResumeItem(item: TitleOrCourse): void;
}
