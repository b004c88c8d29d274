import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TaskRowContent } from '../../../components/task/TaskRowContent';
import { useTaskSummary } from '../../../components/task/useTaskSummary';
import { Text } from '../../../components/Text';
import { useCategories } from '../../../hooks/useCategories';
import { findCategoryById } from '../../../models/category';
import type { ProposedEntry } from '../../../services/planner/planProposal';
import { createStyles } from '../../../theme/createStyles';

interface ProposalRowProps {
  entry: ProposedEntry;
  /** Starts at 1. */
  position?: number;
  accessory?: ReactNode;
}

export function ProposalRow({ entry, position, accessory }: ProposalRowProps): ReactNode {
  const styles = useStyles();
  const { task, reason } = entry;
  const category = findCategoryById(useCategories(), task.categoryId);
  const summary = useTaskSummary({ task, category, reason });

  return (
    <View style={[styles.row, Boolean(accessory) && styles.rowWithAccessory]}>
      <View accessible role="group" aria-label={summary.accessibilityLabel} style={styles.content}>
        {position !== undefined && (
          <View style={styles.badge}>
            <Text variant="secondaryStrong" tone="primary" maxFontSizeMultiplier={1}>
              {position}
            </Text>
          </View>
        )}
        <TaskRowContent summary={summary} />
      </View>
      {accessory}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  rowWithAccessory: { paddingRight: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: 11,
  },
  badge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
