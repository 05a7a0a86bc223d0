import type { CatalogEntry } from '../../catalog/catalog-index';
import type { OutlineSection } from '../../catalog/outline';
import type { OutlineMap } from '../../catalog/outline-repository';

/** A chapter or a lesson that a study guide has tagged with situations. */
export interface GuidedSection extends Pick<OutlineSection, 'index' | 'name' | 'situations' | 'relatedSituations'> {
  item: CatalogEntry;
}

export function hasGuide(outlines: OutlineMap, { id }: CatalogEntry): boolean {
  return outlines.get(id)?.hasGuide ?? false;
}

export function listGuidedSections(outlines: OutlineMap, items: readonly CatalogEntry[]): GuidedSection[] {
  return items.flatMap((item) =>
    (outlines.get(item.id)?.sections ?? [])
      .filter(({ situations, relatedSituations }) => situations.length + relatedSituations.length > 0)
      .map(({ index, name, situations, relatedSituations }) => ({ item, index, name, situations, relatedSituations })),
  );
}

/** Returns the IDs of the situations that at least one of `sections` is mainly about. */
export function listCoveredIds(sections: readonly GuidedSection[]): Set<string> {
  const coveredIds = new Set<string>();
  for (const { situations } of sections) {
    for (const situationId of situations) coveredIds.add(situationId);
  }
  return coveredIds;
}
