import { formatCount } from '@/domain/common/format';
import { publishTopicListEndpoint, topicListSchema } from '@/domain/topic/topic-list';

import { prepareRequest, type Publication } from './publication';
import type { Source } from '../sources/find-sources';
import { readYamlFile } from '../sources/read-yaml';

export async function prepareTopics(source: Source): Promise<Publication> {
  const body = await readYamlFile(source.path, topicListSchema);
  return {
    id: 'topics',
    name: 'Topics',
    details: [formatCount(body.topics.length, 'topic')],
    submitRequest: prepareRequest(publishTopicListEndpoint, { body }),
  };
}
