import { BookFile } from '@/reader/book-file';
import { postEvent } from '@/reader/bridge';

jest.mock('@/reader/bridge', () => ({ ...jest.requireActual('@/reader/bridge'), postEvent: jest.fn() }));

/** Returns `[firstIndex, blockCount]` of each request since the last call. */
function takeRequests() {
  const { calls } = jest.mocked(postEvent).mock;
  return calls.splice(0).map(([event]) => event.type === 'blocksRequested' && [event.firstIndex, event.blockCount]);
}

function createFile() {
  const file = new BookFile(3_000_000);
  takeRequests();
  return file;
}

afterEach(takeRequests);

test('requests the end and the start of the file at once', () => {
  new BookFile(3_000_000);

  expect(takeRequests()).toEqual([
    [90, 2],
    [0, 1],
  ]);
});

test('requests the missing blocks of a read together', () => {
  void createFile().readBytes(100, 100_000);

  expect(takeRequests()).toEqual([[1, 3]]);
});

test('divides a read of more than 32 blocks', () => {
  void createFile().readBytes(32_768, 40 * 32_768);

  expect(takeRequests()).toEqual([
    [1, 32],
    [33, 8],
  ]);
});

test('resolves to the bytes on both sides of a block boundary', async () => {
  const file = createFile();
  const bytes = file.readBytes(2 * 32_768 - 2, 4);

  file.receiveBlocks(1, btoa('a'.repeat(32_768) + 'b'.repeat(32_768)));

  expect(Buffer.from(await bytes).toString()).toBe('aabb');
});
