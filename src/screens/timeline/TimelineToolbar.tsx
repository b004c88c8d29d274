import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Smile from 'lucide-react-native/icons/smile';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoodCalendarSheet } from '../../components/checkIn/MoodCalendarSheet';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { addDays, type CalendarDate } from '../../models/time';
import type { TimelineKind } from '../../models/timeline';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

interface TimelineToolbarProps {
  selectedDate: CalendarDate;
  today: CalendarDate;
  kind: TimelineKind | null;
  onSelectDate: (date: CalendarDate) => void;
  onSelectKind: (kind: TimelineKind | null) => void;
}

export function TimelineToolbar({
  selectedDate,
  today,
  kind,
  onSelectDate,
  onSelectKind,
}: TimelineToolbarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('timeline');
  const [openSheet, setOpenSheet] = useState<'calendar' | 'filter' | null>(null);
  const month = useFormatter().formatMonthAndYear(selectedDate);

  return (
    <View style={styles.toolbar}>
      <Pressable
        aria-label={t('chooseDay', { month })}
        onPress={() => setOpenSheet('calendar')}
        style={styles.month}
      >
        <Text
          variant="bodyStrong"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.monthName}
        >
          {month}
        </Text>
        <Icon icon={ChevronDown} size={16} tone="muted" />
      </Pressable>
      <IconButton
        icon={ListFilter}
        variant={kind === null ? 'plain' : 'tint'}
        accessibilityLabel={t('filter.button')}
        onPress={() => setOpenSheet('filter')}
      />
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        accessibilityLabel={t('previousWeek')}
        onPress={() => onSelectDate(addDays(selectedDate, -7))}
      />
      <IconButton
        icon={ChevronRight}
        variant="plain"
        accessibilityLabel={t('nextWeek')}
        isDisabled={selectedDate === today}
        onPress={() => onSelectDate(addDays(selectedDate, 7))}
      />
      {openSheet === 'calendar' && (
        <MoodCalendarSheet
          title={t('goToDay')}
          initialDate={selectedDate}
          onSelectDate={onSelectDate}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <OptionSheet<TimelineKind | null>
        isOpen={openSheet === 'filter'}
        title={t('filter.title')}
        options={[
          { value: null, label: t('filter.all'), icon: Layers },
          { value: 'checkIn', label: t('filter.checkIn'), icon: Smile },
          { value: 'task', label: t('filter.task'), icon: Check },
          { value: 'entry', label: t('filter.entry'), icon: BookOpen },
        ]}
        selectedValue={kind}
        onSelect={onSelectKind}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const useStyles = createStyles(({ gutter, sizes, spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    paddingLeft: gutter,
    paddingRight: gutter - 2,
  },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  monthName: { flexShrink: 1 },
}));
