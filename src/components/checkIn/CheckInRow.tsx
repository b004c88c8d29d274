import { memo, type ReactNode } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useMoodNames } from '../../hooks/useMoodNames';
import type { CheckIn } from '../../models/checkIn';
import { toWallTime, type CalendarDate } from '../../models/time';
import { MoodFace } from '../artwork/MoodFace';
import { CheckMark } from '../CheckMark';
import { TimedRow } from '../TimedRow';

interface CheckInRowProps {
  checkIn: CheckIn;
  /** Adds the day to the time, for a list that is not grouped by day. */
  today?: CalendarDate;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: (checkIn: CheckIn) => void;
}

export const CheckInRow = memo(function CheckInRow({
  checkIn,
  today,
  isSelected,
  onPress,
}: CheckInRowProps): ReactNode {
  const moodNames = useMoodNames();
  const formatter = useFormatter();
  const wallTime = toWallTime(checkIn.at, checkIn.utcOffset);
  const isSelectable = isSelected !== undefined;

  return (
    <TimedRow
      leading={<MoodFace mood={checkIn.mood} />}
      title={moodNames[checkIn.mood]}
      time={
        today === undefined
          ? formatter.formatTime(wallTime.minuteOfDay)
          : formatter.formatDayAndTime(wallTime, today)
      }
      subtitle={[checkIn.feelings, checkIn.influences]
        .map((tags) => tags.join(', '))
        .filter(Boolean)
        .join(' · ')}
      excerpt={checkIn.note}
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      trailing={isSelectable && <CheckMark isChecked={isSelected} recyclingKey={checkIn.id} />}
      onPress={() => onPress(checkIn)}
    />
  );
});
