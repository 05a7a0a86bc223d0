import { Badge, Modal, NavLink, ScrollArea, Stack, Text } from '@mantine/core';
import { type ReactElement, useState } from 'react';

import { SPACING } from '@/constants/layout';
import type { ItemRow } from '@/domain/admin/item-endpoints';
import { formatDuration } from '@/domain/common/format';
import { listStepOptionsEndpoint, type StepOption } from '@/domain/storefront/curation-endpoints';
import type { StepDefinition } from '@/domain/storefront/storefront-definition';

import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { ItemPicker } from '../pickers/ItemPicker';
import { ItemSummary } from '../pickers/ItemSummary';
import { SITE_SIZES } from '../theme/sizes';
import { QueryView } from '../ui/QueryView';

interface StepPickerProps {
  pickedSteps: readonly StepDefinition[];
  onPick(step: StepDefinition): void;
}

function SectionList({ itemId, pickedSteps, onPick }: StepPickerProps & { itemId: string }): ReactElement {
  const query = useEndpointQuery(listStepOptionsEndpoint, { params: { itemId } });

  function renderOption({ index, name, depth, durationSec, stepNames, isFree }: StepOption): ReactElement {
    const [section] = stepNames;
    const isPicked = pickedSteps.some((step) => step.item === itemId && stepNames.includes(step.section));
    const note = section === undefined ? 'Another chapter has the same name' : isPicked && 'On this page';
    return (
      <NavLink
        key={index}
        component="button"
        type="button"
        bdrs="md"
        pl={SPACING.md + depth * SPACING.lg}
        label={name}
        description={note || formatDuration(durationSec)}
        rightSection={isFree && <Badge>Free</Badge>}
        disabled={Boolean(note)}
        aria-disabled={Boolean(note)}
        onClick={() => section !== undefined && !isPicked && onPick({ item: itemId, section })}
      />
    );
  }

  return (
    <ScrollArea.Autosize mah={SITE_SIZES.dropdownHeight} type="auto" scrollbars="y">
      <QueryView query={query}>{({ options }) => options.map(renderOption)}</QueryView>
    </ScrollArea.Autosize>
  );
}

interface StepPickerDialogProps extends StepPickerProps {
  isOpen: boolean;
  onClose(): void;
}

/** It reopens on the last item, since consecutive steps often come from the same one. */
export function StepPickerDialog({ isOpen, onClose, ...pickerProps }: StepPickerDialogProps): ReactElement {
  const [row, setRow] = useState<ItemRow>();
  return (
    <Modal opened={isOpen} title="Add a step" size="lg" centered={false} onClose={onClose}>
      <Stack>
        <ItemPicker label="From" data-autofocus onPick={setRow} />
        {row ? (
          <>
            <ItemSummary row={row} />
            <SectionList itemId={row.id} {...pickerProps} />
          </>
        ) : (
          <Text c="dimmed">Choose a title or course, then one of its chapters or lessons.</Text>
        )}
      </Stack>
    </Modal>
  );
}
