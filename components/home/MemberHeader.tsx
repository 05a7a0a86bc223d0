import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAccount } from '@/hooks/account/use-account';

import { LearningSummary } from './LearningSummary';
import { Avatar } from '../ui/Avatar';
import { TabHeader } from '../ui/TabHeader';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MemberHeaderProps {
  onOpenProgress(): void;
  onOpenProfile(): void;
}

function getGreeting(hour: number): string {
  if (hour < 4 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function MemberHeader({ onOpenProgress, onOpenProfile }: MemberHeaderProps): ReactElement {
  const { clock } = useServices();
  const { displayName = '', avatarUrl } = useAccount() ?? {};
  const [firstName] = displayName.split(' ');

  return (
    <TabHeader
      isSingleLine
      title={firstName || 'Welcome'}
      overline={
        <Text isCompact variant="caption" color="secondaryText">
          {getGreeting(new Date(clock.getNowMs()).getHours())}
        </Text>
      }
      actions={
        <>
          <LearningSummary onPress={onOpenProgress} />
          <Touchable aria-label="Profile" onPress={onOpenProfile}>
            <Avatar name={displayName} imageUrl={avatarUrl} />
          </Touchable>
        </>
      }
    />
  );
}
