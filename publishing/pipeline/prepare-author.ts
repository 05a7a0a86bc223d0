import { publishAuthorEndpoint } from '@/domain/admin/admin-endpoints';
import { createSlug } from '@/domain/admin/admin-ids';

import { prepareRequest, type Publication } from './publication';
import type { Workspace } from './workspace';
import { findSingleFile, getSingleFile } from '../sources/file-names';
import type { Source } from '../sources/find-sources';
import { authorYamlSchema } from '../sources/metadata-schemas';
import { readYamlFile } from '../sources/read-yaml';

export async function prepareAuthor({ filePaths }: Source, workspace: Workspace): Promise<Publication> {
  const yamlPath = getSingleFile(filePaths, 'authorYaml');
  const { name, bio, id = createSlug(name) } = await readYamlFile(yamlPath, authorYamlSchema);
  const photoPath = findSingleFile(filePaths, 'photo');
  const body = { name, bio, photoKey: photoPath && (await workspace.addSourceImage(photoPath)) };
  return {
    id,
    name,
    details: [],
    submitRequest: prepareRequest(publishAuthorEndpoint, { params: { authorId: id }, body }),
  };
}
