import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { type Question, QUESTIONS } from '@/domain/pathway/assessment-questions';
import { scoreAssessmentEndpoint } from '@/domain/pathway/pathway-endpoints';
import { playSuccessHaptic } from '@/services/feedback/haptics';

import { useFinishedIds } from '../progress/use-finished-ids';

interface AssessmentSteps {
  question: Question;
  questionIndex: number;
  /** Undefined until a choice is made. A slider starts in the middle. */
  value: number | undefined;
  /** True on the question at which a stored draft resumed. */
  isResumed: boolean;
  setValue(value: number): void;
  setQuestionIndex(questionIndex: number): void;
  /** Discards the draft, with Undo. */
  restartAssessment(): void;
}

/** Steps through the questions. Every answer is stored, and a draft resumes at its first unanswered question. */
export function useAssessmentSteps(): AssessmentSteps {
  const { pathways, toasts } = useServices();
  const draftValues = useStore(pathways.draftStore, (state) => state.draftValues);
  const [resumedIndex, setResumedIndex] = useState(Math.min(draftValues.length, QUESTIONS.length - 1));
  const [questionIndex, setQuestionIndex] = useState(resumedIndex);
  const question = QUESTIONS[questionIndex];
  if (!question) throw new RangeError(`questionIndex ${questionIndex} is out of range`);

  function setValue(value: number): void {
    const nextValues = [...draftValues];
    nextValues[questionIndex] = value;
    pathways.saveDraftValues(nextValues);
  }

  function openDraft(values: number[], index: number): void {
    pathways.saveDraftValues(values);
    setResumedIndex(index);
    setQuestionIndex(index);
  }

  function restartAssessment(): void {
    openDraft([], 0);
    toasts.showToast({
      message: 'Answers cleared',
      action: { label: 'Undo', onPress: () => openDraft(draftValues, questionIndex) },
    });
  }

  const defaultValue = question.kind === 'slider' ? Math.floor(question.options.length / 2) : undefined;
  return {
    question,
    questionIndex,
    value: draftValues[questionIndex] ?? defaultValue,
    isResumed: resumedIndex > 0 && questionIndex === resumedIndex,
    setValue,
    setQuestionIndex,
    restartAssessment,
  };
}

interface AssessmentSubmission {
  isSubmitting: boolean;
  error: Error | null;
  submitAssessment(): void;
}

export function useAssessmentSubmission(onSuccess: () => void): AssessmentSubmission {
  const { api, pathways, sync } = useServices();
  const { titleIds, courseIds } = useFinishedIds();

  // Fetches other devices' pathways and progress, on which the result depends.
  useEffect(() => void sync.syncRecords(), [sync]);

  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const { draftValues } = pathways.draftStore.getState();
      const answers = draftValues.map((value, index) => ({ questionId: QUESTIONS[index]?.id ?? '', value }));
      const body = { answers, finishedItemIds: [...titleIds, ...courseIds] };
      pathways.adoptPathway(await api.sendRequest(scoreAssessmentEndpoint, { body }));
      pathways.saveDraftValues([]);
      playSuccessHaptic();
    },
  });
  return { isSubmitting: isPending, error, submitAssessment: () => mutate(undefined, { onSuccess }) };
}
