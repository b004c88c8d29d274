import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { OptionSheet, type SheetOption } from '../../../components/OptionSheet';

interface FilterChipProps<Value> {
  name: string;
  /** The label of the option that turns the filter off. Without it, the filter is always on. */
  anyLabel?: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
  name,
  anyLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const { t } = useTranslation('tasks');
  const [isOpen, setIsOpen] = useState(false);
  const activeLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Chip
        kind="dropdown"
        label={activeLabel ?? name}
        accessibilityLabel={
          activeLabel === undefined
            ? name
            : t('filters.activeLabel', { filter: name, value: activeLabel })
        }
        isSelected={activeLabel !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        isOpen={isOpen}
        title={name}
        options={anyLabel === undefined ? options : [{ value: null, label: anyLabel }, ...options]}
        selectedValue={value ?? null}
        onSelect={(selectedValue) => onChange(selectedValue ?? undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
