/** Repeatedly takes the candidate with the highest priority, given those already taken. A priority of 0 excludes it. */
export function selectGreedily<Candidate>(
  candidates: readonly Candidate[],
  maxCount: number,
  calculatePriority: (candidate: Candidate, selected: readonly Candidate[]) => number,
): Candidate[] {
  const selected: Candidate[] = [];
  while (selected.length < maxCount) {
    const [best] = candidates
      .map((candidate) => ({ candidate, priority: calculatePriority(candidate, selected) }))
      .sort((left, right) => right.priority - left.priority);
    if (!best?.priority) break;
    selected.push(best.candidate);
  }
  return selected;
}
