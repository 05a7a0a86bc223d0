import fc from 'fast-check';

import { createSlug, slugSchema } from '@/domain/admin/admin-ids';

test.each([
  ['Tomás Verhagen', 'tomas-verhagen'],
  ['  Booker T. Washington ', 'booker-t-washington'],
  ['Alice’s Adventures!', 'alices-adventures'],
])('the slug of "%s" is "%s"', (name, expectedSlug) => {
  expect(createSlug(name)).toBe(expectedSlug);
});

test('names in another script have different slugs', () => {
  expect(createSlug('草枕')).not.toBe(createSlug('門'));
});

test('any name gives a valid ID', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', size: 'medium' }),
      (name) => slugSchema.safeParse(createSlug(name)).success,
    ),
    { seed: 1 },
  );
});
