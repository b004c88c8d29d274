import Bell from 'lucide-react-native/icons/bell';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useRepeatFormatter } from '../../hooks/useRepeatFormatter';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { EffortBars } from '../artwork/EffortBars';
import { ColorDot } from '../ColorDot';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { PriorityFlag } from './PriorityFlag';
import type { TaskSummary } from './useTaskSummary';

const DETAIL_ICON_SIZE = 13;
const TITLE_LINE_COUNT = 2;

/** Everything in a task's row after its checkbox. The parent lays it out horizontally. */
export function TaskRowContent({ summary }: { summary: TaskSummary }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const { task, category, reason, dateLabel, isOverdue, doneStepCount } = summary;
  const { fontScale } = useWindowDimensions();
  const iconSize = DETAIL_ICON_SIZE * Math.min(fontScale, COMPACT_FONT_SCALE);
  const isDone = task.status === 'done';
  const formatRepeat = useRepeatFormatter();
  // An icon alone would leave its line looking empty.
  const hasDetailText = category !== undefined || dateLabel !== null || task.checklist.length > 0;
  const hasReminder = task.remindAt !== null && !isDone;

  function getIconCaption(): string | null {
    if (task.recurrence !== null) {
      return formatRepeat(task.recurrence);
    }
    if (hasReminder) {
      return t('editor.reminder');
    }
    return task.notes === '' ? null : t('editor.notesLabel');
  }
  const iconCaption = hasDetailText ? null : getIconCaption();

  return (
    <>
      <View style={styles.texts}>
        <Text
          variant="bodyMedium"
          tone={isDone ? 'muted' : 'default'}
          numberOfLines={Math.round(TITLE_LINE_COUNT * fontScale)}
          style={isDone && styles.doneTitle}
        >
          {task.title}
        </Text>
        <View style={styles.details}>
          {category && (
            <View style={styles.detail}>
              <ColorDot color={category.color} />
              <Text variant="secondary" tone="muted" numberOfLines={1} style={styles.detailText}>
                {category.name}
              </Text>
              {dateLabel !== null && (
                <Text variant="secondary" tone="muted">
                  ·
                </Text>
              )}
            </View>
          )}
          {dateLabel !== null && (
            <Text
              variant={isOverdue ? 'secondaryStrong' : 'secondary'}
              tone={isOverdue ? 'danger' : 'muted'}
              style={styles.detailText}
            >
              {dateLabel}
            </Text>
          )}
          {task.recurrence !== null && <Icon icon={Repeat} size={iconSize} tone="muted" />}
          {hasReminder && <Icon icon={Bell} size={iconSize} tone="muted" />}
          {task.notes !== '' && <Icon icon={TextAlignStart} size={iconSize} tone="muted" />}
          {iconCaption !== null && (
            <Text variant="secondary" tone="muted" style={styles.detailText}>
              {iconCaption}
            </Text>
          )}
          {task.checklist.length > 0 && (
            <View style={styles.detail}>
              <Icon icon={ListChecks} size={iconSize} tone="muted" />
              <Text variant="secondary" tone="muted">
                {t('row.checklistProgress', {
                  doneCount: doneStepCount,
                  count: task.checklist.length,
                })}
              </Text>
            </View>
          )}
        </View>
        {reason ? (
          <Text variant="secondary" tone="muted">
            {reason}
          </Text>
        ) : null}
      </View>
      {!isDone && <PriorityFlag priority={task.priority} />}
      <EffortBars effort={task.effort} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  texts: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  detailText: { flexShrink: 1 },
}));
