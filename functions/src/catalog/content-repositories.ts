import { type CatalogAudience, CatalogRepository } from './catalog-repository';
import { OutlineRepository } from './outline-repository';
import { VersionRepository } from '../anchors/version-repository';
import { type IndexDependencies, IndexRepository } from '../companion/indexing/index-repository';
import { SampleRepository } from '../sample/sample-repository';
import { StorefrontRepository } from '../storefront/storefront-repository';

/** Each holds data in memory, so the routes of one API share one set. */
export interface ContentRepositories {
  catalog: CatalogRepository;
  indexes: IndexRepository;
  outlines: OutlineRepository;
  samples: SampleRepository;
  storefronts: StorefrontRepository;
  versions: VersionRepository;
}

export function createContentRepositories(
  dependencies: IndexDependencies,
  audience?: CatalogAudience,
): ContentRepositories {
  const catalog = new CatalogRepository(dependencies.firestore, audience);
  const indexes = new IndexRepository(dependencies, catalog);
  const outlines = new OutlineRepository(dependencies, catalog, indexes);
  const samples = new SampleRepository(dependencies, catalog);
  const storefronts = new StorefrontRepository(dependencies.firestore, catalog);
  return {
    catalog,
    indexes,
    outlines,
    samples,
    storefronts,
    versions: new VersionRepository(dependencies.objectStore),
  };
}
