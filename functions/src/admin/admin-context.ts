import type { CatalogRepository } from '../catalog/catalog-repository';
import type { ServerDependencies } from '../dependencies';

export interface AdminContext extends ServerDependencies {
  catalog: CatalogRepository;
}
