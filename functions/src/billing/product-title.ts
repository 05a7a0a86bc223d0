import { getProductTitleId } from '@/domain/billing/products';
import type { Title } from '@/domain/catalog/catalog';

import type { CatalogRepository } from '../catalog/catalog-repository';

/** Returns null when `productId` is a plan or names no published title. */
export async function findProductTitle(catalog: CatalogRepository, productId: string): Promise<Title | null> {
  const titleId = getProductTitleId(productId);
  return titleId === null ? null : catalog.findItem('title', titleId);
}
