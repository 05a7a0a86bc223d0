import type { Pathway } from '@/domain/pathway/pathway';
import { type AssessmentResult, buildAssessmentResult } from '@/services/pathway/assessment-result';

import { useRecords } from '../sync/use-records';

export function useAssessmentResult(pathway: Pathway | undefined): AssessmentResult | null {
  const pathways = useRecords('pathway');
  return pathway ? buildAssessmentResult(pathway, pathways) : null;
}
