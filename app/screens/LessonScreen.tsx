import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { LessonCompletion } from '@/components/course/LessonCompletion';
import { LessonPlaceholder } from '@/components/course/LessonPlaceholder';
import { LessonSlide } from '@/components/course/LessonSlide';
import { TranscriptView } from '@/components/course/TranscriptView';
import { WorksheetsButton } from '@/components/course/WorksheetsButton';
import { BookmarkButton } from '@/components/playback/BookmarkButton';
import { PlaybackErrorBanner } from '@/components/playback/PlaybackErrorBanner';
import { PlaybackVisitBar } from '@/components/playback/PlaybackVisitBar';
import { Scrubber } from '@/components/playback/Scrubber';
import { SpeedButton } from '@/components/playback/SpeedButton';
import { TransportControls } from '@/components/playback/TransportControls';
import { FixedContent } from '@/components/ui/FixedContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { ApiError } from '@/domain/api/api-error';
import type { Course, Lesson } from '@/domain/catalog/catalog';
import { useItemOfKind } from '@/hooks/catalog/use-item';
import { useLessonFiles } from '@/hooks/course/use-lesson-files';
import { createLessonSource } from '@/services/playback/playback-source';
import { isPlaybackActive, selectSourceState } from '@/services/playback/playback-state';
import { playRequestedPosition } from '@/services/playback/requested-position';
import { getOpenSample } from '@/services/sample/edition';

import { useConsumeStartPosition } from '../hooks/use-consume-start-position';
import { useEdition } from '../hooks/use-edition';
import { usePlaybackPlansRedirect } from '../hooks/use-playback-plans-redirect';
import { useSampleEndListener, useSampleExits } from '../hooks/use-sample-exits';
import type { StackScreenProps } from '../navigation/routes';

type Props = StackScreenProps<'Lesson'>;

function LessonContent({
  course,
  lesson,
  navigation,
  route,
}: Props & { course: Course; lesson: Lesson }): ReactElement | null {
  const { startSec } = route.params;
  const { playback } = useServices();
  const isFocused = useIsFocused();
  const source = createLessonSource(course, lesson);
  const { data: files, error, refetch } = useLessonFiles(lesson);
  const isLocked = usePlaybackPlansRedirect(source, error);

  const startPlayback = useEffectEvent(() => {
    if (startSec !== undefined && !isLocked) playRequestedPosition(playback, source, route.params);
  });
  useEffect(() => startPlayback(), [startSec]);
  useConsumeStartPosition(source);

  const { openSampleEnd } = useSampleExits(course, 'course');
  useSampleEndListener(source, () => {
    const nextLesson = course.lessons[course.lessons.indexOf(lesson) + 1];
    if (nextLesson) openSampleEnd({ lessonId: nextLesson.id });
  });

  /** The narration continues, from `nextLesson`'s stored position, only for a member who is listening. */
  function openLesson(nextLesson: Lesson): void {
    if (getOpenSample(course)) return openSampleEnd({ lessonId: nextLesson.id });
    const status = selectSourceState(playback.store.getState(), source)?.status ?? 'idle';
    if (isPlaybackActive(status) || status === 'finished') playback.playSource(createLessonSource(course, nextLesson));
    navigation.setParams({ lessonId: nextLesson.id, startSec: undefined });
  }

  if (isLocked) return null;
  return (
    <>
      <ScreenHeader
        title={lesson.name}
        subtitle={`Lesson ${course.lessons.indexOf(lesson) + 1} of ${course.lessons.length} · ${getOpenSample(course) ? 'Free sample' : course.name}`}
        onBack={navigation.goBack}
        actions={
          <WorksheetsButton
            course={course}
            lesson={lesson}
            onLocked={() => navigation.navigate('Plans', { itemId: course.id, format: 'worksheet' })}
          />
        }
      />
      {files ? (
        <>
          <FixedContent>
            <LessonSlide uri={files.slideUri} name={lesson.name} />
          </FixedContent>
          <TranscriptView source={source} transcript={files.transcript} isFocused={isFocused} />
          <FixedContent>
            <PlaybackErrorBanner source={source} />
            <PlaybackVisitBar source={source} />
            <Scrubber isInline source={source} />
            <TransportControls
              isSmall
              source={source}
              leading={<SpeedButton source={source} />}
              trailing={<BookmarkButton source={source} sentences={files.transcript} />}
            />
            <LessonCompletion
              course={course}
              lesson={lesson}
              onOpenLesson={openLesson}
              onOpenCourse={() => navigation.popTo('Course', { courseId: course.id })}
            />
          </FixedContent>
        </>
      ) : (
        <LessonPlaceholder error={error} onRetry={refetch} />
      )}
    </>
  );
}

export function LessonScreen({ navigation, route }: Props): ReactElement {
  const { courseId, lessonId } = route.params;
  const { item, error, refetch } = useItemOfKind('course', courseId);
  const course = useEdition(item, 'course', route.params.isSample && lessonId === item?.sample?.course?.lessonId);
  const lesson = course?.lessons.find(({ id }) => id === lessonId);

  return (
    <Screen>
      {course && lesson ? (
        <LessonContent key={lessonId} course={course} lesson={lesson} navigation={navigation} route={route} />
      ) : (
        <>
          <ScreenHeader onBack={navigation.goBack} />
          <LessonPlaceholder
            error={course ? new ApiError(404, 'not_found', `no lesson has lessonId "${lessonId}"`) : error}
            onRetry={refetch}
          />
        </>
      )}
    </Screen>
  );
}
