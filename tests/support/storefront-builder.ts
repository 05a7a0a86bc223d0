import type { StorefrontDefinition } from '@/domain/storefront/storefront-definition';

/** For the items of `buildTitle` and `buildCourse`. Its page is chapter 1, lesson 2 and chapter 3. */
export function buildStorefrontDefinition(overrides: Partial<StorefrontDefinition> = {}): StorefrontDefinition {
  return {
    featured: { item: 'test-title', tagline: 'Let go of one task.' },
    shelves: [{ id: 'basics', name: 'The basics', description: 'Start here.', items: ['test-course', 'test-title'] }],
    situationPages: [
      {
        id: 'too-busy',
        name: 'Too busy to lead',
        shortName: 'Too busy',
        situations: ['do-it-myself'],
        groups: [
          {
            name: 'First',
            steps: [
              { item: 'test-title', section: 'Chapter 1' },
              { item: 'test-course', section: 'Step 2' },
            ],
          },
          { name: 'Then', steps: [{ item: 'test-title', section: 'Chapter 3' }] },
        ],
      },
    ],
    ...overrides,
  };
}
