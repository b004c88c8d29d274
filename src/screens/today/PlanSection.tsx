import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { SectionLabel } from '../../components/SectionLabel';
import { TaskPickerSheet } from '../../components/task/TaskPickerSheet';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { CalendarDate } from '../../models/time';
import { PlanActions } from './PlanActions';
import type { ScrollRef } from './planList/SortableEntryList';
import { StoredPlanList } from './planList/StoredPlanList';
import { usePlanEntries } from './usePlanEntries';

interface PlanSectionProps {
  date: CalendarDate;
  today: CalendarDate;
  scrollRef: ScrollRef;
}

export function PlanSection({ date, today, scrollRef }: PlanSectionProps): ReactNode {
  const { t } = useTranslation('today');
  const { plans } = useServices();
  const runAction = useAction();
  const query = usePlanEntries(date);
  const [isEditing, setIsEditing] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = useCallback(() => setIsPickerOpen(true), []);
  const isEmpty = !query.data?.length;
  if (isEmpty && isEditing) {
    setIsEditing(false);
  }

  return (
    <>
      <PlanHeading
        isToday={date === today}
        isEmpty={isEmpty}
        isEditing={isEditing}
        onChangeEditing={setIsEditing}
      />
      <QueryState query={query}>
        {(entries) => (
          <>
            {!isEmpty && (
              <StoredPlanList
                date={date}
                entries={entries}
                isEditing={isEditing}
                scrollRef={scrollRef}
              />
            )}
            <PlanActions date={date} isPast={date < today} isEmpty={isEmpty} onAdd={openPicker} />
            <TaskPickerSheet
              isOpen={isPickerOpen}
              title={t('plan.add')}
              status="open"
              excludedIds={entries.map((entry) => entry.taskId)}
              onConfirm={(taskIds) => runAction(() => plans.addTasks(date, taskIds))}
              onClose={() => setIsPickerOpen(false)}
            />
          </>
        )}
      </QueryState>
    </>
  );
}

interface PlanHeadingProps {
  isToday: boolean;
  isEmpty: boolean;
  isEditing: boolean;
  onChangeEditing: (isEditing: boolean) => void;
}

const PlanHeading = memo(function PlanHeading({
  isToday,
  isEmpty,
  isEditing,
  onChangeEditing,
}: PlanHeadingProps): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const editAction = {
    label: t(isEditing ? 'common:done' : 'common:edit'),
    onPress: () => onChangeEditing(!isEditing),
  };
  return (
    <SectionLabel
      label={t(isToday ? 'plan.todayHeading' : 'plan.heading')}
      action={isEmpty ? undefined : editAction}
    />
  );
});
