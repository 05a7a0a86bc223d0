import { formatCount } from '@/domain/common/format';
import { pathwayRulesSchema } from '@/domain/pathway/pathway-rules';
import { publishPathwayRulesEndpoint } from '@/domain/pathway/rules-endpoints';

import { prepareRequest, type Publication } from './publication';
import type { Source } from '../sources/find-sources';
import { readYamlFile } from '../sources/read-yaml';

export async function prepareRules(source: Source): Promise<Publication> {
  const body = await readYamlFile(source.path, pathwayRulesSchema, { schema: 'core' });
  return {
    id: 'pathway-rules',
    name: 'Pathway rules',
    details: [formatCount(body.rules.length, 'rule')],
    submitRequest: prepareRequest(publishPathwayRulesEndpoint, { body }),
  };
}
