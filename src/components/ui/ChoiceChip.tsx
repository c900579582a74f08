import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from './Chip';
import { type ChoiceListProps, ChoiceSheet } from './ChoiceSheet';

interface ChoiceChipProps<Value> extends ChoiceListProps<Value> {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
}

/** A chip that opens a sheet of choices. */
export function ChoiceChip<Value>({
  label,
  accessibilityLabel,
  isSelected,
  ...listProps
}: ChoiceChipProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title } = listProps;
  const defaultLabel = label.startsWith(title) ? label : `${title}: ${label}`;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={accessibilityLabel ?? defaultLabel}
        trailingIcon={ChevronDown}
        isSelected={isSelected}
        onPress={openSheet}
      />
      <ChoiceSheet
        {...listProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
