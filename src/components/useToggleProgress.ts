import { useEffect, useRef } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { motion } from '../theme/tokens';

/** Animates between 0 and 1 as `isOn` changes, and jumps when `recyclingKey` changes with it. */
export function useToggleProgress({
  isOn,
  recyclingKey,
}: {
  isOn: boolean;
  recyclingKey?: string;
}): SharedValue<number> {
  const target = isOn ? 1 : 0;
  const progress = useSharedValue(target);
  const previous = useRef({ target, recyclingKey });

  useEffect(() => {
    if (previous.current.recyclingKey !== recyclingKey) {
      progress.set(target);
    } else if (previous.current.target !== target) {
      progress.set(withTiming(target, { duration: motion.toggleDuration }));
    }
    previous.current = { target, recyclingKey };
  }, [progress, recyclingKey, target]);

  return progress;
}
