import { sortBy } from 'lodash-es';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SheetBody, SheetFooter } from '../../../components/Sheet';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  anchorRecurrence,
  getNextRuleDate,
  MAX_RECURRENCE_INTERVAL,
  recurrenceSchema,
  type RecurrencePattern,
} from '../../../models/recurrence';
import { getWeekday, type CalendarDate } from '../../../models/time';
import { useRepeatFormatter } from '../../../hooks/useRepeatFormatter';
import { IntervalStepper } from './IntervalStepper';
import { WeekdayPicker } from './WeekdayPicker';

interface CustomRepeatFormProps {
  initialPattern: RecurrencePattern;
  startDate: CalendarDate;
  onConfirm: (pattern: RecurrencePattern) => void;
}

const UNITS = ['daily', 'weekly', 'monthly', 'yearly'] as const;
const BASES = ['schedule', 'completion'] as const;

export function CustomRepeatForm({
  initialPattern,
  startDate,
  onConfirm,
}: CustomRepeatFormProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const formatter = useFormatter();
  const formatRepeat = useRepeatFormatter();
  const today = useToday();
  const [frequency, setFrequency] = useState(initialPattern.frequency);
  const [intervalText, setIntervalText] = useState(String(initialPattern.interval));
  const [weekdays, setWeekdays] = useState(
    initialPattern.weekdays.length > 0 ? initialPattern.weekdays : [getWeekday(startDate)],
  );

  const isAfterCompletion = frequency === 'afterCompletion';
  const interval = recurrenceSchema.shape.interval.safeParse(Number(intervalText)).data;
  const lacksWeekday = frequency === 'weekly' && weekdays.length === 0;
  const pattern =
    interval === undefined || lacksWeekday
      ? null
      : { frequency, interval, weekdays: frequency === 'weekly' ? sortBy(weekdays) : [] };

  function renderSummary(validPattern: RecurrencePattern): ReactNode {
    const rule = anchorRecurrence(validPattern, startDate);
    const secondDate = getNextRuleDate(rule, rule.anchorDate);
    const dates = [rule.anchorDate, secondDate, getNextRuleDate(rule, secondDate)].map((date) =>
      formatter.formatShortDate(date, today),
    );
    return (
      <Banner
        icon={Repeat}
        message={formatRepeat(rule)}
        detail={isAfterCompletion ? undefined : t('repeat.upcoming', { dates: dates.join(', ') })}
      />
    );
  }

  return (
    <>
      <SheetBody>
        <SegmentedControl
          accessibilityLabel={t('repeat.basis')}
          options={BASES.map((value) => ({ value, label: t(`repeat.bases.${value}`) }))}
          value={isAfterCompletion ? 'completion' : 'schedule'}
          onChange={(basis) => setFrequency(basis === 'completion' ? 'afterCompletion' : 'daily')}
        />
        <IntervalStepper
          label={t(isAfterCompletion ? 'repeat.intervalAfterCompletion' : 'repeat.interval')}
          text={intervalText}
          interval={interval}
          onChangeText={setIntervalText}
        />
        {interval === undefined && (
          <InlineMessage
            tone="danger"
            message={t('repeat.invalidInterval', { limit: MAX_RECURRENCE_INTERVAL })}
          />
        )}
        {!isAfterCompletion && (
          <SegmentedControl
            accessibilityLabel={t('repeat.unit')}
            options={UNITS.map((value) => ({ value, label: t(`repeat.units.${value}`) }))}
            value={frequency}
            onChange={setFrequency}
          />
        )}
        {frequency === 'weekly' && <WeekdayPicker value={weekdays} onChange={setWeekdays} />}
        {lacksWeekday && <InlineMessage tone="danger" message={t('repeat.noWeekday')} />}
        {pattern && renderSummary(pattern)}
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('common:done')}
          isDisabled={pattern === null}
          onPress={() => pattern && onConfirm(pattern)}
        />
      </SheetFooter>
    </>
  );
}
