import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SunArc } from '../../components/artwork/SunArc';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { getPlanTotals, PLAN_EFFORT_LIMIT } from '../../models/plan';
import type { CalendarDate } from '../../models/time';
import { createStyles } from '../../theme/createStyles';
import { EffortWarning } from './EffortWarning';
import { LatestCheckInChip } from './LatestCheckInChip';
import { usePlanEntries } from './usePlanEntries';

// The texts wrap below the arc when the widest check-in chip, "Awful · 10:48 AM", would not fit.
const CHIP_LABEL_WIDTH = 108;
const CHIP_FRAME_WIDTH = 50;
const NARROW_WINDOW_WIDTH = 360;
const NARROW_ARC_WIDTH = 92;

interface ProgressCardProps {
  date: CalendarDate;
  today: CalendarDate;
}

export function ProgressCard({ date, today }: ProgressCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('today');
  const { fontScale, width } = useWindowDimensions();
  const { data: entries } = usePlanEntries(date);
  if (entries === undefined) {
    return (
      <Card variant="tint" style={styles.card}>
        {null}
      </Card>
    );
  }
  const { completedCount, totalCount, effortPoints } = getPlanTotals(entries);
  const openCount = totalCount - completedCount;
  const isOverLimit = effortPoints > PLAN_EFFORT_LIMIT;

  function getHeadline(): string {
    if (totalCount === 0) {
      return t(date < today ? 'progress.emptyPast' : 'progress.empty');
    }
    if (openCount === 0) {
      return t('progress.finished');
    }
    const amount = t('amounts', { returnObjects: true })[openCount - 1] ?? String(openCount);
    if (date === today) {
      return t('progress.remaining', { amount });
    }
    return t(date < today ? 'progress.unfinished' : 'progress.planned', { amount });
  }

  return (
    <>
      <Card variant="tint" style={styles.card}>
        <SunArc
          width={width < NARROW_WINDOW_WIDTH ? NARROW_ARC_WIDTH : undefined}
          completedCount={completedCount}
          totalCount={totalCount}
          accessibilityLabel={t('progress.label', { completedCount, totalCount })}
        />
        <View style={[styles.texts, { minWidth: CHIP_FRAME_WIDTH + CHIP_LABEL_WIDTH * fontScale }]}>
          <Text variant="headline">{getHeadline()}</Text>
          <Text
            variant={isOverLimit ? 'secondaryStrong' : 'secondary'}
            tone={isOverLimit ? 'warning' : 'muted'}
          >
            {t('effort.total', { points: effortPoints, limit: PLAN_EFFORT_LIMIT })}
          </Text>
          <LatestCheckInChip date={date} />
        </View>
      </Card>
      <EffortWarning points={effortPoints} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: 112,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
}));
