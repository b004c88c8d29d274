import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Search from 'lucide-react-native/icons/search';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/TabScreen';
import { useScreenStyles } from '../../components/useScreenStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { TimelineList } from './TimelineList';
import { TimelineToolbar } from './TimelineToolbar';
import { useTimelinePosition } from './useTimelinePosition';
import { WeekStrip } from './WeekStrip';

export function TimelineScreen(): ReactNode {
  const screenStyles = useScreenStyles();
  const { t } = useTranslation(['timeline', 'common']);
  const navigation = useAppNavigation();
  const today = useToday();
  const { filter, jumpCount, selectedDate, selectDate, selectKind, setVisibleDate } =
    useTimelinePosition(today);
  const clearKind = useCallback(() => selectKind(null), [selectKind]);

  return (
    <TabScreen
      title={t('title')}
      actions={
        <>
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
      <TimelineToolbar
        selectedDate={selectedDate}
        today={today}
        kind={filter.kind}
        onSelectDate={selectDate}
        onSelectKind={selectKind}
      />
      <WeekStrip selectedDate={selectedDate} today={today} onSelectDate={selectDate} />
      <View style={screenStyles.gutter}>
        <ChipGroup layout="scroll">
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
    </TabScreen>
  );
}
