import type { ReactElement } from 'react';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useAccount } from '@/hooks/account/use-account';
import { useLearningStatistics } from '@/hooks/progress/use-learning-statistics';
import { useFirstSync } from '@/hooks/sync/use-first-sync';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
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

function StreakButton({ onPress }: { onPress(): void }): ReactElement {
  const styles = useStyles();
  const { streakDayCount } = useLearningStatistics();
  const { isDone: isStreakKnown } = useFirstSync();
  return (
    <Touchable
      aria-label={isStreakKnown ? `${streakDayCount}-day streak` : 'Progress'}
      style={styles.streak}
      onPress={onPress}
    >
      <Icon name={isStreakKnown && streakDayCount > 0 ? 'flame' : 'flame-outline'} size="sm" color="goldText" />
      <Text isCompact variant="bodyStrong" color="goldText">
        {isStreakKnown ? streakDayCount : '–'}
      </Text>
    </Touchable>
  );
}

export function MemberHeader({ onOpenProgress, onOpenProfile }: MemberHeaderProps): ReactElement {
  const { clock } = useServices();
  const { displayName = '', avatarUrl } = useAccount() ?? {};
  const [firstName] = displayName.split(' ');

  return (
    <TabHeader
      title={firstName || 'Welcome'}
      overline={
        <Text isCompact variant="caption" color="secondaryText">
          {getGreeting(new Date(clock.getNowMs()).getHours())}
        </Text>
      }
      actions={
        <>
          <StreakButton onPress={onOpenProgress} />
          <Touchable aria-label="Profile" onPress={onOpenProfile}>
            <Avatar name={displayName} imageUrl={avatarUrl} />
          </Touchable>
        </>
      }
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  streak: {
    height: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.round,
    backgroundColor: palette.goldTint,
  },
}));
