import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';

import type { Passkey } from '@/domain/auth/passkeys';
import { useRemovePasskey } from '@/hooks/auth/use-passkeys';

import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { IconCircle } from '../ui/IconCircle';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { id, deviceName, createdAt, lastUsedAt } = passkey;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate: removePasskey, isPending } = useRemovePasskey();
  const closeDialog = (): void => setIsDialogOpen(false);

  return (
    <Card>
      <Row gap="md">
        <IconCircle icon="finger-print" />
        <Column fill>
          <Text variant="bodyStrong">{deviceName}</Text>
          <Text variant="caption" color="secondaryText">
            Added {format(createdAt, 'PP')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {lastUsedAt === null ? 'Not used yet' : `Used ${format(lastUsedAt, 'PP')}`}
          </Text>
        </Column>
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="danger"
          label={`Remove ${deviceName} passkey`}
          onPress={() => setIsDialogOpen(true)}
        />
      </Row>
      {isDialogOpen && (
        <Dialog
          title="Remove this passkey?"
          message="It will no longer sign you in. You can always get a code by email."
          action={{
            label: 'Remove passkey',
            variant: 'danger',
            isLoading: isPending,
            onPress: () => removePasskey(id, { onSettled: closeDialog }),
          }}
          onClose={closeDialog}
        />
      )}
    </Card>
  );
}
