import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { CalendarDate } from '../../models/time';
import type { TimelineFilter, TimelineKind } from '../../models/timeline';
import type { TabRoutes } from '../../navigation/routes';

interface TimelinePosition {
  filter: TimelineFilter;
  /** Changes with each jump, so that the list starts again from its top. */
  jumpCount: number;
  /** The day that the week strip marks. It follows the scroll position. */
  selectedDate: CalendarDate;
  selectDate: (date: CalendarDate) => void;
  selectKind: (kind: TimelineKind | null) => void;
  setVisibleDate: (date: CalendarDate | null) => void;
}

export function useTimelinePosition(today: CalendarDate): TimelinePosition {
  const { params } = useRoute<RouteProp<TabRoutes, 'timeline'>>();
  const [appliedParams, setAppliedParams] = useState<typeof params>();
  const [filter, setFilter] = useState<TimelineFilter>({ kind: null, latestDate: null });
  const [jumpCount, setJumpCount] = useState(0);
  const [visibleDate, setVisibleDate] = useState<CalendarDate | null>(null);

  const applyFilter = useCallback((changes: Partial<TimelineFilter>) => {
    setFilter((previous) => ({ ...previous, ...changes }));
    setJumpCount((count) => count + 1);
    setVisibleDate(null);
  }, []);
  const selectKind = useCallback(
    (kind: TimelineKind | null) => applyFilter({ kind }),
    [applyFilter],
  );

  // Today sets no limit, so that the list moves on at midnight.
  function selectDate(date: CalendarDate): void {
    applyFilter({ latestDate: date < today ? date : null });
  }

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params !== undefined) {
      selectKind(null);
      selectDate(params.date);
    }
  }

  const date = visibleDate ?? filter.latestDate ?? today;
  const selectedDate = date < today ? date : today;
  return { filter, jumpCount, selectedDate, selectDate, selectKind, setVisibleDate };
}
