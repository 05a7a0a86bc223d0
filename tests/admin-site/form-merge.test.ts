import { isEqualJson, listConflictingFields, mergeFormValues } from '@/admin-site/hooks/form-merge';

const base = { name: 'Hand It Over', topics: ['Delegation'] };

test('objects whose keys differ only in order are equal', () => {
  expect(isEqualJson({ price: 5, currency: 'USD' }, { currency: 'USD', price: 5 })).toBe(true);
});

describe('changes to different fields', () => {
  const versions = { base, local: { ...base, name: 'Letting Go' }, remote: { ...base, topics: [] } };

  test('do not conflict', () => {
    expect(listConflictingFields(versions)).toEqual([]);
  });

  test.each(['local', 'remote'] as const)('are both kept when preferredSide is %s', (preferredSide) => {
    expect(mergeFormValues(versions, preferredSide)).toEqual({ name: 'Letting Go', topics: [] });
  });
});

describe('different changes to one field', () => {
  const versions = { base, local: { ...base, topics: ['Trust'] }, remote: { ...base, topics: ['Focus'] } };

  test('conflict', () => {
    expect(listConflictingFields(versions)).toEqual(['topics']);
  });

  test.each([
    ['local', ['Trust']],
    ['remote', ['Focus']],
  ] as const)('take the %s value when it is preferred', (preferredSide, expectedTopics) => {
    expect(mergeFormValues(versions, preferredSide).topics).toEqual(expectedTopics);
  });
});

test('the same change on both sides does not conflict', () => {
  const changed = { ...base, name: 'Letting Go' };

  expect(listConflictingFields({ base, local: changed, remote: { ...changed } })).toEqual([]);
});
