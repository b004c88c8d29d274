import { useFocusEffect } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { useTaskActions } from '../../../hooks/useTaskActions';
import { createStyles } from '../../../theme/createStyles';
import { ActionTile } from './ActionTile';

interface SelectionBarProps {
  selectedIds: string[];
  onReschedule: () => void;
  /** Ends the selection mode. It must be stable. */
  onFinish: () => void;
}

export function SelectionBar({
  selectedIds,
  onReschedule,
  onFinish,
}: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['tasks', 'common']);
  const { completeTasks, deleteTasks, planTasksToday } = useTaskActions();
  const isDisabled = selectedIds.length === 0;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onFinish();
        return true;
      });
      return () => subscription.remove();
    }, [onFinish]),
  );

  function applyAction(action: (ids: string[]) => Promise<boolean>): void {
    onFinish();
    void action(selectedIds);
  }

  return (
    <View role="toolbar" style={styles.bar}>
      <ActionTile
        icon={CalendarDays}
        label={t('reschedule.title')}
        isDisabled={isDisabled}
        onPress={onReschedule}
      />
      <ActionTile
        icon={Sun}
        label={t('actions.plan')}
        isDisabled={isDisabled}
        onPress={() => applyAction(planTasksToday)}
      />
      <ActionTile
        icon={CircleCheck}
        label={t('common:complete')}
        tone="success"
        isDisabled={isDisabled}
        onPress={() => applyAction(completeTasks)}
      />
      <ActionTile
        icon={Trash}
        label={t('common:delete')}
        tone="danger"
        isDisabled={isDisabled}
        onPress={() => applyAction(deleteTasks)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.sm,
    // Clears the bottom bar's raised button.
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
