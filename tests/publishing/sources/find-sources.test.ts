import path from 'node:path';

import { findSources } from '@/publishing/sources/find-sources';
import { writeEditorFiles } from '@/tests/support/editor-files';

/** Returns each source as its kind followed by its files. */
async function describeSources(relativePaths: string[], inputPath = '.') {
  const directory = writeEditorFiles(Object.fromEntries(relativePaths.map((relativePath) => [relativePath, ''])));
  const sources = await findSources([path.join(directory, inputPath)]);
  return sources.map(({ kind, filePaths }) => [
    kind,
    ...filePaths.map((filePath) => path.relative(directory, filePath)),
  ]);
}

test('each loose EPUB is a title', async () => {
  expect(await describeSources(['a.epub', 'B.EPUB', 'README.md'])).toEqual([
    ['title', 'a.epub'],
    ['title', 'B.EPUB'],
  ]);
});

test('an EPUB beside audio is one title', async () => {
  expect(await describeSources(['book.epub', '10.mp3', '2.mp3'])).toEqual([['title', '2.mp3', '10.mp3', 'book.epub']]);
});

test.each([
  ['Track_2.mp3', 'Track 10.mp3'],
  ['1.2 Trust.mp3', '1.10 Focus.mp3'],
  ['1-10.mp3', '2-1.mp3'],
  ['Chapter 1.mp3', 'Chapter 1 continued.mp3'],
])('"%s" comes before "%s"', async (firstName, secondName) => {
  expect(await describeSources([secondName, firstName])).toEqual([['title', firstName, secondName]]);
});

test.each(['Audio Files', 'Disc 1 of 3', 'South CD2', 'South (Part One)', 'Book (unabridged)'])(
  'a directory named "%s" belongs to the title above it',
  async (name) => {
    expect(await describeSources(['book.epub', `${name}/1.mp3`])).toEqual([['title', 'book.epub', `${name}/1.mp3`]]);
  },
);

test.each(['Discipline', 'Partners', 'Part of the Team'])(
  'a directory named "%s" is a title of its own',
  async (name) => {
    expect(await describeSources(['book.epub', `${name}/1.mp3`])).toHaveLength(2);
  },
);

test('an "Ebook" directory beside an "Audio" directory is one title', async () => {
  expect(await describeSources(['Ebook/book.epub', 'Audio/1.mp3'])).toEqual([
    ['title', 'Audio/1.mp3', 'Ebook/book.epub'],
  ]);
});

test('an author.yaml beside a title.yaml is an author', async () => {
  const sources = await describeSources(['author.yaml', 'book.epub', 'title.yaml']);

  expect(sources.map(([kind]) => kind)).toEqual(['author', 'title']);
});

test('a file that two paths contain is one source', async () => {
  const directory = writeEditorFiles({ 'book.epub': '' });

  expect(await findSources([directory, path.join(directory, 'book.epub')])).toHaveLength(1);
});

test('disc directories belong to the title above them', async () => {
  expect(await describeSources(['book.epub', 'Disc 10/1.mp3', 'Disc 2/1.mp3'])).toEqual([
    ['title', 'book.epub', 'Disc 2/1.mp3', 'Disc 10/1.mp3'],
  ]);
});

test('a directory named "audio" that holds titles is not one title', async () => {
  expect(await describeSources(['audio/a/1.mp3', 'audio/a/title.yaml', 'audio/b/book.m4b'])).toEqual([
    ['title', 'audio/a/1.mp3', 'audio/a/title.yaml'],
    ['title', 'audio/b/book.m4b'],
  ]);
});

test('system files are ignored', async () => {
  expect(await describeSources(['book.epub', '._book.epub', '.DS_Store', '__MACOSX/book.epub'])).toEqual([
    ['title', 'book.epub'],
  ]);
});

test('authors come first and rules last', async () => {
  const sources = await describeSources(['pathway-rules.yaml', 'a/course.yaml', 'b/book.epub', 'c/author.yml']);

  expect(sources.map(([kind]) => kind)).toEqual(['author', 'title', 'course', 'rules']);
});

test('the path of a title.yaml stands for its directory', async () => {
  expect(await describeSources(['book.epub', 'title.yaml'], 'title.yaml')).toEqual([
    ['title', 'book.epub', 'title.yaml'],
  ]);
});

test('a path that does not exist is an error', async () => {
  await expect(describeSources([], 'missing')).rejects.toThrow(/missing" does not exist/);
});

test('a directory with nothing to publish is an error', async () => {
  await expect(describeSources(['book.pdf'])).rejects.toThrow(
    'holds no EPUB, audio, author, course, study guide or rules file',
  );
});
