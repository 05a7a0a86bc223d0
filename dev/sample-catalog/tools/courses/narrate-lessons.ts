import { readFile, writeFile } from 'node:fs/promises';

import type { TimedSentence } from '@/domain/media/timed-text';

import { escapeHtml, extractSentences } from '../../manuscript';
import { synthesizeNarration } from '../synthesize-narration';
import { getOutputPath } from './course-files';

async function narrateLessons(scriptPaths: string[]): Promise<void> {
  for (const scriptPath of scriptPaths) {
    const audioPath = getOutputPath(scriptPath, '.m4a');
    const sentences = await synthesizeNarration(extractSentences(await readFile(scriptPath, 'utf8')), audioPath);
    await writeFile(getOutputPath(scriptPath, '.vtt'), formatWebVtt(sentences));
    console.log(`Wrote ${audioPath}`);
  }
}

function formatWebVtt(sentences: TimedSentence[]): string {
  const cues = sentences.map(
    ({ text, startSec, endSec }) =>
      `${formatTimestamp(startSec)} --> ${formatTimestamp(endSec)}\n${escapeHtml(text)}\n`,
  );
  return ['WEBVTT\n', ...cues].join('\n');
}

/** Returns `hh:mm:ss.mmm`. */
function formatTimestamp(positionSec: number): string {
  return new Date(Math.round(positionSec * 1000)).toISOString().slice(11, 23);
}

const commandArguments = process.argv.slice(2);
if (commandArguments.length === 0) throw new Error('missing argument: narrate-lessons.ts <scriptPath>...');
void narrateLessons(commandArguments);
