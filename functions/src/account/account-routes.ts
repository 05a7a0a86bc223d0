import { getAccountEndpoint } from '@/domain/account';

import type { ServerDependencies } from '../dependencies';
import { readAccount } from './read-account';
import { createRoute, type Route } from '../http/route';

export function createAccountRoutes(dependencies: ServerDependencies): Route[] {
  return [createRoute(getAccountEndpoint, ({ member }) => readAccount(dependencies, member.uid))];
}
