import { millisecondsInMinute } from 'date-fns/constants';

import { useServices } from '@/contexts/ServicesContext';
import type { Usage } from '@/domain/companion/companion';
import { getUsageEndpoint } from '@/domain/companion/companion-endpoints';

import { useEndpointQuery } from '../api/use-endpoint-query';

/** Undefined until it has loaded. It is fetched again when the limit resets. */
export function useUsage(): Usage | undefined {
  const { serverClock } = useServices();
  const getRefetchDelayMs = (usage?: Usage): number | false =>
    usage !== undefined && Math.max(usage.resetsAt - serverClock.getNowMs(), millisecondsInMinute);
  return useEndpointQuery(getUsageEndpoint, {}, { refetchInterval: ({ state }) => getRefetchDelayMs(state.data) }).data;
}
