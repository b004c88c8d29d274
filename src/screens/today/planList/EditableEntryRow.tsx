import CircleMinus from 'lucide-react-native/icons/circle-minus';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { EffortBars } from '../../../components/artwork/EffortBars';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Pressable } from '../../../components/Pressable';
import { Text } from '../../../components/Text';
import { isEntryDone, type PlanEntry } from '../../../models/plan';
import { createStyles } from '../../../theme/createStyles';
import { isMoveName, useMoveActions, type MoveEntry } from './useEntryMoves';

interface EditableEntryRowProps {
  entry: PlanEntry;
  onMove: MoveEntry;
  onRemove: (entry: PlanEntry) => void;
  onPress: (entry: PlanEntry) => void;
}

export const EditableEntryRow = memo(function EditableEntryRow({
  entry,
  onMove,
  onRemove,
  onPress,
}: EditableEntryRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('today');
  const moveActions = useMoveActions(entry);
  const title = entry.task?.title ?? t('plan.absentTask');
  const isDone = isEntryDone(entry);

  return (
    <View style={styles.row}>
      <IconButton
        icon={CircleMinus}
        variant="plain"
        tone="danger"
        accessibilityLabel={t('plan.removeTask', { title })}
        onPress={() => onRemove(entry)}
      />
      <Pressable
        feedback="highlight"
        aria-label={title}
        disabled={isDone}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (isMoveName(actionName)) {
            onMove(entry.taskId, actionName);
          }
        }}
        onPress={() => onPress(entry)}
        style={styles.content}
      >
        <Text
          variant="bodyMedium"
          tone={isDone ? 'muted' : 'default'}
          numberOfLines={2}
          style={[styles.title, isDone && styles.doneTitle]}
        >
          {title}
        </Text>
        {entry.task && <EffortBars effort={entry.task.effort} />}
      </Pressable>
      <Sortable.Handle mode={isDone ? 'fixed-order' : 'draggable'}>
        <View testID={`drag-handle-${entry.taskId}`} style={styles.handle}>
          {!isDone && <Icon icon={GripVertical} tone="muted" />}
        </View>
      </Sortable.Handle>
    </View>
  );
});

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 6 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
    paddingLeft: 2,
  },
  title: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
  handle: { width: 48, height: sizes.row, alignItems: 'center', justifyContent: 'center' },
}));
