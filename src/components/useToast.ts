import { useShallow } from 'zustand/react/shallow';
import { useOverlayState, type Toast } from './overlay/overlayStore';

interface ToastControls {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

/** The returned object and its functions are stable, and a toast does not re-render the caller. */
export function useToast(): ToastControls {
  return useOverlayState(useShallow(({ showToast, hideToast }) => ({ showToast, hideToast })));
}
