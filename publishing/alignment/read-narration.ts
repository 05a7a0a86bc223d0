import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { calculateSum } from '@/domain/common/math';

import { createFeatures, extractFeatures, type Features, VECTOR_SIZE } from './features';
import type { IndexRange } from './index-range';
import { FRAME_RATE_HZ, SAMPLE_RATE_HZ } from './mel-spectrum';

const BLOCK_DURATION_SEC = 60;
const BLOCK_SIZE_BYTES = BLOCK_DURATION_SEC * SAMPLE_RATE_HZ * Int16Array.BYTES_PER_ELEMENT;

export interface NarrationFile {
  path: string;
  /** The duration that the file has in the published book. */
  durationSec: number;
}

/** Returns the frames of each of `files` when they are played one after another. */
export function listFrameRanges(files: readonly NarrationFile[]): IndexRange[] {
  const countFrames = (fileCount: number): number =>
    Math.floor(calculateSum(files.slice(0, fileCount).map((file) => file.durationSec)) * FRAME_RATE_HZ);
  return files.map((_, index) => ({ start: countFrames(index), end: countFrames(index + 1) }));
}

/** Returns the features of `files` played one after another. Only two blocks of samples are in memory at a time. */
export async function readNarration(files: readonly NarrationFile[], signal?: AbortSignal): Promise<Features> {
  const frameRanges = listFrameRanges(files);
  const features = createFeatures(frameRanges.at(-1)?.end ?? 0);
  for (const [index, file] of files.entries()) {
    const frames = frameRanges[index] ?? { start: 0, end: 0 };
    await decodeAudio(file.path, (pcmStream) => storeFeatures(pcmStream, features, frames), signal);
  }
  return features;
}

/** Passes the file to `consumePcm` as a stream of mono 16-bit samples. */
async function decodeAudio(
  path: string,
  consumePcm: (pcmStream: Readable) => Promise<void>,
  signal?: AbortSignal,
): Promise<void> {
  const outputOptions = ['-vn', '-ac', '1', '-ar', String(SAMPLE_RATE_HZ), '-f', 's16le'];
  const ffmpeg = spawn('ffmpeg', ['-nostdin', '-v', 'error', '-i', `file:${path}`, ...outputOptions, 'pipe:'], {
    signal,
    killSignal: 'SIGKILL',
  });
  const [errorOutput] = await Promise.all([text(ffmpeg.stderr), consumePcm(ffmpeg.stdout), waitUntilClosed(ffmpeg)]);
  if (ffmpeg.exitCode !== 0) {
    throw new Error(`ffmpeg cannot decode "${path}": ${errorOutput.trim().split('\n').at(-1)}`);
  }
}

async function waitUntilClosed(ffmpeg: ChildProcess): Promise<void> {
  try {
    await once(ffmpeg, 'close');
  } catch (cause) {
    if (ffmpeg.killed) throw cause;
    throw new Error('ffmpeg cannot be started; install it on the PATH to align audio', { cause });
  }
}

/** Writes the stream's features into `frames` of `features`, dropping any encoder padding past `frames.end`. */
async function storeFeatures(pcmStream: Readable, features: Features, frames: IndexRange): Promise<void> {
  let frameIndex = frames.start;
  for await (const block of readBlocks(pcmStream)) {
    const { vectors, speechFlags } = extractFeatures(new Int16Array(new Uint8Array(block).buffer));
    const frameCount = Math.min(speechFlags.length, frames.end - frameIndex);
    features.vectors.set(vectors.subarray(0, frameCount * VECTOR_SIZE), frameIndex * VECTOR_SIZE);
    features.speechFlags.set(speechFlags.subarray(0, frameCount), frameIndex);
    frameIndex += frameCount;
  }
}

/** The last block includes the remainder, which alone could be too short to normalize. */
async function* readBlocks(pcmStream: Readable): AsyncGenerator<Buffer> {
  let chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of pcmStream) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount < 2 * BLOCK_SIZE_BYTES) continue;

    const bytes = Buffer.concat(chunks);
    yield bytes.subarray(0, BLOCK_SIZE_BYTES);
    chunks = [bytes.subarray(BLOCK_SIZE_BYTES)];
    byteCount -= BLOCK_SIZE_BYTES;
  }
  yield Buffer.concat(chunks);
}
