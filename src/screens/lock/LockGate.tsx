import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';

interface LockGateProps {
  /** Replaces the children on screen. Null shows the children. */
  cover: ReactNode;
  children: ReactNode;
}

/**
 * Mounts its children when it is first uncovered. A later cover hides them from sight, touch and
 * screen readers, but keeps them mounted, so that an unsaved form survives.
 */
export function LockGate({ cover, children }: LockGateProps): ReactNode {
  const styles = useStyles();
  const isCovered = cover !== null;
  const [hasBeenUncovered, setHasBeenUncovered] = useState(!isCovered);
  if (!isCovered && !hasBeenUncovered) {
    setHasBeenUncovered(true);
  }

  return (
    <View style={styles.layer}>
      <View
        testID="lock-gate-content"
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.layer, isCovered && styles.concealed]}
      >
        {hasBeenUncovered && children}
      </View>
      {isCovered && <View style={[StyleSheet.absoluteFill, styles.layer]}>{cover}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: { flex: 1, backgroundColor: colors.background },
  // On iOS, `display: 'none'` destroys the native views, and with them the editor's text.
  concealed: { opacity: 0, pointerEvents: 'none' },
}));
