import { WebVTTParser } from 'webvtt-parser';

import type { Transcript } from '@/domain/media/timed-text';
import { parseHtml } from '@/epub/html-repair';
import { type TimedRange, timeSentences } from '@/epub/sentence-timing';
import { findSentenceRanges } from '@/epub/sentences';
import { collapseWhitespace, getElementText } from '@/epub/xml';

import { roundToMilliseconds } from '../audio/audio-file';

/** A longer sentence is taken for captions without punctuation, and is left divided at its cues. */
const MAX_JOINED_SENTENCE_LENGTH = 600;

const CUE_TAG_PATTERN = /<(\/?[a-z][^<>]*|[\d:.]+)>/gi;
/** The signature and any lines under it, such as YouTube's "Kind: captions". */
const HEADER_PATTERN = /^WEBVTT.*(\n(?!.*-->).+)*/;
const CUE_SETTINGS_PATTERN = /(?<=--> [\d:.]+) .*/g;

/** Removes parts that a transcript does not use and that the parser can refuse. Line numbers are unchanged. */
function removeWebVttMetadata(source: string): string {
  return source
    .replace(/[ \t]+$/gm, '')
    .replace(HEADER_PATTERN, (header) => header.replace(/\n.+/g, '\n'))
    .replace(CUE_SETTINGS_PATTERN, '');
}

function extractCueText(markup: string): string {
  return getElementText(parseHtml(markup.replace(CUE_TAG_PATTERN, '')));
}

/** Converts WebVTT to timed sentences. Captions break lines anywhere, so cues are joined and split as needed. */
export function parseWebVtt(source: string): Transcript {
  // In "metadata" mode the parser does not report faults in a cue's markup, which is discarded anyway.
  const { cues, errors } = new WebVTTParser().parse(removeWebVttMetadata(source.trimStart()), 'metadata');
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
