import type { WindowMatch } from './match-window';

const MIN_RATIO_TO_MEDIAN_MARGIN = 0.33;

/** Drops matches that are out of order, or so much weaker than the narration's others that they are likely chance. */
export function selectReliableMatches(matches: readonly WindowMatch[]): WindowMatch[] {
  const sortedMargins = Float64Array.from(matches, (match) => match.scoreMargin).sort();
  const minMargin = MIN_RATIO_TO_MEDIAN_MARGIN * (sortedMargins[Math.floor(matches.length / 2)] ?? 0);
  return selectOrderedMatches(matches.filter((match) => match.scoreMargin >= minMargin));
}

/** Returns the longest subsequence of `matches` that moves forward through the text. */
function selectOrderedMatches(matches: readonly WindowMatch[]): WindowMatch[] {
  const lastMatchByLength: WindowMatch[] = [];
  const predecessors = new Map<WindowMatch, WindowMatch | undefined>();
  for (const match of matches) {
    const index = lastMatchByLength.findLastIndex(({ anchor }) => anchor.state < match.anchor.state);
    predecessors.set(match, lastMatchByLength[index]);
    lastMatchByLength[index + 1] = match;
  }

  const reversedMatches: WindowMatch[] = [];
  for (let match = lastMatchByLength.at(-1); match; match = predecessors.get(match)) reversedMatches.push(match);
  return reversedMatches.reverse();
}
