import { createTopicChanges, type TopicRow, topicsFormSchema } from '@/admin-site/topics/topics-form';

function buildRow(savedName: string | null, name: string, isRemoved = false): TopicRow {
  return { savedName, name, isRemoved };
}

function listMessages(...rows: TopicRow[]) {
  return topicsFormSchema.safeParse({ rows }).error?.issues.map(({ message }) => message) ?? [];
}

test('a changed name is sent as a rename, and a removed topic is left out', () => {
  const rows = [buildRow('Hiring', 'Recruiting'), buildRow('Trust', 'Trust', true), buildRow(null, 'Pay')];

  expect(createTopicChanges(rows)).toEqual({
    topics: ['Recruiting', 'Pay'],
    renames: [{ oldName: 'Hiring', newName: 'Recruiting' }],
  });
});

test('a name that differs from another only in case is refused', () => {
  expect(listMessages(buildRow('Trust', 'Trust'), buildRow(null, 'trust'))).toEqual(['Another topic has this name.']);
});

test('the former name of a renamed topic is refused', () => {
  expect(listMessages(buildRow('Hiring', 'Recruiting'), buildRow(null, 'Hiring'))).toEqual([
    'Another topic had this name. Save its new name first.',
  ]);
});

test('a topic may take the name of a removed one', () => {
  expect(listMessages(buildRow('Trust', 'Trust', true), buildRow('Character', 'Trust'))).toEqual([]);
});
