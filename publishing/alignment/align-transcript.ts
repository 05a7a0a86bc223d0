import type { Transcript } from '@/domain/media/timed-text';

import { alignChapters } from './align-chapters';
import { type NarrationFile, readNarration } from './read-narration';

interface TranscriptAlignment {
  transcript: Transcript;
  confidence: number;
  isApproximate: boolean;
}

/** Times the transcript of a lesson or an audiobook against `files` in playing order. A sentence that is not narrated stays in it, with no duration. */
export async function alignTranscript(
  sentences: readonly string[],
  files: readonly NarrationFile[],
  signal?: AbortSignal,
): Promise<TranscriptAlignment> {
  const [chapter] = await alignChapters([sentences], await readNarration(files, signal), signal);
  if (!chapter) throw new Error('alignChapters returned no alignment for 1 chapter');

  let previousEndSec = 0;
  const transcript = sentences.map((text, index) => {
    const { startSec, endSec } = chapter.sentenceTimes[index] ?? { startSec: previousEndSec, endSec: previousEndSec };
    previousEndSec = endSec;
    return { text, startSec, endSec };
  });
  return { transcript, confidence: chapter.confidence, isApproximate: chapter.isApproximate };
}
