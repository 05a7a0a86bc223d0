import { createAuthorEndpoint } from '@/domain/admin/author-endpoints';

import { createUniqueWord } from './admin-catalog';
import { type Member, sendApiRequest } from './members';

export async function createAuthor(editor: Member, name = `Bo ${createUniqueWord()}`) {
  return (await sendApiRequest(createAuthorEndpoint, { body: { name, bio: 'Ran a mill.' } }, editor)).author;
}
