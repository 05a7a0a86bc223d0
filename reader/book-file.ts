import { BLOCK_BYTES } from '@/domain/reader/reader-protocol';

import { decodeBase64, postEvent } from './bridge';
import type { ByteSource } from './zip-archive';

const MAX_CACHED_BLOCK_COUNT = 64;

/** The EPUB on the device, read block by block over the bridge. */
export class BookFile implements ByteSource {
  private readonly blockByIndex = new Map<number, Promise<Uint8Array>>();
  private readonly resolverByIndex = new Map<number, (block: Uint8Array) => void>();

  constructor(readonly byteCount: number) {
    // The container document is in the first block, which then arrives together with the directory at the end.
    void this.readBlock(0);
  }

  receiveBlock(blockIndex: number, base64: string): void {
    this.resolverByIndex.get(blockIndex)?.(decodeBase64(base64));
    this.resolverByIndex.delete(blockIndex);
    const isIdle = this.resolverByIndex.size === 0;
    if (isIdle && this.blockByIndex.size > MAX_CACHED_BLOCK_COUNT) this.blockByIndex.clear();
  }

  async readBytes(startByte: number, byteCount: number): Promise<Uint8Array<ArrayBuffer>> {
    const firstIndex = Math.floor(startByte / BLOCK_BYTES);
    const blockCount = Math.ceil((startByte + byteCount) / BLOCK_BYTES) - firstIndex;
    const blocks = await Promise.all(
      Array.from({ length: blockCount }, (_, index) => this.readBlock(firstIndex + index)),
    );

    const bytes = new Uint8Array(blockCount * BLOCK_BYTES);
    blocks.forEach((block, index) => bytes.set(block, index * BLOCK_BYTES));
    return bytes.subarray(startByte % BLOCK_BYTES).subarray(0, byteCount);
  }

  private readBlock(blockIndex: number): Promise<Uint8Array> {
    const cachedBlock = this.blockByIndex.get(blockIndex);
    if (cachedBlock) return cachedBlock;

    const block = new Promise<Uint8Array>((resolve) => this.resolverByIndex.set(blockIndex, resolve));
    this.blockByIndex.set(blockIndex, block);
    postEvent({ type: 'blockRequested', blockIndex });
    return block;
  }
}
