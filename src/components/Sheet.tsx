import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { ConcealmentContext } from './overlay/ConcealmentContext';
import { useOverlayState } from './overlay/overlayStore';
import { SheetPanel } from './overlay/SheetPanel';

export const SHEET_HOST_NAME = 'sheets';

export interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, the scrim, a drag, Android's back button and leaving the screen. */
  onClose: () => void;
  title: string;
  /**
   * `scroll` fits the content and scrolls it inside gutters. `list` takes the full height and leaves
   * scrolling and gutters to the content. `custom` fits content that renders its own `SheetBody`
   * and `SheetFooter`, which lets both share state.
   */
  layout?: 'scroll' | 'list' | 'custom';
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * The children render in `UiHost`, so they see only the contexts above it, and they receive new
 * props one commit late. Keep the state of a text input in a component inside the sheet.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactNode {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onClose,
  title,
  layout = 'scroll',
  footer,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactNode {
  const styles = useStyles();
  const id = useId();
  const navigation = use(NavigationContext);
  const isConcealed = use(ConcealmentContext);
  const addSheet = useOverlayState((state) => state.addSheet);
  const removeSheet = useOverlayState((state) => state.removeSheet);
  const requestClose = useEffectEvent(onClose);

  // The portal mounts the children after this effect, so an input with autoFocus keeps its focus.
  useEffect(() => {
    if (isConcealed) {
      return undefined;
    }
    Keyboard.dismiss();
    addSheet(id);
    return () => removeSheet(id);
  }, [addSheet, id, isConcealed, removeSheet]);

  useEffect(() => navigation?.addListener('blur', () => requestClose()), [navigation]);

  // Android calls the most recent listener first, which belongs to the topmost sheet.
  useEffect(() => {
    if (Platform.OS !== 'android' || isConcealed) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isConcealed]);

  return (
    <Portal hostName={SHEET_HOST_NAME}>
      <SheetPanel
        key={id}
        id={id}
        title={title}
        isFullHeight={layout === 'list'}
        isConcealed={isConcealed}
        onClose={onClose}
      >
        {/* The portal drops contexts, and a nested sheet must hide with this one. */}
        <ConcealmentContext value={isConcealed}>
          {layout === 'scroll' && <SheetBody>{children}</SheetBody>}
          {layout === 'list' && <View style={styles.list}>{children}</View>}
          {layout === 'custom' && children}
          {footer ? <SheetFooter>{footer}</SheetFooter> : null}
        </ConcealmentContext>
      </SheetPanel>
    </Portal>
  );
}

export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.body}
      contentContainerStyle={styles.bodyContent}
    >
      {children}
    </ScrollView>
  );
}

export function SheetFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = createStyles(({ gutter, spacing }) => ({
  list: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  bodyContent: { gap: spacing.md, paddingHorizontal: gutter, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
