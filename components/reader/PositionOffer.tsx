import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { convertAudioToTarget, convertRecordToTarget, isTargetVisible } from '@/domain/reading-position';
import { useSyncMap } from '@/hooks/playback/use-sync-map';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import type { ReaderSession } from '@/services/reader/reader-session';

import { Entrance } from '../ui/Entrance';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

/** Offers a newer position from the audiobook or another device, unless it is already on the page. */
export function PositionOffer({ session: { title, position } }: { session: ReaderSession }): ReactElement | null {
  const styles = useStyles();
  const { location, offeredProgress } = useStore(position.store);
  const { data: syncMap = [], isLoading } = useSyncMap(title);
  if (!location || !offeredProgress || isLoading) return null;

  const isAudio = offeredProgress.itemType === 'audio';
  const target = isAudio
    ? convertAudioToTarget(title, syncMap, Number(offeredProgress.position))
    : convertRecordToTarget(title.ebook, offeredProgress);
  if (isTargetVisible(target, location)) return null;

  const percent = Math.floor(offeredProgress.percent);
  return (
    <Entrance role="status" style={styles.offer}>
      <Icon name={isAudio ? 'headset-outline' : 'phone-portrait-outline'} color="accent" />
      <Text isCompact variant="captionStrong" style={styles.message}>
        {isAudio ? `You listened to ${percent}%` : `You read to ${percent}% on another device`}
      </Text>
      <TextButton label="Go there" onPress={() => position.goToTarget(target, 'jump')} />
      <IconButton
        variant="plain"
        icon="close"
        color="secondaryText"
        label="Stay here"
        onPress={() => position.dismissOffer()}
      />
    </Entrance>
  );
}

const useStyles = createStylesHook((palette) => ({
  offer: {
    position: 'absolute',
    bottom: 0,
    width: '92%',
    maxWidth: SIZES.maxDialogWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: palette.elevatedFill,
    boxShadow: palette.elevatedShadow,
  },
  message: { flex: 1, paddingHorizontal: SPACING.md },
}));
