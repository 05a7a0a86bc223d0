import type { ReactElement } from 'react';

import { ItemAbout } from '@/components/catalog/ItemAbout';
import { UnlistedBanner } from '@/components/catalog/UnlistedBanner';
import { AttachmentRow } from '@/components/course/AttachmentRow';
import { CourseHeader } from '@/components/course/CourseHeader';
import { CourseSkeleton } from '@/components/course/CourseSkeleton';
import { ModuleCard } from '@/components/course/ModuleCard';
import { DownloadButton } from '@/components/downloads/DownloadButton';
import { KeyIdeas } from '@/components/guide/KeyIdeas';
import { MiniPlayer } from '@/components/playback/MiniPlayer';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import type { Course, Lesson } from '@/domain/catalog/catalog';
import { formatCount } from '@/domain/common/format';
import { useIsFormatLocked } from '@/hooks/billing/use-is-format-locked';
import { useIsItemAvailable } from '@/hooks/catalog/use-is-item-available';
import { useItemOfKind } from '@/hooks/catalog/use-item';
import { useCourseProgress } from '@/hooks/course/use-course-progress';
import { useLoadedSource } from '@/hooks/playback/use-playback';
import { useSampleFormats } from '@/hooks/sample/use-sample-formats';

import { useDownloadActions } from '../hooks/use-download-actions';
import { useKeyIdeaActions } from '../hooks/use-key-idea-actions';
import { useOpenContent } from '../hooks/use-open-content';
import { useOpenPlayer } from '../hooks/use-open-player';
import { useOpenSample } from '../hooks/use-open-sample';
import type { StackScreenProps } from '../navigation/routes';

type Props = StackScreenProps<'Course'>;

function CourseContent({ course, navigation }: Pick<Props, 'navigation'> & { course: Course }): ReactElement {
  const progress = useCourseProgress(course);
  const keyIdeaActions = useKeyIdeaActions(course);
  const isFormatLocked = useIsFormatLocked();
  const openContent = useOpenContent();
  const isAvailable = useIsItemAvailable()(course);
  const openSample = useOpenSample();
  const sampleLessonId = useSampleFormats()(course).includes('course') ? course.sample?.course?.lessonId : undefined;

  const { nextLesson, isStarted, completedAt, completedLessonIds } = progress;
  const completionMessage = nextLesson
    ? `${formatCount(course.lessons.length - completedLessonIds.size, 'new lesson')} since you finished.`
    : 'Every lesson stays here to revisit.';
  const attachments = [...course.attachments, ...course.lessons.flatMap((lesson) => lesson.attachments)];
  const openLesson = (lesson: Lesson): void =>
    openContent(course, { format: 'course', params: { lessonId: lesson.id } });
  const openLessonRow = (lesson: Lesson): void =>
    lesson.id === sampleLessonId ? openSample(course) : openLesson(lesson);
  const openWorksheetPlans = (): void => navigation.navigate('Plans', { itemId: course.id, format: 'worksheet' });

  return (
    <>
      <CourseHeader course={course} progress={progress} />
      <UnlistedBanner item={course} />
      {completedAt !== null && <Banner icon="trophy" title="Course complete" message={completionMessage} />}
      {sampleLessonId && <Button icon="play" label="Free sample: lesson 1" onPress={() => openSample(course)} />}
      {nextLesson && isAvailable && (
        <Button
          variant={sampleLessonId ? 'secondary' : 'primary'}
          icon={sampleLessonId || isFormatLocked(course, 'course') ? 'lock-closed' : 'play'}
          label={isStarted ? `Continue lesson ${course.lessons.indexOf(nextLesson) + 1}` : 'Start course'}
          onPress={() => openLesson(nextLesson)}
        />
      )}
      {course.modules.map((courseModule) => (
        <ModuleCard
          key={courseModule.id}
          course={course}
          courseModule={courseModule}
          progress={progress}
          sampleLessonId={sampleLessonId}
          onOpenLesson={openLessonRow}
        />
      ))}
      {attachments.length > 0 && isAvailable && (
        <Section title="Guides and worksheets">
          <Card>
            {attachments.map((attachment, index) => (
              <AttachmentRow key={index} course={course} attachment={attachment} onLocked={openWorksheetPlans} />
            ))}
          </Card>
        </Section>
      )}
      {course.guideHash !== null && isAvailable && <KeyIdeas itemId={course.id} actions={keyIdeaActions} />}
      <ItemAbout
        item={course}
        onOpenTopic={(topic) => navigation.popTo('Tabs', { screen: 'Catalog', params: { topic } })}
      />
      {course.authors.map(({ id: authorId, name }) => (
        <ListRow
          key={authorId}
          leading={<Avatar name={name} />}
          label={name}
          description="Instructor"
          onPress={() => navigation.push('Author', { authorId })}
        />
      ))}
    </>
  );
}

export function CourseScreen({ navigation, route }: Props): ReactElement {
  const { courseId } = route.params;
  const { item: course, error, refetch } = useItemOfKind('course', courseId);
  const isNarrationLoaded = useLoadedSource()?.courseId === courseId;
  const isItemAvailable = useIsItemAvailable();
  const downloadActions = useDownloadActions();
  const openPlayer = useOpenPlayer();

  return (
    <Screen>
      <ScreenHeader
        onBack={navigation.goBack}
        actions={course && isItemAvailable(course) && <DownloadButton item={course} {...downloadActions} />}
      />
      <ScrollContent>
        {course && <CourseContent course={course} navigation={navigation} />}
        {error && <ErrorState error={error} onRetry={refetch} />}
        {!course && !error && <CourseSkeleton />}
      </ScrollContent>
      {isNarrationLoaded && <MiniPlayer onOpen={openPlayer} />}
    </Screen>
  );
}
