import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { KeyboardSpacer } from '../KeyboardSpacer';
import { useOverlayState } from './overlayStore';
import { ToastBar } from './ToastBar';

/** Shows the toast above the bottom bar, footers and the keyboard, or at the top over a sheet. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const toast = useOverlayState((state) => state.toast);
  const hideToast = useOverlayState((state) => state.hideToast);
  const hasSheet = useOverlayState((state) => state.sheetIds.length > 0);
  const clearance = useOverlayState((state) => Math.max(0, ...Object.values(state.clearanceById)));

  if (toast === null) {
    return null;
  }
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.host,
        { paddingTop: topInset, paddingBottom: clearance },
        hasSheet && styles.atTop,
      ]}
    >
      <ToastBar key={toast.id} toast={toast} onHide={hideToast} />
      <KeyboardSpacer />
    </View>
  );
}

const useStyles = createStyles(({ gutter }) => ({
  host: {
    pointerEvents: 'box-none',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: gutter,
  },
  atTop: { justifyContent: 'flex-start' },
}));
