import { formatDate } from 'date-fns/format';
import { type ReactElement, useState } from 'react';

import { truncateText } from '@/domain/common/text';
import type { ThreadSummary } from '@/domain/companion/companion';
import { useDeleteThread } from '@/hooks/companion/use-delete-thread';
import { getErrorMessage } from '@/services/api/error-messages';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const SCOPE_ICONS = { book: 'book-outline', author: 'person-outline', general: 'library-outline' } as const;
const MAX_LABEL_LENGTH = 80;

interface ThreadRowProps {
  thread: ThreadSummary;
  onOpen(): void;
  onDeleted(): Promise<void>;
}

export function ThreadRow({ thread, onOpen, onDeleted }: ThreadRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteThread(thread.id, onDeleted);
  const label = truncateText(thread.firstQuestion, MAX_LABEL_LENGTH);
  const description = `${thread.scopeName ?? 'General'} · ${formatDate(thread.updatedAt, 'MMM d')}`;

  return (
    <Column>
      <Row>
        <Column fill>
          <ListRow
            icon={SCOPE_ICONS[thread.scope]}
            label={label}
            description={description}
            accessory={null}
            onPress={onOpen}
          />
        </Column>
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="secondaryText"
          label={`Delete “${label}”`}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <Card gap="md">
          <Text role="alert">Delete this conversation from all your devices?</Text>
          <ErrorText message={deletion.error && getErrorMessage(deletion.error)} />
          <Row gap="sm">
            <Button fill isSmall variant="secondary" label="Keep" onPress={() => setIsConfirming(false)} />
            <Button
              fill
              isSmall
              variant="danger"
              label="Delete"
              isLoading={deletion.isPending}
              onPress={deletion.mutate}
            />
          </Row>
        </Card>
      )}
    </Column>
  );
}
