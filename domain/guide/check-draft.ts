import { anchorGuide } from './anchor-guide';
import { checkGuide, type KnownSituations, MAX_KEY_IDEA_COUNT, MIN_KEY_IDEA_COUNT } from './check-guide';
import type { DraftProblem, GuideDraft } from './guide-draft';
import type { QuotableText } from './quotable-text';
import { type GuideProblem, type StudyGuide, studyGuideSchema } from './study-guide';

/** Converts a draft to the input of `studyGuideSchema`, in which every scalar is a string. */
function createGuideInput({ sections, ...fields }: GuideDraft): unknown {
  return {
    ...fields,
    sections: sections.map(({ name, summary, situations, relatedSituations, ideas }) => ({
      name,
      summary,
      situations,
      relatedSituations,
      ideas: ideas.map((idea) => ({ ...idea, key: String(idea.key) })),
    })),
  };
}

function describeKeyIdeaRule({ sections }: GuideDraft): string {
  const ideaCount = sections.flatMap(({ ideas }) => ideas).length;
  if (ideaCount === 0) return 'Write at least one idea.';
  return ideaCount < MIN_KEY_IDEA_COUNT
    ? `Until the guide has ${MIN_KEY_IDEA_COUNT} ideas, mark each of them as a key idea.`
    : `Mark ${MIN_KEY_IDEA_COUNT} to ${MAX_KEY_IDEA_COUNT} ideas as key ideas.`;
}

/** Converts the `message` of a `GuideProblem`, which continues "line 12: ", to a sentence. */
export function formatProblemMessage(message: string): string {
  return message.charAt(0).toUpperCase() + message.slice(1);
}

function locateProblem({ sections }: GuideDraft, { path, message }: GuideProblem): DraftProblem {
  const [sectionPosition, ideaPosition] = path.filter((step) => typeof step === 'number');
  const section = sections[sectionPosition ?? -1];
  const idea = path[2] === 'ideas' ? section?.ideas[ideaPosition ?? -1] : undefined;
  const field = path.findLast((step) => typeof step === 'string') ?? 'sections';
  return { sectionIndex: section?.index, ideaId: idea?.id, field, message: formatProblemMessage(message) };
}

/**
 * Applies the rules of a study-guide.yaml to the sections of `fullDraft` that have ideas. `guide` is null unless
 * `problems` is empty. A field gets only its first problem.
 */
export function checkDraft(
  fullDraft: GuideDraft,
  situations: KnownSituations,
  text: QuotableText,
): { guide: StudyGuide | null; problems: DraftProblem[] } {
  const draft = { ...fullDraft, sections: fullDraft.sections.filter(({ ideas }) => ideas.length > 0) };
  const { data: guide, error } = studyGuideSchema.safeParse(createGuideInput(draft));
  const problems = [
    ...(error?.issues ?? []).map(({ path, message }) => ({ path, message: `this ${message}.` })),
    // The message about the number of key ideas, which has the only path of one step, names a YAML key.
    ...checkGuide(draft, situations).map((problem) =>
      problem.path.length === 1 ? { ...problem, message: describeKeyIdeaRule(draft) } : problem,
    ),
    ...anchorGuide(draft, text).problems,
  ];
  const pathKeys = problems.map(({ path }) => path.join('.'));
  const firstProblems = problems.filter(({ path }, index) => pathKeys.indexOf(path.join('.')) === index);
  return {
    guide: guide && problems.length === 0 ? guide : null,
    problems: firstProblems.map((problem) => locateProblem(draft, problem)),
  };
}
