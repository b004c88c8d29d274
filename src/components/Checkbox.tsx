import type { ReactNode } from 'react';
import { useDevice } from '../hooks/useDevice';
import { createStyles } from '../theme/createStyles';
import { DISABLED_OPACITY } from '../theme/tokens';
import { CheckMark, type CheckMarkProps } from './CheckMark';
import { Pressable } from './Pressable';

interface CheckboxProps extends CheckMarkProps {
  accessibilityLabel: string;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({
  isChecked,
  recyclingKey,
  accessibilityLabel,
  onChange,
  isDisabled,
}: CheckboxProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useDevice();

  function handlePress(): void {
    haptics.playEffect(isChecked ? 'selection' : 'success');
    onChange(!isChecked);
  }

  return (
    <Pressable
      role="checkbox"
      feedback="highlight"
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <CheckMark isChecked={isChecked} recyclingKey={recyclingKey} />
    </Pressable>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
