import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import type { TimedSentence } from '@/domain/media/timed-text';

/** The voice produces 16-bit mono PCM at this rate. */
const SAMPLE_RATE_HZ = 32_000;
const BYTES_PER_MS = (SAMPLE_RATE_HZ * 2) / 1000;
/** The voice's default of about 210 words a minute is too fast for an audiobook. */
const SPEECH_RATE = 0.9;
const SENTENCE_PAUSE_MS = 250;
const PARAGRAPH_PAUSE_MS = 750;

const INPUT_OPTIONS = ['-f', 's16le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '1'];
const ENCODER_OPTIONS = ['-af', 'volume=3dB', '-ar', '16000', '-c:a', 'aac', '-b:a', '24k'];
const CONTAINER_OPTIONS = ['-movflags', '+faststart', '-bitexact'];

const runCommand = promisify(execFile);

/**
 * Writes `paragraphs`, each a list of sentences, to one AAC M4A and returns one timing for each sentence.
 * A sentence's `endSec` includes the pause after it, so it equals the next sentence's `startSec`.
 * Requires festival with the voice cmu_us_slt_arctic_hts, and ffmpeg. Uses one CPU core.
 */
export async function synthesizeNarration(paragraphs: string[][], outputPath: string): Promise<TimedSentence[]> {
  const sentences = paragraphs.flatMap((texts) =>
    texts.map((text, index) => ({ text, pauseMs: index < texts.length - 1 ? SENTENCE_PAUSE_MS : PARAGRAPH_PAUSE_MS })),
  );
  const workDirectory = await mkdtemp(path.join(os.tmpdir(), 'cairnway-narration-'));
  try {
    await synthesizeSentences(paragraphs.flat(), workDirectory);

    const clips: Buffer[] = [];
    const timings: TimedSentence[] = [];
    let startMs = 0;
    for (const [index, { text, pauseMs }] of sentences.entries()) {
      const speech = await readFile(path.join(workDirectory, `${index}.pcm`));
      const clip = Buffer.concat([speech, Buffer.alloc(pauseMs * BYTES_PER_MS)]);
      const endMs = startMs + clip.length / BYTES_PER_MS;
      clips.push(clip);
      timings.push({ text, startSec: startMs / 1000, endSec: endMs / 1000 });
      startMs = endMs;
    }

    const pcmPath = path.join(workDirectory, 'narration.pcm');
    await writeFile(pcmPath, clips);
    await encodeAudio(pcmPath, outputPath);
    return timings;
  } finally {
    await rm(workDirectory, { recursive: true });
  }
}

/** Writes `<index>.pcm` for each text. One process handles them all because loading the voice is slow. */
async function synthesizeSentences(texts: string[], workDirectory: string): Promise<void> {
  const commands = [
    '(voice_cmu_us_slt_arctic_hts)',
    `(set! hts_engine_params (append hts_engine_params '(("-r" ${SPEECH_RATE}))))`,
    ...texts.map((text, index) => `(utt.save.wave (SynthText "${convertToAscii(text)}") "${index}.pcm" 'raw)`),
  ];
  await writeFile(path.join(workDirectory, 'commands.scm'), commands.join('\n'));
  await runCommand('festival', ['--batch', 'commands.scm'], { cwd: workDirectory });
}

/** Festival reads only ASCII. Double quotes and backslashes are dropped too, as they would end the Scheme string. */
function convertToAscii(text: string): string {
  return text
    .normalize('NFKD')
    .replaceAll('’', "'")
    .replace(/\s*[–—]\s*/g, ', ')
    .replace(/[^ -~]|["\\]/g, '');
}

async function encodeAudio(pcmPath: string, outputPath: string): Promise<void> {
  const options = [...INPUT_OPTIONS, '-i', pcmPath, ...ENCODER_OPTIONS, ...CONTAINER_OPTIONS];
  await runCommand('ffmpeg', ['-y', '-loglevel', 'error', ...options, outputPath]);
}
