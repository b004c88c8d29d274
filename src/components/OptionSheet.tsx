import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption<Value> extends Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'iconTone' | 'leading' | 'isDestructive' | 'isDisabled'
> {
  value: Value;
  label: string;
  /** Secondary text at the end of the row. */
  detail?: string;
}

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'footer'
> {
  options: readonly SheetOption<Value>[];
  /** Makes the sheet a single choice. Without it, the options are actions. */
  selectedValue?: Value;
  /** Called after `onClose`, so it may open another sheet. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const isChoice = selectedValue !== undefined;
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map(({ value, label, detail, ...rowProps }) => (
          <ListRow
            key={String(value)}
            {...rowProps}
            title={label}
            value={detail}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? value === selectedValue : undefined}
            trailing={value === selectedValue ? <Icon icon={Check} tone="primary" /> : null}
            onPress={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
