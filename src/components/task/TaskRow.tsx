import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Task } from '../../models/task';
import { createStyles } from '../../theme/createStyles';
import { Checkbox } from '../Checkbox';
import { CheckMark } from '../CheckMark';
import { Pressable, type PressableProps } from '../Pressable';
import { TaskRowContent } from './TaskRowContent';
import { useTaskSummary, type TaskSummaryOptions } from './useTaskSummary';

interface TaskRowProps
  extends
    TaskSummaryOptions,
    Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  onToggle: (task: Task) => unknown;
  onPress: (task: Task) => void;
  onLongPress?: (task: Task) => void;
  /** A separate control at the end of the row. */
  accessory?: ReactNode;
}

export const TaskRow = memo(function TaskRow({
  onToggle,
  onPress,
  onLongPress,
  accessory,
  accessibilityActions,
  onAccessibilityAction,
  ...options
}: TaskRowProps): ReactNode {
  const styles = useStyles();
  const summary = useTaskSummary(options);
  const { task } = options;

  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <Checkbox
          isChecked={task.status === 'done'}
          recyclingKey={task.id}
          accessibilityLabel={task.title}
          onChange={() => onToggle(task)}
        />
      </View>
      <Pressable
        feedback="highlight"
        aria-label={summary.accessibilityLabel}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={onAccessibilityAction}
        onPress={() => onPress(task)}
        onLongPress={onLongPress && (() => onLongPress(task))}
        style={[
          styles.content,
          styles.contentBesideCheckbox,
          Boolean(accessory) && styles.contentBeforeAccessory,
        ]}
      >
        <TaskRowContent summary={summary} />
      </Pressable>
      {accessory}
    </View>
  );
});

interface SelectableTaskRowProps extends TaskSummaryOptions {
  isSelected: boolean;
  onPress: (task: Task) => void;
}

/** The whole row is one checkbox, which selects the task instead of completing it. */
export const SelectableTaskRow = memo(function SelectableTaskRow({
  isSelected,
  onPress,
  ...options
}: SelectableTaskRowProps): ReactNode {
  const styles = useStyles();
  const summary = useTaskSummary(options);
  const { task } = options;

  return (
    <Pressable
      role="checkbox"
      feedback="highlight"
      aria-checked={isSelected}
      aria-label={summary.accessibilityLabel}
      onPress={() => onPress(task)}
      style={[styles.content, styles.selectable, isSelected && styles.selected]}
    >
      <CheckMark isChecked={isSelected} recyclingKey={task.id} />
      <TaskRowContent summary={summary} />
    </Pressable>
  );
});

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  // Above the content, whose press highlight spans the whole row.
  checkbox: { position: 'absolute', left: 6, zIndex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: 11,
    paddingRight: spacing.lg,
  },
  contentBesideCheckbox: { flex: 1, paddingLeft: 52 },
  contentBeforeAccessory: { paddingRight: spacing.xs },
  selectable: { paddingLeft: spacing.lg },
  selected: { backgroundColor: colors.primaryTint },
}));
