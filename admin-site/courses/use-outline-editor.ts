import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import {
  createLesson,
  createModule,
  type LessonValues,
  listLessons,
  listMissingParts,
  type ModuleValues,
  type OutlineValues,
} from './course-outline';
import { createEntryId, moveEntry, moveNestedEntry } from '../curation/list-edits';
import { useErrorReveal } from '../curation/use-error-reveal';
import type { MoveOffset } from '../ui/MoveButtons';

export interface OutlineEditor {
  modules: ModuleValues[];
  /** In course order. */
  lessons: LessonValues[];
  selectedLesson: LessonValues | undefined;
  /** True from a refused attempt to save until the outline is complete. */
  showsErrors: boolean;
  addModule(): void;
  renameModule(module: ModuleValues, name: string): void;
  moveModule(index: number, offset: MoveOffset): void;
  removeModule(index: number): void;
  addLesson(module: ModuleValues): void;
  selectLesson(lessonId: string): void;
  updateLesson(lessonId: string, update: (lesson: LessonValues) => LessonValues): void;
  moveLesson(lesson: LessonValues, offset: MoveOffset): void;
  removeLesson(lessonId: string): void;
}

/** Edits the `modules` field of the enclosing `DraftForm`. */
export function useOutlineEditor(): OutlineEditor {
  const form = useFormContext<OutlineValues>();
  const { field, fieldState } = useController<OutlineValues, 'modules'>({ name: 'modules' });
  const [selectedId, selectLesson] = useState<string>();
  const modules = field.value;
  const lessons = listLessons(modules);

  useErrorReveal(null, () => {
    const incompleteLesson = lessons.find((lesson) => listMissingParts(lesson).length > 0);
    if (fieldState.invalid && incompleteLesson) selectLesson(incompleteLesson.id);
  });

  /** Reads the form's current value, because an upload calls it after later renders. */
  function updateLessons(update: (lessons: LessonValues[]) => LessonValues[]): void {
    field.onChange(form.getValues('modules').map((module) => ({ ...module, lessons: update(module.lessons) })));
  }

  function replaceModule(module: ModuleValues, changes: Partial<ModuleValues>): void {
    field.onChange(modules.with(modules.indexOf(module), { ...module, ...changes }));
  }

  return {
    modules,
    lessons,
    selectedLesson: lessons.find(({ id }) => id === selectedId) ?? lessons[0],
    showsErrors: fieldState.invalid,
    selectLesson,
    renameModule: (module, name) => replaceModule(module, { name }),
    moveModule: (index, offset) => field.onChange(moveEntry(modules, index, index + offset)),
    removeModule: (index) => field.onChange(modules.toSpliced(index, 1)),
    updateLesson: (lessonId, update) =>
      updateLessons((list) => list.map((lesson) => (lesson.id === lessonId ? update(lesson) : lesson))),
    removeLesson: (lessonId) => updateLessons((list) => list.filter(({ id }) => id !== lessonId)),

    addModule() {
      const module = createModule(createEntryId());
      field.onChange([...modules, module]);
      selectLesson(module.lessons[0]?.id);
    },

    addLesson(module) {
      const lesson = createLesson(createEntryId());
      replaceModule(module, { lessons: [...module.lessons, lesson] });
      selectLesson(lesson.id);
    },

    moveLesson(lesson, offset) {
      const lessonLists = moveNestedEntry(
        modules.map((module) => module.lessons),
        lesson,
        offset,
      );
      field.onChange(modules.map((module, index) => ({ ...module, lessons: lessonLists[index] })));
      selectLesson(lesson.id);
    },
  };
}
