import { listSections } from '@/domain/catalog/sections';
import { isSectionFree } from '@/domain/sample/sample-sections';
import { buildCourseWithSample, buildTitle, buildTitleWithSample } from '@/tests/support/catalog-builders';

test.each([
  ['a title', buildTitleWithSample(), [true, false, false]],
  ['a title whose sample follows front matter', buildTitleWithSample({ sampleSectionIndex: 1 }), [false, true, false]],
  ['a title whose sample is not cut yet', buildTitleWithSample({ sampleSectionIndex: null }), [true, false, false]],
  ['a title without a sample', buildTitle(), [false, false, false]],
  ['a course', buildCourseWithSample(), [true, false, false, false]],
])('finds the free section of %s', (_name, item, expected) => {
  expect(listSections(item).map((section) => isSectionFree({ item, section }))).toEqual(expected);
});
