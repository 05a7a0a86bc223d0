import { Card, Group, Stack } from '@mantine/core';
import type { ReactElement } from 'react';

import type { EditableItem } from '@/domain/admin/item-endpoints';

import { createDetailsUpdate, detailsSchema, readDetails } from './details-form';
import { AuthorsField, TopicsField } from './DetailsFields';
import { useItemForm } from './use-item-form';
import { SITE_SIZES } from '../theme/sizes';
import { Cover } from '../ui/Cover';
import { DraftForm } from '../ui/DraftForm';
import { TextareaField, TextField } from '../ui/FormFields';
import { SectionLabel } from '../ui/SectionLabel';
import { ImageField } from '../uploads/ImageField';

const FIELD_LABELS = {
  name: 'the title',
  authors: 'the authors',
  narrator: 'the narrator',
  synopsis: 'the synopsis',
  topics: 'the topics',
  cover: 'the cover',
};

export function DetailsTab(editableItem: EditableItem): ReactElement {
  const { item } = editableItem;
  const savedValues = readDetails(item);
  const { name, authors, narrator, synopsis, topics } = savedValues;
  const savedTexts = { name, narrator, synopsis, authors: authors.join(', '), topics: topics.join(', ') };
  const draft = useItemForm(editableItem, {
    tabId: 'details',
    schema: detailsSchema,
    savedValues,
    createUpdate: (values) => createDetailsUpdate(item, values),
  });

  return (
    <DraftForm draft={draft} fieldLabels={FIELD_LABELS} savedTexts={savedTexts}>
      <Group align="flex-start" gap="lg" wrap="nowrap">
        <Card flex={1}>
          <Stack>
            <TextField name="name" label="Title" />
            <AuthorsField />
            {item.kind === 'title' && item.hasAudio && <TextField name="narrator" label="Narrator" />}
            <TextareaField name="synopsis" label="Synopsis" minRows={5} maxRows={14} />
            <TopicsField />
          </Stack>
        </Card>
        <Card w={SITE_SIZES.sideColumnWidth}>
          <SectionLabel mb="sm">Cover</SectionLabel>
          <ImageField
            name="cover"
            noun="cover"
            renderPreview={(coverUrl) => <Cover item={{ ...item, coverUrl }} size="hero" />}
          />
        </Card>
      </Group>
    </DraftForm>
  );
}
