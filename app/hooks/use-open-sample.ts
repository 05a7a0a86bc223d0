import { useNavigation } from '@react-navigation/native';

import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { SampleFormat } from '@/domain/sample/sample';
import { useSampleFormats } from '@/hooks/sample/use-sample-formats';

import { type ContentTarget, navigateToContent } from '../navigation/content-target';
import type { StackNavigation } from '../navigation/routes';

/** A course needs its `lessonId`. */
export function navigateToSample(
  navigation: StackNavigation,
  itemId: string,
  format: SampleFormat | undefined,
  lessonId?: string,
): void {
  const target: ContentTarget = lessonId
    ? { format: 'course', params: { lessonId } }
    : { format: format === 'audio' ? 'audio' : 'ebook' };
  navigateToContent(navigation, itemId, target, { isSample: true });
}

/** Resumes an item's sample, without an account. `format` defaults to the first one of `useSampleFormats`. */
export function useOpenSample(): (item: TitleOrCourse, format?: SampleFormat) => void {
  const navigation = useNavigation<StackNavigation>();
  const listSampleFormats = useSampleFormats();

  return (item, format = listSampleFormats(item)[0]) =>
    navigateToSample(navigation, item.id, format, item.sample?.course?.lessonId);
}
