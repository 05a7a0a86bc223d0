import type { ReactElement } from 'react';

import { useExportAccount } from '@/hooks/account/use-account-data';

import { ListRow } from '../ui/ListRow';

export function ExportDataRow({ description }: { description?: string }): ReactElement {
  const { mutate: exportData, isPending } = useExportAccount();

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
