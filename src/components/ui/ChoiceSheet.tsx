import type { ReactElement } from 'react';

import { OptionCard } from './OptionCard';
import { Sheet } from './Sheet';

export interface Choice<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  valueLabel?: string;
  isDisabled?: boolean;
}

export interface ChoiceListProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value | null;
  /** Called only for a value that is not selected already. */
  onSelect: (value: Value) => void;
}

interface ChoiceSheetProps<Value> extends ChoiceListProps<Value> {
  isVisible: boolean;
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  choices,
  selectedValue,
  onSelect,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    sheetProps.onClose();
    if (value !== selectedValue) {
      onSelect(value);
    }
  }

  return (
    <Sheet {...sheetProps}>
      {choices.map(({ value, ...cardProps }) => (
        <OptionCard
          key={String(value)}
          {...cardProps}
          isSelected={value === selectedValue}
          onPress={() => selectValue(value)}
        />
      ))}
    </Sheet>
  );
}
