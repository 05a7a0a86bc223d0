import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useSyncMap } from '@/hooks/playback/use-sync-map';
import type { ReaderSession } from '@/services/reader/reader-session';
import { convertAudioToTarget, convertRecordToTarget, isTargetVisible } from '@/services/reader/reading-position';

import { NoticeBar } from '../ui/NoticeBar';

/** Offers a newer position from the audiobook or another device, unless it is already on the page. */
export function PositionOffer({ session: { title, position } }: { session: ReaderSession }): ReactElement | null {
  const { location, offeredProgress } = useStore(position.store);
  const { data: syncMap = [], isLoading } = useSyncMap(title);
  if (!location || !offeredProgress || isLoading) return null;

  const isAudio = offeredProgress.itemType === 'audio';
  const target = isAudio
    ? convertAudioToTarget(title, syncMap, Number(offeredProgress.position))
    : convertRecordToTarget(title, offeredProgress);
  if (isTargetVisible(target, location)) return null;

  const percent = Math.floor(offeredProgress.percent);
  return (
    <NoticeBar
      icon={isAudio ? 'headset-outline' : 'phone-portrait-outline'}
      message={isAudio ? `You listened to ${percent}%` : `You read to ${percent}% on another device`}
      action={{ label: 'Go there', onPress: () => position.goToTarget(target, 'jump') }}
      closeLabel="Stay here"
      style={styles.offer}
      onClose={() => position.dismissOffer()}
    />
  );
}

const styles = StyleSheet.create({ offer: { position: 'absolute', bottom: 0, width: '92%' } });
