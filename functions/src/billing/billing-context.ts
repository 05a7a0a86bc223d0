import type { TransactionRepository } from './transaction-repository';
import type { CatalogRepository } from '../catalog/catalog-repository';
import type { ServerDependencies } from '../dependencies';

export interface BillingContext extends ServerDependencies {
  catalog: CatalogRepository;
  transactions: TransactionRepository;
}
