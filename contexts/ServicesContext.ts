import { createContext, use } from 'react';

import type { Services } from '@/services/session/services';

export const ServicesContext = createContext<Services | null>(null);

/** The services of the current session. They are replaced, without a remount, when the account changes. */
export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
