import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoodFace } from '../../components/artwork/MoodFace';
import { Chip } from '../../components/Chip';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useLatestCheckIn } from '../../hooks/useLatestCheckIn';
import { useMoodNames } from '../../hooks/useMoodNames';
import { toWallTime, type CalendarDate } from '../../models/time';

export const LatestCheckInChip = memo(function LatestCheckInChip({
  date,
}: {
  date: CalendarDate;
}): ReactNode {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const moodNames = useMoodNames();
  const checkIn = useLatestCheckIn(date);
  if (!checkIn) {
    return null;
  }
  const values = {
    mood: moodNames[checkIn.mood],
    time: formatter.formatTime(toWallTime(checkIn.at, checkIn.utcOffset).minuteOfDay),
  };
  return (
    <Chip
      label={t('progress.checkIn', values)}
      accessibilityLabel={t('progress.checkInLabel', values)}
      leading={<MoodFace mood={checkIn.mood} size={22} />}
      onPress={() => navigation.navigate('CheckInEditor', { checkInId: checkIn.id })}
    />
  );
});
