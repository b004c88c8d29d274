import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconTile } from '../../components/IconTile';
import { RowGroup } from '../../components/RowGroup';
import { TimedRow, type TimedRowProps } from '../../components/TimedRow';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { toLocalWallTime } from '../../models/time';
import { spacing } from '../../theme/tokens';

/** Renders nothing unless Health is connected. */
export function HealthCard(): ReactNode {
  const { t } = useTranslation('timeline');
  const { health, device } = useServices();
  const { status, reading } = useStore(health.store);
  const formatter = useFormatter();
  const today = useToday();

  if (status === 'unsupported' || status === 'disconnected') {
    return null;
  }

  function getRowProps(): Omit<TimedRowProps, 'leading'> {
    if (status === 'loading') {
      return { title: t('health.loading'), subtitle: t('health.source') };
    }
    if (status === 'failed') {
      return {
        title: t('health.failed'),
        subtitle: t('health.failedHint'),
        onPress: () => void health.refreshReading(),
      };
    }
    if (reading === null) {
      return { title: t('health.noReading'), subtitle: t('health.noReadingHint') };
    }
    const wallTime = toLocalWallTime(reading.at, device.clock);
    return {
      title: t(`health.labels.${reading.label}`),
      subtitle: t(reading.kind === 'daily' ? 'health.dailySource' : 'health.source'),
      time:
        wallTime.date === today
          ? formatter.formatTime(wallTime.minuteOfDay)
          : formatter.formatDayAndTime(wallTime, today),
    };
  }

  return (
    <RowGroup style={styles.card}>
      <TimedRow leading={<IconTile icon={HeartPulse} />} {...getRowProps()} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.xs } });
