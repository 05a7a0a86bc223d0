import { WebVTTParser } from 'webvtt-parser';

import type { Transcript } from '@/domain/timed-text';
import { parseHtml } from '@/epub/html-repair';
import { type TimedRange, timeSentences } from '@/epub/sentence-timing';
import { findSentenceRanges } from '@/epub/sentences';
import { collapseWhitespace, getElementText } from '@/epub/xml';

import { roundToMilliseconds } from '../audio/audio-file';

/** A longer sentence is taken for captions without punctuation, and is left divided at its cues. */
const MAX_JOINED_SENTENCE_LENGTH = 600;

function extractCueText(markup: string): string {
  return getElementText(parseHtml(markup.replace(/<[\w/][^<>]*>/g, '')));
}

/** Converts WebVTT to timed sentences. Captions break lines anywhere, so cues are joined and split as needed. */
export function parseWebVtt(source: string): Transcript {
  // In "metadata" mode the parser does not report faults in a cue's markup, which is discarded anyway.
  const { cues, errors } = new WebVTTParser().parse(source.replace(/[ \t]+$/gm, '').trimStart(), 'metadata');
  const [error] = errors;
  if (error) throw new Error(`line ${error.line}: ${error.message}`);

  let text = '';
  const clips: TimedRange[] = [];
  for (const { startTime: startSec, endTime: endSec, text: markup } of cues) {
    const cueText = extractCueText(markup);
    clips.push({ startOffset: text.length, endOffset: text.length + cueText.length, startSec, endSec });
    if (cueText) text += `${cueText} `;
  }

  const sentences = findSentenceRanges(text);
  const isPunctuated = sentences.every(
    ({ startOffset, endOffset }) => endOffset - startOffset <= MAX_JOINED_SENTENCE_LENGTH,
  );
  return timeSentences(isPunctuated ? sentences : clips, clips).map(({ startOffset, endOffset, startSec, endSec }) => ({
    text: text.slice(startOffset, endOffset),
    startSec: roundToMilliseconds(startSec),
    endSec: roundToMilliseconds(endSec),
  }));
}

/** A blank line ends a paragraph. A single line break does not, since text files are often wrapped. */
export function splitPlainTranscript(source: string): string[] {
  return source
    .split(/\n\s*\n/)
    .map(collapseWhitespace)
    .flatMap((text) =>
      findSentenceRanges(text).map(({ startOffset, endOffset }) => text.slice(startOffset, endOffset)),
    );
}
