import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { useScreenStyles } from '../../components/useScreenStyles';
import type { CalendarDate } from '../../models/time';
import { createStyles } from '../../theme/createStyles';
import { QuickMoodRow } from '../checkIns/QuickMoodRow';
import { OfferCard } from './OfferCard';
import { PlanSection } from './PlanSection';
import { ProgressCard } from './ProgressCard';

interface DayPlanProps {
  date: CalendarDate;
  today: CalendarDate;
  onShowToday: () => void;
}

/** Each part reads its own data, so that a completed task does not re-render the others. */
export function DayPlan({ date, today, onShowToday }: DayPlanProps): ReactNode {
  const styles = useStyles();
  const screenStyles = useScreenStyles();
  const { t } = useTranslation('today');
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={screenStyles.listContent}>
      <View style={styles.cards}>
        <ProgressCard date={date} today={today} />
        {date === today ? (
          <>
            <QuickMoodRow />
            <OfferCard date={date} />
          </>
        ) : (
          <Button
            label={t('daySwitcher.backToToday')}
            icon={CalendarCheck}
            variant="secondary"
            size="compact"
            onPress={onShowToday}
          />
        )}
      </View>
      <PlanSection date={date} today={today} scrollRef={scrollRef} />
    </Animated.ScrollView>
  );
}

const useStyles = createStyles(() => ({ cards: { gap: 10 } }));
