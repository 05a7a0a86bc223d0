import { pronounceWords } from './flite';
import type { IndexRange } from './index-range';
import { FILLER_UNIT, getPhoneUnits } from './phone-units';
import { listSpokenPhrases } from './spoken-words';

/** The text as a left-to-right hidden Markov model, with a filler state before and after every phrase, so a path can skip one. */
interface TextStates {
  unitByState: Uint8Array;
  /** The range is empty for a sentence with nothing to pronounce. */
  statesBySentence: IndexRange[];
}

export async function buildTextStates(sentences: readonly string[]): Promise<TextStates> {
  const phrasesBySentence = sentences.map(listSpokenPhrases);
  const phonesByWord = await pronounceWords([...new Set(phrasesBySentence.flat(2))]);

  const unitSequences = [Uint8Array.of(FILLER_UNIT)];
  const statesBySentence: IndexRange[] = [];
  let stateCount = 1;
  for (const phrases of phrasesBySentence) {
    const units = phrases
      .flatMap((words) => [
        FILLER_UNIT,
        ...words.flatMap((word) => phonesByWord.get(word) ?? []).flatMap(getPhoneUnits),
      ])
      .slice(1);
    statesBySentence.push({ start: stateCount, end: stateCount + units.length });
    if (units.length === 0) continue;
    unitSequences.push(Uint8Array.from([...units, FILLER_UNIT]));
    stateCount += units.length + 1;
  }
  return { unitByState: new Uint8Array(Buffer.concat(unitSequences)), statesBySentence };
}
