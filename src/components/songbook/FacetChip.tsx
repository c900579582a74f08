import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { OptionCard } from '@/components/ui/OptionCard';
import { Sheet } from '@/components/ui/Sheet';
import { FACET_LABELS, type FacetOption, formatFacetValue } from '@/utils/songbook/facetOptions';
import type { Facet } from '@/utils/songbook/filterEntries';

interface FacetChipProps {
  facet: Facet;
  value: string | undefined;
  options: readonly FacetOption[];
  onValueChange: (value: string | undefined) => void;
}

/** A chip that shows one facet's value and opens a sheet of its options. */
export function FacetChip({ facet, value, options, onValueChange }: FacetChipProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const valueLabel = formatFacetValue(facet, value);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectOption(option: FacetOption): void {
    setIsSheetVisible(false);
    onValueChange(option.value);
  }

  return (
    <>
      <Chip
        label={value === undefined ? FACET_LABELS[facet] : valueLabel}
        accessibilityLabel={`${FACET_LABELS[facet]} filter, ${valueLabel}`}
        trailingIcon={ChevronDown}
        isSelected={value !== undefined}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={FACET_LABELS[facet]}
        onClose={() => setIsSheetVisible(false)}
      >
        {options.map((option) => (
          <OptionCard
            key={option.label}
            title={option.label}
            valueLabel={String(option.resultCount)}
            isSelected={option.value === value}
            isDisabled={option.resultCount === 0 && option.value !== undefined}
            onPress={() => selectOption(option)}
          />
        ))}
      </Sheet>
    </>
  );
}
