import type { CatalogItem, TitleOrCourse } from '@/domain/catalog/catalog';
import type { Bookmark, Highlight } from '@/domain/sync/records';
import type { DownloadActions } from '@/hooks/downloads/use-status-action';

/** The navigation callbacks of the Library's rows. A locked format opens Plans. */
export interface LibraryActions extends DownloadActions {
  onBrowseCatalog(): void;
  onOpenAuthor(authorId: string): void;
  onOpenBookmark(item: CatalogItem, bookmark: Bookmark): void;
  onOpenFormat(item: CatalogItem, format: 'ebook' | 'audio'): void;
  onOpenHighlight(highlight: Highlight): void;
  onOpenItem(item: CatalogItem): void;
  /** For a title of which the device may hold only the list entry. */
  onResumeFormat(item: CatalogItem, format: 'ebook' | 'audio'): void;
  onResumeItem(item: TitleOrCourse): void;
}
