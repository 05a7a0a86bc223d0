import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { shareAccountExport } from '@/services/account/account-data';
import { getErrorMessage } from '@/services/api/error-messages';

import { ListRow } from '../ui/ListRow';

const MESSAGE_BY_CODE = { rate_limited: 'You’ve made several exports already. Try again in an hour.' };

export function ExportDataRow({ description }: { description?: string }): ReactElement {
  const services = useServices();
  const { mutate: exportData, isPending } = useMutation({
    mutationFn: () => shareAccountExport(services),
    onError: (error) => services.toasts.showError(getErrorMessage(error, MESSAGE_BY_CODE)),
  });

  return (
    <ListRow
      icon="download-outline"
      label="Export my data"
      description={description}
      value={isPending ? 'Preparing…' : undefined}
      aria-busy={isPending}
      disabled={isPending}
      onPress={exportData}
    />
  );
}
