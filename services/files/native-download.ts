import { DownloadTask, type DownloadTaskOptions, File, FileMode } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

import type { TransferOptions } from './file-store';

/** The most that iOS loses of an interrupted transfer in the foreground, and the most that is held in memory. */
const SEGMENT_BYTES = 2_000_000;

interface NativePartialFile {
  file: File;
  segmentFile: File;
  totalBytes: number;
}

function getStoredBytes(file: File): number {
  return file.exists ? file.size : 0;
}

function getTaskOptions({ signal, continuesInBackground, onProgress }: TransferOptions): DownloadTaskOptions {
  return {
    signal,
    sessionType: continuesInBackground ? 'background' : 'foreground',
    onProgress: ({ bytesWritten, totalBytes }) =>
      onProgress?.({ receivedBytes: bytesWritten, totalBytes: totalBytes < 0 ? null : totalBytes }),
  };
}

export async function downloadToFile(url: string, file: File, options: TransferOptions): Promise<void> {
  await File.createDownloadTask(url, file, getTaskOptions(options)).downloadAsync();
}

/**
 * Android writes straight to `file`, and its `resumeData` is a byte offset that is valid for any URL. It appends a 206
 * response and starts over on a 200 (`FileSystemDownloadTask.kt`).
 */
async function resumeAtOffset(url: string, file: File, options: TransferOptions): Promise<void> {
  const state = { url, fileUri: file.uri, isDirectory: false, resumeData: String(getStoredBytes(file)) };
  await DownloadTask.fromSavable(state, getTaskOptions(options)).resumeAsync();
}

async function writeAtOffset(source: File, destination: File, offset: number): Promise<void> {
  const reader = source.open(FileMode.ReadOnly);
  try {
    const writer = destination.open(FileMode.ReadWrite);
    try {
      writer.offset = offset;
      for (let copiedBytes = 0; copiedBytes < source.size; copiedBytes += SEGMENT_BYTES) {
        await writer.writeBytes(await reader.readBytes(SEGMENT_BYTES));
      }
    } finally {
      writer.close();
    }
  } finally {
    reader.close();
  }
}

/**
 * iOS delivers a response only once it is complete, and its `resumeData` exists only after a pause and embeds the
 * expiring URL (`FileSystemDownloadTask.swift`). So each byte range is a download of its own, appended to `file`.
 */
async function resumeInSegments(url: string, partialFile: NativePartialFile, options: TransferOptions): Promise<void> {
  const { file, segmentFile, totalBytes } = partialFile;
  while (getStoredBytes(file) < totalBytes) {
    const offset = getStoredBytes(file);
    // A suspended app cannot request the next range, so in the background one range covers the rest of the file.
    const endOffset = AppState.currentState === 'active' ? Math.min(offset + SEGMENT_BYTES, totalBytes) : totalBytes;
    await File.createDownloadTask(url, segmentFile, {
      ...getTaskOptions(options),
      headers: { 'Accept-Encoding': 'identity', Range: `bytes=${offset}-${endOffset - 1}` },
      onProgress: (progress) => {
        const startOffset = progress.totalBytes === totalBytes ? 0 : offset;
        options.onProgress?.({ receivedBytes: Math.min(startOffset + progress.bytesWritten, totalBytes), totalBytes });
      },
    }).downloadAsync();
    options.signal?.throwIfAborted();

    // The task does not expose the status, so a body of another length than the range counts as a 200.
    if (segmentFile.size !== endOffset - offset) return segmentFile.move(file, { overwrite: true });
    if (!file.exists) file.create();
    await writeAtOffset(segmentFile, file, offset);
  }
}

export function resumeToFile(url: string, partialFile: NativePartialFile, options: TransferOptions): Promise<void> {
  return Platform.OS === 'ios'
    ? resumeInSegments(url, partialFile, options)
    : resumeAtOffset(url, partialFile.file, options);
}
