import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';

interface RowGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A bordered card with a divider between its direct children. */
export function RowGroup({ style, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      {Children.map(children, (child) => child !== null && <View style={styles.row}>{child}</View>)}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  group: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  // The negative margin clips the first divider, and gives a child that renders nothing no height.
  row: { borderTopWidth: 1, borderColor: colors.border, marginTop: -1 },
}));
