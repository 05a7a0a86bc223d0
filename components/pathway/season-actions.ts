import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Pathway } from '@/domain/pathway/pathway';
import type { Commitment } from '@/domain/practice/commitment';

/** The navigation callbacks of a current or a past season. */
export interface SeasonActions {
  onOpenCommitment(commitment: Commitment): void;
  onOpenItem(item: CatalogItem): void;
  onOpenJournal(): void;
  onOpenResult(pathway: Pathway): void;
}
