import type { UseQueryResult } from '@tanstack/react-query';

import type { EndpointResponse } from '@/domain/api/endpoint';
import { listReportsEndpoint, type ReportStatus } from '@/domain/companion/insight-endpoints';

import { useEndpointQuery } from '../hooks/use-endpoint-query';

export type ReportPage = EndpointResponse<typeof listReportsEndpoint>;

export function useReports(status: ReportStatus, cursor?: string): UseQueryResult<ReportPage> {
  return useEndpointQuery(listReportsEndpoint, { query: { status, cursor } });
}
