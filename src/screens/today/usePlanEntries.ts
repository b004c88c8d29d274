import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import type { PlanEntry } from '../../models/plan';
import type { CalendarDate } from '../../models/time';

export function usePlanEntries(date: CalendarDate): UseQueryResult<PlanEntry[]> {
  const { plans } = useServices();
  return useDatabaseQuery({
    key: ['planEntries', date],
    tables: ['plan_items', 'tasks'],
    read: () => plans.listEntries(date),
  });
}
