import type { ReactNode } from 'react';
import { useDevice } from '../hooks/useDevice';
import { ListRow, type ListRowProps } from './ListRow';
import { Switch } from './Switch';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'subtitleTone' | 'icon' | 'iconTone' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { haptics } = useDevice();

  function handlePress(): void {
    haptics.playEffect('selection');
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={<Switch isOn={isOn} />}
      onPress={handlePress}
    />
  );
}
