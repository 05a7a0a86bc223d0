import { Card, Group, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { MAX_TAGLINE_LENGTH } from '@/domain/storefront/storefront-definition';

import type { ShelvesForm } from './shelves-form';
import { FieldError } from '../curation/FieldError';
import { RemoveButton } from '../curation/RemoveButton';
import { ItemPicker } from '../pickers/ItemPicker';
import { ItemSummary } from '../pickers/ItemSummary';
import type { ItemRowMap } from '../pickers/use-item-rows';
import { SectionLabel } from '../ui/SectionLabel';

export function FeaturedCard({ rowById }: { rowById: ItemRowMap }): ReactElement {
  const { field, formState } = useController<ShelvesForm, 'featured'>({ name: 'featured' });
  const featured = field.value;
  const errors = formState.errors.featured;

  return (
    <Card component="section" aria-label="Featured">
      <SimpleGrid cols={2} spacing="xl">
        <Stack gap="xs">
          <SectionLabel>Featured</SectionLabel>
          {featured ? (
            <Group gap="xs" wrap="nowrap">
              <ItemSummary row={rowById.get(featured.item)} size="md" />
              <RemoveButton name="the featured title" onRemove={() => field.onChange(null)} />
            </Group>
          ) : (
            <Text c="dimmed">Nothing is featured. Choose a title or course to lead the app’s Catalog.</Text>
          )}
          <FieldError message={errors?.item?.message} />
        </Stack>
        <Stack gap="xs">
          <ItemPicker
            label={featured ? 'Feature another' : 'Feature a title or course'}
            pickedItemIds={featured ? [featured.item] : []}
            onPick={({ id }) => field.onChange({ item: id, tagline: '' })}
          />
          {featured && (
            <TextInput
              label="Tagline"
              placeholder="One line that makes a member open it"
              maxLength={MAX_TAGLINE_LENGTH}
              value={featured.tagline}
              error={errors?.tagline?.message}
              onChange={(event) => field.onChange({ ...featured, tagline: event.currentTarget.value })}
            />
          )}
        </Stack>
      </SimpleGrid>
    </Card>
  );
}
