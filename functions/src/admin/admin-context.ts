import type { CatalogRepository } from '../catalog/catalog-repository';
import type { ServerDependencies } from '../dependencies';

export type AdminDependencies = Pick<ServerDependencies, 'auth' | 'firestore' | 'objectStore' | 'clock'>;

export interface AdminContext extends AdminDependencies {
  catalog: CatalogRepository;
}
