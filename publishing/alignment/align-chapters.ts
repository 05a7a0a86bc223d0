import { MIN_ALIGNMENT_CONFIDENCE } from '@/domain/media/timed-text';

import { discardChanceMatches } from './discard-chance-matches';
import type { Features } from './features';
import { findAnchors } from './find-anchors';
import { trainInitialModels } from './initial-model';
import { interpolateSentences } from './interpolate-sentences';
import { countCharacters, type LocatedSentence, selectNarrated } from './located-sentence';
import { matchSentences } from './match-sentences';
import { FRAME_RATE_HZ } from './mel-spectrum';
import { snapToPauses } from './snap-to-pauses';
import { buildTextStates } from './text-states';
import { tracePath } from './trace-path';

export interface SentenceTime {
  startSec: number;
  endSec: number;
  /** True when the times are estimated from the sentence's length and not matched acoustically. */
  isInterpolated: boolean;
}

export interface ChapterAlignment {
  /** Whole-book times for each sentence, or undefined for one that is not narrated. */
  sentenceTimes: (SentenceTime | undefined)[];
  /** The share of the narrated characters, from 0 to 1, whose times come from an acoustic match. */
  confidence: number;
  isApproximate: boolean;
}

/** Times the sentences of `chapters` against the features of the whole narration. */
export async function alignChapters(
  chapters: readonly (readonly string[])[],
  features: Features,
  signal?: AbortSignal,
): Promise<ChapterAlignment[]> {
  const { speechFlags } = features;
  const matchedChapters = discardChanceMatches(await matchChapters(chapters, features, signal), speechFlags.length);
  const sentences = snapToPauses(interpolateSentences(matchedChapters.flat(), speechFlags), speechFlags);
  return chapters.map((_, index) => summarizeChapter(sentences.filter((sentence) => sentence.chapterIndex === index)));
}

async function matchChapters(
  chapters: readonly (readonly string[])[],
  features: Features,
  signal?: AbortSignal,
): Promise<LocatedSentence[][]> {
  const { unitByState, statesBySentence } = await buildTextStates(chapters.flat());
  const search = await findAnchors(await trainInitialModels(), features, unitByState, signal);
  const path = search ? tracePath({ model: search.model, features, unitByState }, search.anchors, signal) : [];
  const framesBySentence = await matchSentences(path, statesBySentence);

  let sentenceIndex = 0;
  return chapters.map((texts, chapterIndex) =>
    texts.map((text) => ({ chapterIndex, characterCount: text.length, frames: framesBySentence[sentenceIndex++] })),
  );
}

function summarizeChapter(sentences: readonly LocatedSentence[]): ChapterAlignment {
  const narratedSentences = selectNarrated(sentences);
  const narratedCount = countCharacters(narratedSentences);
  const matchedCount = countCharacters(narratedSentences.filter((sentence) => !sentence.isInterpolated));
  const confidence = narratedCount > 0 ? matchedCount / narratedCount : 0;
  return {
    sentenceTimes: sentences.map(
      ({ frames, isInterpolated = false }) =>
        frames && { startSec: frames.start / FRAME_RATE_HZ, endSec: frames.end / FRAME_RATE_HZ, isInterpolated },
    ),
    confidence,
    isApproximate: narratedCount > 0 && confidence < MIN_ALIGNMENT_CONFIDENCE,
  };
}
