import { type ReactElement, useState } from 'react';

import { useOpenCommitmentSheet } from '@/contexts/CommitmentSheetContext';
import type { Course, Lesson } from '@/domain/catalog/catalog';
import { listSections } from '@/domain/catalog/sections';
import { useCourseProgress } from '@/hooks/course/use-course-progress';
import { useLessonCompletion } from '@/hooks/course/use-lesson-completion';
import { useItemSuggestion } from '@/hooks/practice/use-item-suggestion';
import { useAccountAction } from '@/hooks/sample/use-account-action';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { createLessonSource } from '@/services/playback/playback-source';
import { getOpenSample } from '@/services/sample/edition';

import { Button } from '../ui/Button';
import { Celebration } from '../ui/Celebration';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

interface LessonCompletionProps {
  course: Course;
  lesson: Lesson;
  onOpenLesson(lesson: Lesson): void;
  onOpenCourse(): void;
}

/** "Mark complete", then "Try this" and "Next lesson". Completing the course here, also by listening, opens a dialog. */
export function LessonCompletion({ course, lesson, onOpenLesson, onOpenCourse }: LessonCompletionProps): ReactElement {
  const { completedLessonIds, completedAt, nextLesson: incompleteLesson } = useCourseProgress(course);
  const { markAsComplete, markAsUnfinished } = useLessonCompletion(createLessonSource(course, lesson));
  const isComplete = completedAt !== null;
  const [isCelebrationDue, setIsCelebrationDue] = useState(!isComplete);
  const section = listSections(course)[course.lessons.indexOf(lesson)];
  const { isLoading, getSuggestion } = useItemSuggestion(course, section);
  const openCommitmentSheet = useAccountAction('tryThis', useOpenCommitmentSheet());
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

  function startCommitment(): void {
    if (isComplete) setIsCelebrationDue(false);
    openCommitmentSheet(getSuggestion());
  }

  const tryAction = { isAdvancing: true, isLoading, onPress: startCommitment };
  const { icon, ...forwardAction } = nextLesson
    ? ({
        icon: getOpenSample(course) ? 'lock-closed' : 'arrow-forward',
        label: 'Next lesson',
        onPress: () => onOpenLesson(nextLesson),
      } as const)
    : ({ icon: 'school-outline', label: 'See course', onPress: onOpenCourse } as const);
  return (
    <Row gap="sm">
      <IconButton
        isAdvancing
        icon="checkmark-circle"
        color="accent"
        label="Mark as unfinished"
        onPress={markAsUnfinished}
      />
      <Button
        variant="secondary"
        isSmall={isNarrowWindow}
        icon={isNarrowWindow ? undefined : 'flag'}
        label="Try this"
        {...tryAction}
      />
      <Button fill isAdvancing isSmall={isNarrowWindow} icon={isNarrowWindow ? undefined : icon} {...forwardAction} />
      {isCelebrationDue && isComplete && (
        <Dialog
          illustration={<Celebration icon="school" />}
          title="Course complete"
          message={`You finished ${course.name}. Pick one idea from it and try it this week.`}
          action={{ icon: 'flag', label: 'Try an idea', ...tryAction }}
          closeLabel="Done"
          onClose={() => setIsCelebrationDue(false)}
          onUndo={markAsUnfinished}
        />
      )}
    </Row>
  );
}
