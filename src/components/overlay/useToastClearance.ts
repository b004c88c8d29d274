import { useEffect, useId } from 'react';
import { useOverlayState } from './overlayStore';

/** Returns a setter for the height above the bottom safe area that toasts keep clear while the caller is mounted. */
export function useToastClearance(): (height: number) => void {
  const id = useId();
  const setClearance = useOverlayState((state) => state.setClearance);
  const removeClearance = useOverlayState((state) => state.removeClearance);
  useEffect(() => () => removeClearance(id), [id, removeClearance]);
  return (height) => setClearance(id, height);
}
