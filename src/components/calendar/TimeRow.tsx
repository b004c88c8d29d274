import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

interface TimeRowProps {
  minuteOfDay: number | null;
  defaultMinuteOfDay: number;
  isRemovable: boolean;
  onChange: (minuteOfDay: number | null) => void;
}

export function TimeRow({
  minuteOfDay,
  defaultMinuteOfDay,
  isRemovable,
  onChange,
}: TimeRowProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { TimePicker, locale } = useDevice();

  return (
    <RowGroup>
      {minuteOfDay === null ? (
        <ListRow
          icon={Clock}
          title={t('calendar.addTime')}
          trailing={<Icon icon={Plus} size={18} tone="muted" />}
          onPress={() => onChange(defaultMinuteOfDay)}
        />
      ) : (
        <ListRow
          icon={Clock}
          title={t('calendar.time')}
          accessory={
            <>
              <TimePicker
                minuteOfDay={minuteOfDay}
                onChange={onChange}
                accessibilityLabel={t('calendar.time')}
                uses24HourClock={locale.uses24HourClock}
                colorScheme={colorScheme}
              />
              {isRemovable && (
                <IconButton
                  icon={X}
                  variant="plain"
                  accessibilityLabel={t('calendar.removeTime')}
                  onPress={() => onChange(null)}
                />
              )}
            </>
          }
        />
      )}
    </RowGroup>
  );
}
