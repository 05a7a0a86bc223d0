import { anchorGuide } from './anchor-guide';
import { checkGuide, type KnownSituations } from './check-guide';
import type { QuotableText } from './quotable-text';
import { GUIDE_FILE_NAME, type StudyGuide, studyGuideSchema } from './study-guide';
import { ApiError } from '../api/api-error';
import { parseYamlFile, TEXT_SCALARS } from '../common/parse-yaml-file';

/**
 * Parses and validates the content of a study-guide.yaml. With `text`, it also requires that every section and
 * quotation is found there. Throws an `invalid_guide` error that names the line and the fix of each problem.
 */
export function parseGuideFile(source: string, situations: KnownSituations, text?: QuotableText): StudyGuide {
  const result = parseYamlFile(source, studyGuideSchema, {
    fileName: GUIDE_FILE_NAME,
    scalars: TEXT_SCALARS,
    findProblems: (guide) => [...checkGuide(guide, situations), ...(text ? anchorGuide(guide, text).problems : [])],
  });
  if ('failure' in result) throw new ApiError(422, 'invalid_guide', result.failure);
  return result.value;
}
