import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { CalendarDate } from '../../models/time';

type TodayTabRoute = { today: { date: CalendarDate; selectedOn: CalendarDate } | undefined };

interface DateSelection {
  date: CalendarDate;
  selectDate: (date: CalendarDate) => void;
}

/**
 * The selection is the route's params, so navigating to the tab, as a widget's link does, clears
 * it. It also expires at midnight, so that each day opens on its own plan.
 */
export function useSelectedDate(today: CalendarDate): DateSelection {
  const navigation = useNavigation<NavigationProp<TodayTabRoute, 'today'>>();
  const { params } = useRoute<RouteProp<TodayTabRoute, 'today'>>();
  return {
    date: params?.selectedOn === today ? params.date : today,
    selectDate: (date) => navigation.setParams({ date, selectedOn: today }),
  };
}
