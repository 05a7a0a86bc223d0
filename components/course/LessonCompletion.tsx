import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Course, Lesson } from '@/domain/catalog/catalog';
import { useCourseProgress } from '@/hooks/course/use-course-progress';
import { useLessonCompletion } from '@/hooks/course/use-lesson-completion';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { createLessonSource } from '@/services/playback/playback-source';
import { getOpenSample } from '@/services/sample/edition';

import { Button } from '../ui/Button';
import { Celebration } from '../ui/Celebration';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Stack';
import { TextButton } from '../ui/TextButton';

interface LessonCompletionProps {
  course: Course;
  lesson: Lesson;
  onOpenLesson(lesson: Lesson): void;
  onOpenCourse(): void;
}

/** "Mark complete", then "Next lesson". Completing the course here, also by listening, opens a dialog. */
export function LessonCompletion({ course, lesson, onOpenLesson, onOpenCourse }: LessonCompletionProps): ReactElement {
  const { completedLessonIds, completedAt, nextLesson: incompleteLesson } = useCourseProgress(course);
  const { markAsComplete, markAsUnfinished } = useLessonCompletion(createLessonSource(course, lesson));
  const isComplete = completedAt !== null;
  const [isCelebrationDue, setIsCelebrationDue] = useState(!isComplete);
  const isNarrowWindow = useIsNarrowWindow();
  const nextLesson = course.lessons[course.lessons.indexOf(lesson) + 1] ?? incompleteLesson;

  if (!completedLessonIds.has(lesson.id)) {
    return (
      <Button
        isAdvancing
        variant="secondary"
        icon="checkmark-circle-outline"
        label="Mark complete"
        onPress={markAsComplete}
      />
    );
  }

  const { icon, ...forwardAction } = nextLesson
    ? ({
        icon: getOpenSample(course) ? 'lock-closed' : 'arrow-forward',
        label: 'Next lesson',
        onPress: () => onOpenLesson(nextLesson),
      } as const)
    : ({ icon: 'school-outline', label: 'See course', onPress: onOpenCourse } as const);
  return (
    <Row gap="lg">
      <TextButton isSmall isAdvancing label="Mark as unfinished" style={styles.unfinish} onPress={markAsUnfinished} />
      <Button fill isAdvancing icon={isNarrowWindow ? undefined : icon} {...forwardAction} />
      {isCelebrationDue && isComplete && (
        <Dialog
          illustration={<Celebration icon="school" />}
          title="Course complete"
          message={`You finished ${course.name}. Pick one idea from it and try it this week.`}
          closeLabel="Done"
          onClose={() => setIsCelebrationDue(false)}
          onUndo={markAsUnfinished}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ unfinish: { maxWidth: '45%' } });
