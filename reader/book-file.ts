import { BLOCK_BYTES } from '@/domain/reader/reader-protocol';

import { decodeBase64, postEvent } from './bridge';
import type { ByteSource } from './zip-archive';

const MAX_CACHED_BLOCK_COUNT = 128;
const MAX_REQUESTED_BLOCK_COUNT = 32;

/** The EPUB, read in blocks over the bridge. Consecutive blocks share a request, which may go to the network. */
export class BookFile implements ByteSource {
  private readonly blockByIndex = new Map<number, Promise<Uint8Array>>();
  private readonly resolverByFirstIndex = new Map<number, (blocks: Uint8Array) => void>();

  constructor(readonly byteCount: number) {
    // The container document is at the start, and the package document and the ZIP directory are at the end.
    void this.readBytes(Math.max(0, byteCount - BLOCK_BYTES), Math.min(byteCount, BLOCK_BYTES));
    void this.readBytes(0, 1);
  }

  receiveBlocks(firstIndex: number, base64: string): void {
    this.resolverByFirstIndex.get(firstIndex)?.(decodeBase64(base64));
    this.resolverByFirstIndex.delete(firstIndex);
    const isIdle = this.resolverByFirstIndex.size === 0;
    if (isIdle && this.blockByIndex.size > MAX_CACHED_BLOCK_COUNT) this.blockByIndex.clear();
  }

  async readBytes(startByte: number, byteCount: number): Promise<Uint8Array<ArrayBuffer>> {
    const firstIndex = Math.floor(startByte / BLOCK_BYTES);
    const endIndex = Math.ceil((startByte + byteCount) / BLOCK_BYTES);
    const blocks = await Promise.all(
      Array.from({ length: endIndex - firstIndex }, (_, index) => this.readBlock(firstIndex + index, endIndex)),
    );

    const bytes = new Uint8Array(blocks.length * BLOCK_BYTES);
    blocks.forEach((block, index) => bytes.set(block, index * BLOCK_BYTES));
    return bytes.subarray(startByte % BLOCK_BYTES).subarray(0, byteCount);
  }

  /** A block that is not cached is requested together with the following ones before `endIndex`. */
  private readBlock(blockIndex: number, endIndex: number): Promise<Uint8Array> {
    const cachedBlock = this.blockByIndex.get(blockIndex);
    if (cachedBlock) return cachedBlock;

    const blockCount = Math.min(endIndex - blockIndex, MAX_REQUESTED_BLOCK_COUNT);
    const response = new Promise<Uint8Array>((resolve) => this.resolverByFirstIndex.set(blockIndex, resolve));
    for (let index = 0; index < blockCount; index += 1) {
      const block = response.then((bytes) => bytes.subarray(index * BLOCK_BYTES, (index + 1) * BLOCK_BYTES));
      this.blockByIndex.set(blockIndex + index, block);
    }
    postEvent({ type: 'blocksRequested', firstIndex: blockIndex, blockCount });
    return this.readBlock(blockIndex, endIndex);
  }
}
