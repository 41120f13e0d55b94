import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { OptionRow } from '../../components/OptionRow';

interface OptionFilterProps<Value> {
  title: string;
  /** The label of the `null` option. */
  allLabel: string;
  options: { value: Value; label: string; detail?: string; icon: IconName }[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A filter chip that opens its options in a sheet. */
export function OptionFilter<Value extends string>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  function selectValue(newValue: Value | null): void {
    onChange(newValue);
    setIsSheetVisible(false);
  }

  return (
    <>
      <Chip
        role="button"
        label={selectedOption?.label ?? title}
        isSelected={value !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={title}
        onClose={() => setIsSheetVisible(false)}
      >
        <OptionRow
          icon="apps-outline"
          label={allLabel}
          isSelected={value === null}
          onPress={() => selectValue(null)}
        />
        {options.map(({ value: optionValue, ...option }) => (
          <OptionRow
            key={optionValue}
            {...option}
            isSelected={optionValue === value}
            onPress={() => selectValue(optionValue)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
