import type { Transcript } from '@/domain/media/timed-text';

import { alignChapters } from './align-chapters';
import { type NarrationFile, readNarration } from './read-narration';

interface LessonAlignment {
  transcript: Transcript;
  confidence: number;
  isApproximate: boolean;
}

/** Times a lesson's transcript. A sentence that is not narrated stays in it, with no duration. */
export async function alignLesson(sentences: readonly string[], file: NarrationFile): Promise<LessonAlignment> {
  const [chapter] = await alignChapters([sentences], await readNarration([file]));
  if (!chapter) throw new Error('alignChapters returned no alignment for 1 chapter');

  let previousEndSec = 0;
  const transcript = sentences.map((text, index) => {
    const time = chapter.sentenceTimes[index] ?? { startSec: previousEndSec, endSec: previousEndSec };
    previousEndSec = time.endSec;
    return { text, ...time };
  });
  return { transcript, confidence: chapter.confidence, isApproximate: chapter.isApproximate };
}
