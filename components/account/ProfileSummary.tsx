import type { ReactElement } from 'react';

import type { Account } from '@/domain/account/account';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export const PROFILE_AVATAR_SIZE = 64;

export function ProfileSummary({ account, onEdit }: { account: Account; onEdit(): void }): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Column gap="md">
      <Row gap="lg">
        <Avatar name={account.displayName} imageUrl={account.avatarUrl} size={PROFILE_AVATAR_SIZE} />
        <Column fill>
          <Text variant="title" numberOfLines={2}>
            {account.displayName || 'Add your name'}
          </Text>
          <Text variant="caption" color="secondaryText">
            {account.email}
          </Text>
          {account.phoneNumber !== null && (
            <Text variant="caption" color="secondaryText">
              {account.phoneNumber}
            </Text>
          )}
        </Column>
        {!isNarrowWindow && (
          <Button isSmall variant="secondary" label="Edit" aria-label="Edit profile" onPress={onEdit} />
        )}
      </Row>
      {isNarrowWindow && <Button isSmall variant="secondary" label="Edit profile" onPress={onEdit} />}
    </Column>
  );
}
