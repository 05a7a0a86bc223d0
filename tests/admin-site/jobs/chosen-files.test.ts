import { createJobName, findFilesProblem, readChosenFiles } from '@/admin-site/jobs/chosen-files';

function dropFiles(...paths: string[]) {
  return readChosenFiles(paths.map((path) => Object.assign(new File([], path.split('/').at(-1)!), { path })));
}

function listPaths(...paths: string[]) {
  return dropFiles(...paths).map(({ path }) => path);
}

test('a dropped directory keeps its structure', () => {
  expect(listPaths('/Steady/Disc 1/01.mp3', '/Steady/front.jpg')).toEqual(['Steady/Disc 1/01.mp3', 'Steady/front.jpg']);
});

test('the one image among loose files becomes the cover', () => {
  expect(listPaths('./book.epub', './Front final.JPG')).toEqual(['book.epub', 'cover.JPG']);
});

test('hidden files are left out', () => {
  expect(listPaths('/Steady/.git/HEAD', '/Steady/._01.mp3', '/Steady/01.mp3')).toEqual(['Steady/01.mp3']);
});

test('a directory name loses its trailing dot', () => {
  expect(listPaths('/King, Jr./book.epub')).toEqual(['King, Jr/book.epub']);
});

test('a job of loose files is named after its EPUB', () => {
  expect(createJobName(dropFiles('./01.mp3', './Steady.epub'))).toBe('Steady.epub');
});

test('files over the limit are refused with their size', () => {
  expect(findFilesProblem([{ path: 'book.wav', byteCount: 6_200_000_000 }])).toContain(
    'These files come to 6.2 GB, and the site takes 4.0 GB at a time.',
  );
});
