import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { decodeBuffer } from 'encoding-sniffer';

import { getErrorMessage } from '@/domain/common/error-message';

const MAX_TEXT_FILE_BYTES = 2_000_000;

/** Runs `task`, and puts the file's name in front of the message of any error. */
export async function runWithFileContext<Result>(filePath: string, task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (cause) {
    throw new Error(`${path.basename(filePath)}: ${getErrorMessage(cause)}`, { cause });
  }
}

export async function readBoundedFile(filePath: string, maxBytes: number): Promise<Buffer<ArrayBuffer>> {
  const { size } = await stat(filePath);
  if (size > maxBytes) throw new Error(`file is ${size} bytes; the limit is ${maxBytes / 1e6} MB`);
  return readFile(filePath);
}

export async function readTextFile(filePath: string): Promise<string> {
  const text = decodeBuffer(await readBoundedFile(filePath, MAX_TEXT_FILE_BYTES), { defaultEncoding: 'utf-8' });
  if (/[\ufffd\0]/.test(text)) throw new Error('text is not valid UTF-8; save the file with the UTF-8 encoding');
  return text.replace(/\r\n?/g, '\n').normalize();
}
