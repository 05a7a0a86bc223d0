import type { Transcript } from '@/domain/media/timed-text';

import { getExtension } from './workspace';
import { alignLesson } from '../alignment/align-lesson';
import type { NarrationFile } from '../alignment/read-narration';
import { assertFfmpegInstalled } from '../audio/ffmpeg';
import { readTextFile, runWithFileContext } from '../sources/read-file';
import { parseWebVtt, splitPlainTranscript } from '../sources/transcripts';

interface PreparedTranscript {
  transcript: Transcript;
  /** Present when the times come from automatic alignment. */
  alignment?: { confidence: number; isApproximate: boolean };
}

function convertTimedText(text: string, { durationSec }: NarrationFile): PreparedTranscript {
  const transcript = parseWebVtt(text);
  const lastSentence = transcript.at(-1);
  if (!lastSentence) throw new Error('transcript has no cues');
  if (lastSentence.startSec >= durationSec) {
    throw new Error(`a sentence starts at ${lastSentence.startSec} s, after the narration ends at ${durationSec} s`);
  }
  return { transcript };
}

async function alignPlainText(text: string, narration: NarrationFile): Promise<PreparedTranscript> {
  const sentences = splitPlainTranscript(text);
  if (sentences.length === 0) throw new Error('transcript has no text');
  await assertFfmpegInstalled();
  const { transcript, ...alignment } = await alignLesson(sentences, narration);
  return { transcript, alignment };
}

export function prepareTranscript(filePath: string, narration: NarrationFile): Promise<PreparedTranscript> {
  return runWithFileContext(filePath, async () => {
    const extension = getExtension(filePath);
    if (extension === 'vtt') return convertTimedText(await readTextFile(filePath), narration);
    if (extension === 'txt') return alignPlainText(await readTextFile(filePath), narration);
    throw new Error('a transcript must be a .vtt or a .txt file');
  });
}
