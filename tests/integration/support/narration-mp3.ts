import path from 'node:path';

import { runFfmpeg } from '@/publishing/audio/ffmpeg';
import { writeEditorFiles } from '@/tests/support/editor-files';
import { buildNarration } from '@/tests/support/narration-builder';

export async function writeNarrationMp3(sentences: string[], audioFilter = 'anull') {
  const { samples, durationSec } = await buildNarration(sentences);
  const directory = writeEditorFiles({ 'narration.pcm': new Uint8Array(samples.buffer) });
  const mp3Path = path.join(directory, 'narration.mp3');
  const inputOptions = ['-f', 's16le', '-ar', '8000', '-i', path.join(directory, 'narration.pcm')];
  await runFfmpeg([...inputOptions, '-af', audioFilter, '-ar', '44100', '-ac', '2', mp3Path]);
  return { path: mp3Path, durationSec };
}
