import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';

export type RowPosition = 'only' | 'first' | 'middle' | 'last';

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) {
    return 'only';
  }
  if (index === 0) {
    return 'first';
  }
  return index === rowCount - 1 ? 'last' : 'middle';
}

interface GroupedRowProps {
  position: RowPosition;
  children: ReactNode;
}

/** Draws one row's slice of a bordered card, so that a virtualised list can show grouped rows. */
export function GroupedRow({ position, children }: GroupedRowProps): ReactNode {
  const styles = useStyles();
  const isFirst = position === 'first' || position === 'only';
  const isLast = position === 'last' || position === 'only';
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  row: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
