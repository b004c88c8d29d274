import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { MoodCalendarSheet } from '../../components/checkIn/MoodCalendarSheet';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/TabScreen';
import { useScreenStyles } from '../../components/useScreenStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { KindFilterButton } from './KindFilterButton';
import { TimelineList } from './TimelineList';
import { useTimelinePosition } from './useTimelinePosition';
import { WeekStrip } from './WeekStrip';

// The filter moves from the header to the chips when it would make the title wrap.
const HEADER_BUTTONS_WIDTH = 178;
const TITLE_WIDTH = 116;

export function TimelineScreen(): ReactNode {
  const screenStyles = useScreenStyles();
  const { t } = useTranslation(['timeline', 'common']);
  const navigation = useAppNavigation();
  const today = useToday();
  const { filter, jumpCount, selectedDate, selectDate, selectKind, setVisibleDate } =
    useTimelinePosition(today);
  const clearKind = useCallback(() => selectKind(null), [selectKind]);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const month = useFormatter().formatMonthAndYear(selectedDate);
  const { width, fontScale } = useWindowDimensions();
  const titleWidth = TITLE_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE);
  const isFilterInHeader = width >= HEADER_BUTTONS_WIDTH + titleWidth;
  const filterButton = <KindFilterButton kind={filter.kind} onSelectKind={selectKind} />;

  return (
    <TabScreen
      title={t('title')}
      eyebrow={month}
      eyebrowAction={{
        accessibilityLabel: t('chooseDay', { month }),
        onPress: () => setIsCalendarOpen(true),
      }}
      actions={
        <>
          {isFilterInHeader && filterButton}
          <IconButton
            icon={ChartColumn}
            accessibilityLabel={t('insights')}
            onPress={() => navigation.navigate('Insights')}
          />
          <IconButton
            icon={Search}
            accessibilityLabel={t('common:search')}
            onPress={() => navigation.navigate('Search')}
          />
        </>
      }
    >
      <WeekStrip selectedDate={selectedDate} today={today} onSelectDate={selectDate} />
      <View style={screenStyles.gutter}>
        <ChipGroup layout="scroll">
          {!isFilterInHeader && filterButton}
          {filter.kind !== null && (
            <Chip
              kind="removable"
              isSelected
              label={t(`filter.${filter.kind}`)}
              onPress={clearKind}
            />
          )}
          {filter.latestDate !== null && (
            <Chip icon={ArrowUp} label={t('backToToday')} onPress={() => selectDate(today)} />
          )}
        </ChipGroup>
      </View>
      <TimelineList
        key={jumpCount}
        filter={filter}
        onVisibleDateChange={setVisibleDate}
        onClearKind={clearKind}
      />
      {isCalendarOpen && (
        <MoodCalendarSheet
          title={t('goToDay')}
          initialDate={selectedDate}
          onSelectDate={selectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </TabScreen>
  );
}
