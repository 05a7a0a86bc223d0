import { useNavigation } from '@react-navigation/native';

import type { PlaybackSource } from '@/services/playback/playback-source';
import { getOpenSample } from '@/services/sample/edition';

import type { StackNavigation } from '../navigation/routes';

/** Opens the screen of the mini player's source, which keeps playing or stays paused. */
export function useOpenPlayer(): (source: PlaybackSource) => void {
  const navigation = useNavigation<StackNavigation>();

  return ({ item, itemId, courseId }) => {
    const isSample = getOpenSample(item) ? true : undefined;
    if (courseId === null) navigation.navigate('Player', { titleId: itemId, keepsPlaybackState: true, isSample });
    else navigation.navigate('Lesson', { courseId, lessonId: itemId, isSample });
  };
}
