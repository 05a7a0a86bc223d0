import { publishStorefrontEndpoint } from '@/domain/storefront/definition-endpoints';
import { storefrontDefinitionSchema } from '@/domain/storefront/storefront-definition';

import { prepareRequest, type Publication } from './publication';
import type { Source } from '../sources/find-sources';
import { readYamlFile } from '../sources/read-yaml';

export async function prepareStorefront(source: Source): Promise<Publication> {
  const body = await readYamlFile(source.path, storefrontDefinitionSchema);
  return {
    id: 'storefront',
    name: 'Storefront',
    details: [`shelves: ${body.shelves.length}, situation pages: ${body.situationPages.length}`],
    dryRunDetails: ['only the server checks item IDs, section names and situations'],
    submitRequest: prepareRequest(publishStorefrontEndpoint, { body }),
  };
}
