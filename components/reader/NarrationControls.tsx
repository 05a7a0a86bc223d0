import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import type { ReaderSession } from '@/services/reader/reader-session';

import { Button, type ButtonProps } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface NarrationControlsProps {
  session: ReaderSession;
  isPlaying: boolean;
  isLocked: boolean;
  onToggleReadAlong(): void;
  onListen(): void;
  onOpenPlayer(): void;
}

export function NarrationControls({
  session,
  isPlaying,
  isLocked,
  onToggleReadAlong,
  onListen,
  onOpenPlayer,
}: NarrationControlsProps): ReactElement {
  const { title, readAlong } = session;
  const { isFollowing } = useStore(readAlong.store);
  const isNarrow = useIsNarrowWindow();

  if (isPlaying) {
    const action: ButtonProps = isFollowing
      ? { icon: 'headset-outline', label: 'Player', onPress: onOpenPlayer }
      : { icon: 'locate-outline', label: 'Follow', onPress: () => readAlong.setFollowing(true) };
    return (
      <>
        <Button isSmall variant="secondary" {...action} />
        <IconButton variant="accent" icon="pause" label="Pause narration" onPress={onToggleReadAlong} />
      </>
    );
  }

  return (
    <>
      {title.syncMapKey !== null && !isLocked && (
        <IconButton icon="play" label="Read along" onPress={onToggleReadAlong} />
      )}
      <Button
        isSmall
        variant={isLocked ? 'secondary' : 'primary'}
        icon={isLocked ? 'lock-closed' : 'headset'}
        label={isNarrow ? 'Listen' : 'Listen from here'}
        aria-label="Listen from here"
        onPress={onListen}
      />
    </>
  );
}
