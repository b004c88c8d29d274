import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNotificationSettings } from '../../reminders/useNotificationSettings';

export function NotificationsRow(): ReactNode {
  const { t } = useTranslation('reminders');
  const navigation = useAppNavigation();
  const { permission, allowsExactAlarms } = useNotificationSettings();
  const status = permission === 'granted' && !allowsExactAlarms ? 'inexact' : permission;

  return (
    <ListRow
      icon={Bell}
      title={t('settings.title')}
      subtitle={t(`settings.statuses.${status}`)}
      subtitleTone={status === 'denied' || status === 'inexact' ? 'warning' : 'muted'}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
