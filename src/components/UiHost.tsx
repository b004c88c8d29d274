import { PortalHost } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { useOverlayState } from './overlay/overlayStore';
import { ToastHost } from './overlay/ToastHost';
import { SHEET_HOST_NAME } from './Sheet';

/**
 * Wraps the navigator and draws sheets and toasts over it. A natively presented modal screen would
 * cover them on iOS, so every screen uses the card presentation.
 */
export function UiHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const hasSheet = useOverlayState((state) => state.sheetIds.length > 0);
  return (
    <View style={styles.layer}>
      {/* If aria-hidden toggled view flattening, the native screens would be re-parented. */}
      <View aria-hidden={hasSheet} collapsable={false} style={styles.layer}>
        {children}
      </View>
      <PortalHost name={SHEET_HOST_NAME} />
      <ToastHost />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
