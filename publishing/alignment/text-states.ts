import { pronounceWords } from './flite';
import type { IndexRange } from './index-range';
import { FILLER_UNIT, getPhoneUnits } from './phone-units';
import { listSpokenWords } from './spoken-words';

/** The text as a left-to-right hidden Markov model, with a filler state before and after every sentence. */
interface TextStates {
  unitByState: Uint8Array;
  /** The range is empty for a sentence with nothing to pronounce. */
  statesBySentence: IndexRange[];
}

export async function buildTextStates(sentences: readonly string[]): Promise<TextStates> {
  const wordsBySentence = sentences.map(listSpokenWords);
  const phonesByWord = await pronounceWords([...new Set(wordsBySentence.flat())]);

  const unitSequences = [Uint8Array.of(FILLER_UNIT)];
  const statesBySentence: IndexRange[] = [];
  let stateCount = 1;
  for (const words of wordsBySentence) {
    const units = words.flatMap((word) => phonesByWord.get(word) ?? []).flatMap(getPhoneUnits);
    statesBySentence.push({ start: stateCount, end: stateCount + units.length });
    if (units.length === 0) continue;
    unitSequences.push(Uint8Array.from([...units, FILLER_UNIT]));
    stateCount += units.length + 1;
  }
  return { unitByState: new Uint8Array(Buffer.concat(unitSequences)), statesBySentence };
}
