import { type ComboboxParsedItem, MultiSelect, type MultiSelectProps, type OptionsFilter, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { normalizeSearchText } from '@/domain/common/text';
import { findSituation, SITUATIONS } from '@/domain/situations/taxonomy';

import { SITE_SIZES } from '../theme/sizes';

/** The situations of group `safety` never get management advice, so no content is offered for them. */
const OPTIONS = SITUATIONS.filter(({ group }) => group !== 'safety')
  .map(({ id, shortName }) => ({ value: id, label: shortName }))
  .sort((left, right) => left.label.localeCompare(right.label));

function getSearchText(option: ComboboxParsedItem): string {
  const situation = 'value' in option ? findSituation(option.value) : undefined;
  return situation ? normalizeSearchText(`${situation.shortName} ${situation.label} ${situation.group}`) : '';
}

const filterOptions: OptionsFilter = ({ options, search }) => {
  const words = normalizeSearchText(search).split(/\s+/);
  return options.filter((option) => words.every((word) => getSearchText(option).includes(word)));
};

/** Its values are situation IDs. */
export function SituationPicker(props: Omit<MultiSelectProps, 'data'>): ReactElement {
  return (
    <MultiSelect
      placeholder="Add a situation"
      searchable
      hidePickedOptions
      nothingFoundMessage="No situation matches."
      maxDropdownHeight={SITE_SIZES.dropdownHeight}
      data={OPTIONS}
      filter={filterOptions}
      renderOption={({ option }) => (
        <div>
          <Text fw={600}>{option.label}</Text>
          <Text size="sm" opacity={0.8}>
            {findSituation(option.value)?.label}
          </Text>
        </div>
      )}
      {...props}
    />
  );
}
