import { Anchor, Box, Button, Group, Modal, NativeSelect, Stack, Text } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { Link } from 'react-router';

import type { ItemRow } from '@/domain/admin/item-endpoints';
import { formatCount } from '@/domain/common/format';
import { findSituation } from '@/domain/situations/taxonomy';

import classes from './guide.module.css';
import { SituationField } from './SituationField';
import { type TaggableSection, useTaggableSections, useTagSections } from './use-situation-tagging';
import { getItemPath } from '../item/item-path';
import { ItemPicker } from '../pickers/ItemPicker';
import { ItemSummary } from '../pickers/ItemSummary';
import { SITE_SIZES } from '../theme/sizes';
import { ErrorAlert } from '../ui/ErrorAlert';
import { QueryView } from '../ui/QueryView';
import { showToast } from '../ui/toasts';

const NO_SECTION = '';

interface SectionSelectProps {
  row: ItemRow;
  sections: TaggableSection[];
  value: string;
  onChange(value: string): void;
}

function SectionSelect({ row, sections, value, onChange }: SectionSelectProps): ReactElement {
  if (sections.length === 0) {
    return (
      <Text size="sm" c="dimmed">
        No published guide to tag.{' '}
        <Anchor component={Link} to={getItemPath(row.id, 'guide')} inherit underline="always">
          Write an idea
        </Anchor>
      </Text>
    );
  }
  const options = sections.map(({ index, name, isTagged }) => ({
    value: String(index),
    label: isTagged ? `${name} (already tagged)` : name,
    disabled: isTagged,
  }));
  return (
    <NativeSelect
      classNames={{ input: classes.sectionSelect }}
      aria-label={`Where to tag ${row.name}`}
      data={[{ value: NO_SECTION, label: sections[0]?.isTagged ? 'Already tagged' : 'Leave as it is' }, ...options]}
      value={value}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}

interface TagFormProps {
  rows: ItemRow[];
  situationId: string;
  onClose(): void;
}

function TagForm({ rows, situationId, onClose }: TagFormProps): ReactElement {
  const query = useTaggableSections(
    rows.map(({ id }) => id),
    situationId,
  );
  const mutation = useTagSections();
  const [valueByItemId, setValueByItemId] = useState<ReadonlyMap<string, string>>(new Map());

  function getValue(itemId: string): string {
    const [nearestSection] = query.data?.get(itemId) ?? [];
    const defaultValue = nearestSection && !nearestSection.isTagged ? String(nearestSection.index) : NO_SECTION;
    return valueByItemId.get(itemId) ?? defaultValue;
  }
  const tags = rows
    .filter(({ id }) => getValue(id) !== NO_SECTION)
    .map(({ id }) => ({ itemId: id, sectionIndex: Number(getValue(id)), situationId }));

  function submitTags(): void {
    mutation.mutate(tags, {
      onSuccess() {
        showToast(`Tagged “${findSituation(situationId)?.shortName}” in ${formatCount(tags.length, 'study guide')}.`);
        onClose();
      },
    });
  }

  return (
    <>
      <QueryView query={query}>
        {(sectionsByItemId) =>
          rows.map((row) => (
            <Group key={row.id} wrap="nowrap">
              <ItemSummary row={row} />
              <Box w={SITE_SIZES.searchFieldWidth} flex="none">
                <SectionSelect
                  row={row}
                  sections={sectionsByItemId.get(row.id) ?? []}
                  value={getValue(row.id)}
                  onChange={(value) => setValueByItemId(new Map(valueByItemId).set(row.id, value))}
                />
              </Box>
            </Group>
          ))
        }
      </QueryView>
      <ErrorAlert error={mutation.error} />
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={onClose}>
          Cancel
        </Button>
        <Button loading={mutation.isPending} disabled={!query.data || tags.length === 0} onClick={submitTags}>
          Tag and publish
        </Button>
      </Group>
    </>
  );
}

interface TagSituationDialogProps {
  /** The editor picks whichever of these two is omitted. */
  rows?: ItemRow[];
  situationId?: string;
  onClose(): void;
}

export function TagSituationDialog({ onClose, ...given }: TagSituationDialogProps): ReactElement {
  const [rows, setRows] = useState(given.rows ?? []);
  const [situationId, setSituationId] = useState(given.situationId);
  const situation = findSituation(given.situationId ?? '');

  return (
    <Modal opened onClose={onClose} title={situation ? `Tag “${situation.shortName}”` : 'Tag a situation'} size="xl">
      <Stack>
        <Text c="dimmed">
          {situation && `“${situation.label}.” `}Choose a chapter or lesson whose ideas help with it; the closest comes
          first. Search and the companion use the tag at once.
        </Text>
        {!given.situationId && (
          <SituationField
            label="Situation"
            placeholder={situationId ? undefined : 'Choose a situation'}
            value={situationId ? [situationId] : []}
            onChange={(situationIds) => setSituationId(situationIds.at(-1))}
          />
        )}
        {!given.rows && (
          <ItemPicker
            label="Title or course"
            pickedItemIds={rows.map(({ id }) => id)}
            onPick={(row) => setRows([...rows, row])}
          />
        )}
        {situationId && <TagForm key={situationId} rows={rows} situationId={situationId} onClose={onClose} />}
      </Stack>
    </Modal>
  );
}
