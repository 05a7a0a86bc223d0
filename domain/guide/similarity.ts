const MIN_SIMILARITY = 0.4;

function listTrigrams(text: string): Set<string> {
  const paddedText = ` ${text.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, ' ')} `;
  return new Set(Array.from({ length: paddedText.length - 2 }, (_value, index) => paddedText.slice(index, index + 3)));
}

/** Returns the candidate with the highest Dice coefficient of character trigrams, unless it is below `MIN_SIMILARITY`. */
export function findMostSimilar(text: string, candidates: Iterable<string>): string | undefined {
  const trigrams = listTrigrams(text);
  let best: { candidate?: string; similarity: number } = { similarity: MIN_SIMILARITY };
  for (const candidate of candidates) {
    const candidateTrigrams = [...listTrigrams(candidate)];
    const sharedCount = candidateTrigrams.filter((trigram) => trigrams.has(trigram)).length;
    const similarity = (2 * sharedCount) / (trigrams.size + candidateTrigrams.length);
    if (similarity > best.similarity) best = { candidate, similarity };
  }
  return best.candidate;
}
