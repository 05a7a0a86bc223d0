import { type ReactElement, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Course, Lesson } from '@/domain/catalog/catalog';
import { useCourseProgress } from '@/hooks/course/use-course-progress';
import { playSuccessHaptic } from '@/services/feedback/haptics';
import { convertToLocation, createLessonSource } from '@/services/playback/playback-source';

import { Button } from '../ui/Button';
import { Celebration } from '../ui/Celebration';
import { Dialog } from '../ui/Dialog';

interface LessonCompletionProps {
  course: Course;
  lesson: Lesson;
  onOpenLesson(lesson: Lesson): void;
  onOpenCourse(): void;
}

/** "Mark complete", then "Next lesson". Completing the last incomplete lesson, also by listening, opens a dialog. */
export function LessonCompletion({ course, lesson, onOpenLesson, onOpenCourse }: LessonCompletionProps): ReactElement {
  const { records } = useServices();
  const { completedLessonIds, nextLesson: incompleteLesson } = useCourseProgress(course);
  const [isCelebrationDue, setIsCelebrationDue] = useState(incompleteLesson !== undefined);
  const nextLesson = course.lessons[course.lessons.indexOf(lesson) + 1] ?? incompleteLesson;

  function markComplete(): void {
    const source = createLessonSource(course, lesson);
    records.saveProgress({ ...convertToLocation(source, source.durationSec), completed: true });
    playSuccessHaptic();
  }

  if (!completedLessonIds.has(lesson.id)) {
    return (
      <Button
        isAdvancing
        variant="secondary"
        icon="checkmark-circle-outline"
        label="Mark complete"
        onPress={markComplete}
      />
    );
  }
  return (
    <>
      {nextLesson ? (
        <Button isAdvancing icon="arrow-forward" label="Next lesson" onPress={() => onOpenLesson(nextLesson)} />
      ) : (
        <Button icon="checkmark-circle" label="Back to the course" onPress={onOpenCourse} />
      )}
      {isCelebrationDue && !incompleteLesson && (
        <Dialog
          illustration={<Celebration icon="school" />}
          title="Course complete"
          message={`You finished ${course.name}. Pick one idea from it and try it this week.`}
          closeLabel="Done"
          onClose={() => setIsCelebrationDue(false)}
        />
      )}
    </>
  );
}
