import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../theme/createStyles';

interface ChipGroupProps {
  /** `scroll` keeps one line that extends through the gutters of its parent to the screen edges. */
  layout?: 'wrap' | 'scroll';
  children: ReactNode;
}

export function ChipGroup({ layout = 'wrap', children }: ChipGroupProps): ReactNode {
  const styles = useStyles();
  if (layout === 'wrap') {
    return <View style={styles.wrap}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ gutter, spacing }) => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
  scrollContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: gutter },
}));
