import { calculateTotalDurationSec } from '@/domain/catalog/catalog';
import type { Transcript } from '@/domain/media/timed-text';

import { getExtension } from './workspace';
import { alignTranscript } from '../alignment/align-transcript';
import type { NarrationFile } from '../alignment/read-narration';
import { roundToMilliseconds } from '../audio/audio-file';
import { assertFfmpegInstalled } from '../audio/ffmpeg';
import { readTextFile, runWithFileContext } from '../sources/read-file';
import { parseWebVtt, splitPlainTranscript } from '../sources/transcripts';

export interface PreparedTranscript {
  transcript: Transcript;
  /** Present when the times come from automatic alignment. */
  alignment?: { confidence: number; isApproximate: boolean };
}

function convertTimedText(text: string, narration: readonly NarrationFile[]): PreparedTranscript {
  const durationSec = roundToMilliseconds(calculateTotalDurationSec(narration));
  const transcript = parseWebVtt(text);
  const lastSentence = transcript.at(-1);
  if (!lastSentence) throw new Error('transcript has no cues');
  if (lastSentence.startSec >= durationSec) {
    throw new Error(`a sentence starts at ${lastSentence.startSec} s, after the narration ends at ${durationSec} s`);
  }
  return { transcript };
}

async function alignPlainText(
  text: string,
  narration: readonly NarrationFile[],
  signal?: AbortSignal,
): Promise<PreparedTranscript> {
  const sentences = splitPlainTranscript(text);
  if (sentences.length === 0) throw new Error('transcript has no text');
  await assertFfmpegInstalled();
  const { transcript, ...alignment } = await alignTranscript(sentences, narration, signal);
  return { transcript, alignment };
}

/** The times count from the start of the first file of `narration`. */
export function prepareTranscript(
  filePath: string,
  narration: readonly NarrationFile[],
  signal?: AbortSignal,
): Promise<PreparedTranscript> {
  return runWithFileContext(filePath, async () => {
    const extension = getExtension(filePath);
    if (extension === 'vtt') return convertTimedText(await readTextFile(filePath), narration);
    if (extension === 'txt') return alignPlainText(await readTextFile(filePath), narration, signal);
    throw new Error('a transcript must be a .vtt or a .txt file');
  });
}
