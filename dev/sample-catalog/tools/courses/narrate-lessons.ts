import { readFile, writeFile } from 'node:fs/promises';

import { extractSentences } from '../../manuscript';
import { formatWebVtt } from '../../narration';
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

const commandArguments = process.argv.slice(2);
if (commandArguments.length === 0) throw new Error('missing argument: narrate-lessons.ts <scriptPath>...');
void narrateLessons(commandArguments);
