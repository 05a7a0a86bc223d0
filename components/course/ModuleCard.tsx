import type { ReactElement } from 'react';

import type { Course, CourseModule, Lesson } from '@/domain/catalog/catalog';
import { formatDuration } from '@/domain/common/format';
import { usePlayingItemId } from '@/hooks/playback/use-playback';
import type { CourseProgress } from '@/services/course/course-progress';

import { LockIcon } from '../sample/LockIcon';
import { Badge } from '../ui/Badge';
import { ExpandableCard } from '../ui/ExpandableCard';
import { ListRow } from '../ui/ListRow';
import { StepMarker } from '../ui/StepMarker';

interface ModuleCardProps {
  course: Course;
  courseModule: CourseModule;
  progress: CourseProgress;
  /** Set while only this lesson is unlocked. */
  sampleLessonId?: string;
  onOpenLesson(lesson: Lesson): void;
}

export function ModuleCard({
  course,
  courseModule,
  progress: { completedLessonIds, nextLesson },
  sampleLessonId,
  onOpenLesson,
}: ModuleCardProps): ReactElement {
  const playingItemId = usePlayingItemId();
  const lessons = course.lessons.filter((lesson) => lesson.moduleId === courseModule.id);
  const completedCount = lessons.filter((lesson) => completedLessonIds.has(lesson.id)).length;
  const isComplete = completedCount === lessons.length;

  return (
    <ExpandableCard
      label={`Module ${courseModule.order + 1} · ${isComplete ? 'Complete' : `${completedCount} of ${lessons.length}`}`}
      title={courseModule.name}
      leading={isComplete && <StepMarker isDone />}
      isInitiallyExpanded={nextLesson?.moduleId === courseModule.id}
    >
      {lessons.map((lesson) => {
        const isDone = completedLessonIds.has(lesson.id);
        const isPlaying = lesson.id === playingItemId;
        const isLocked = sampleLessonId !== undefined && lesson.id !== sampleLessonId;
        const durationText = formatDuration(lesson.durationSec);
        return (
          <ListRow
            key={lesson.id}
            aria-label={[lesson.name, isDone ? 'complete' : durationText, isPlaying && 'playing', isLocked && 'locked']
              .filter(Boolean)
              .join(', ')}
            leading={
              <StepMarker
                isDone={isDone}
                isCurrent={lesson === nextLesson}
                label={course.lessons.indexOf(lesson) + 1}
              />
            }
            label={lesson.name}
            value={isPlaying ? undefined : durationText}
            accessory={isPlaying ? <Badge icon="volume-high" label="Playing" /> : isLocked && <LockIcon />}
            onPress={() => onOpenLesson(lesson)}
          />
        );
      })}
    </ExpandableCard>
  );
}
