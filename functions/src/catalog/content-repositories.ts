import { CatalogRepository } from './catalog-repository';
import { OutlineRepository } from './outline-repository';
import { VersionRepository } from '../anchors/version-repository';
import { type IndexDependencies, IndexRepository } from '../companion/indexing/index-repository';

/** Each holds data in memory, so the routes of one API share one set. */
export interface ContentRepositories {
  catalog: CatalogRepository;
  indexes: IndexRepository;
  outlines: OutlineRepository;
  versions: VersionRepository;
}

export function createContentRepositories(dependencies: IndexDependencies): ContentRepositories {
  const catalog = new CatalogRepository(dependencies.firestore);
  const indexes = new IndexRepository(dependencies, catalog);
  const outlines = new OutlineRepository(dependencies, catalog, indexes);
  return { catalog, indexes, outlines, versions: new VersionRepository(dependencies.objectStore) };
}
