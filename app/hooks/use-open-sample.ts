import { useNavigation } from '@react-navigation/native';

import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { SampleFormat } from '@/domain/sample/sample';
import { useSampleFormats } from '@/hooks/sample/use-sample-formats';

import type { StackNavigation } from '../navigation/routes';

/** A course needs its `lessonId`. */
export function navigateToSample(
  navigation: StackNavigation,
  itemId: string,
  format: SampleFormat | undefined,
  lessonId?: string,
): void {
  if (lessonId) navigation.navigate('Lesson', { courseId: itemId, lessonId, isSample: true });
  else navigation.navigate(format === 'audio' ? 'Player' : 'Reader', { titleId: itemId, isSample: true });
}

/** Resumes an item's sample, without an account. `format` defaults to the first one of `useSampleFormats`. */
export function useOpenSample(): (item: TitleOrCourse, format?: SampleFormat) => void {
  const navigation = useNavigation<StackNavigation>();
  const listSampleFormats = useSampleFormats();

  return (item, format = listSampleFormats(item)[0]) =>
    navigateToSample(navigation, item.id, format, item.sample?.course?.lessonId);
}
