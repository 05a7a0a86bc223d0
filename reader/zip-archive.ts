import { inflateSync, strFromU8 } from 'fflate';

/** Byte lengths and field offsets of the three ZIP records (PKWARE APPNOTE, section 4.3). */
const END_RECORD = { length: 22, directoryLength: 12, directoryOffset: 16 };
const DIRECTORY_HEADER = { length: 46, method: 10, storedLength: 20, nameLength: 28, localHeaderOffset: 42 };
const LOCAL_HEADER_LENGTH = 30;
const END_RECORD_SIGNATURE = 0x06054b50;

export interface ByteSource {
  byteCount: number;
  readBytes(startByte: number, byteCount: number): Promise<Uint8Array<ArrayBuffer>>;
}

/** Resolves to null when the archive has no entry at `path`. */
export type EntryReader = (path: string) => Promise<Uint8Array<ArrayBuffer> | null>;

interface ZipEntry {
  startByte: number;
  byteCount: number;
  isDeflated: boolean;
}

function parseDirectory(directory: Uint8Array): Map<string, ZipEntry> {
  const entryByPath = new Map<string, ZipEntry>();
  let offset = 0;
  while (offset < directory.length) {
    const header = new DataView(directory.buffer, directory.byteOffset + offset);
    const nameLength = header.getUint16(DIRECTORY_HEADER.nameLength, true);
    const nameOffset = offset + DIRECTORY_HEADER.length;
    offset = nameOffset + nameLength;
    entryByPath.set(strFromU8(directory.subarray(nameOffset, offset)), {
      startByte: header.getUint32(DIRECTORY_HEADER.localHeaderOffset, true) + LOCAL_HEADER_LENGTH + nameLength,
      byteCount: header.getUint32(DIRECTORY_HEADER.storedLength, true),
      isDeflated: header.getUint16(DIRECTORY_HEADER.method, true) !== 0,
    });
  }
  return entryByPath;
}

/**
 * Reads single entries without loading the whole file. zip.js can too, but would double the script that every open
 * parses. This supports only what `writeNormalizedEpub` writes: no ZIP64, extra fields or comments.
 */
export async function openZipArchive(source: ByteSource): Promise<EntryReader> {
  const endBytes = await source.readBytes(source.byteCount - END_RECORD.length, END_RECORD.length);
  const endRecord = new DataView(endBytes.buffer, endBytes.byteOffset);
  if (endRecord.getUint32(0, true) !== END_RECORD_SIGNATURE) {
    throw new Error(`source of byteCount ${source.byteCount} does not end with a ZIP end record`);
  }
  const directoryOffset = endRecord.getUint32(END_RECORD.directoryOffset, true);
  const directoryLength = endRecord.getUint32(END_RECORD.directoryLength, true);
  const entryByPath = parseDirectory(await source.readBytes(directoryOffset, directoryLength));

  return async (path) => {
    const entry = entryByPath.get(path);
    if (!entry) return null;
    const bytes = await source.readBytes(entry.startByte, entry.byteCount);
    return entry.isDeflated ? inflateSync(bytes) : bytes;
  };
}
