import type { ReactElement } from 'react';

import {
  FACET_LABELS,
  type FacetOption,
  formatFacetValue,
  listFacetOptions,
} from '@/utils/songbook/facetOptions';
import {
  type Facet,
  FACETS,
  type FacetSelection,
  type IndexedEntry,
  type SongbookFilter,
} from '@/utils/songbook/filterEntries';

import { Chip } from '../ui/Chip';
import { ChipBar } from '../ui/ChipBar';
import { ChoiceChip } from '../ui/ChoiceChip';

interface FilterBarProps {
  index: readonly IndexedEntry[];
  filter: SongbookFilter;
  onSelectionChange: (selection: FacetSelection) => void;
}

export function FilterBar({ index, filter, onSelectionChange }: FilterBarProps): ReactElement {
  const { selection } = filter;
  return (
    <ChipBar>
      <Chip
        label="All"
        isSelected={FACETS.every((facet) => selection[facet] === undefined)}
        onPress={() => onSelectionChange({})}
      />
      {FACETS.map((facet) => (
        <FacetChip
          key={facet}
          facet={facet}
          value={selection[facet]}
          options={listFacetOptions(index, filter, facet)}
          onValueChange={(value) => onSelectionChange({ ...selection, [facet]: value })}
        />
      ))}
    </ChipBar>
  );
}

interface FacetChipProps {
  facet: Facet;
  value: string | undefined;
  options: readonly FacetOption[];
  onValueChange: (value: string | undefined) => void;
}

function FacetChip({ facet, value, options, onValueChange }: FacetChipProps): ReactElement {
  const title = FACET_LABELS[facet];
  const valueLabel = formatFacetValue(facet, value);
  const choices = options.map((option) => ({
    value: option.value,
    title: option.label,
    valueLabel: String(option.resultCount),
    isDisabled: option.resultCount === 0 && option.value !== undefined,
  }));

  return (
    <ChoiceChip
      title={title}
      label={value === undefined ? title : valueLabel}
      accessibilityLabel={`${title} filter, ${valueLabel}`}
      isSelected={value !== undefined}
      choices={choices}
      selectedValue={value}
      onSelect={onValueChange}
    />
  );
}
