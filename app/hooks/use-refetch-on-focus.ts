import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Endpoint } from '@/domain/api/endpoint';
import { isQueryStale } from '@/services/api/query-client';

/** Fetches the stale queries on `endpoint` again when the screen is shown, since a tab stays mounted. */
export function useRefetchOnFocus(endpoint: Endpoint): void {
  const navigation = useNavigation();
  const { queryClient, queryKeys } = useServices();

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const queryKey = queryKeys.getEndpointKey(endpoint);
        void queryClient.refetchQueries(
          { queryKey, type: 'active', predicate: isQueryStale },
          { cancelRefetch: false },
        );
      }),
    [endpoint, navigation, queryClient, queryKeys],
  );
}
