import type { Publication } from './publication';

export async function prepareRules(): Promise<Publication> {
  throw new Error('the admin API has no route for pathway rules');
}
