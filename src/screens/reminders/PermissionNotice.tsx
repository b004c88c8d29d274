import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useExclusiveAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme/createStyles';
import { useNotificationSettings } from './useNotificationSettings';

const ICONS: Record<'notDetermined' | 'denied' | 'inexact', LucideIcon> = {
  notDetermined: Bell,
  denied: BellOff,
  inexact: AlarmClock,
};

/** Explains what keeps reminders from arriving on time. Renders nothing when nothing does. */
export function PermissionNotice(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('reminders');
  const { device, reminders } = useServices();
  const { permission, allowsExactAlarms } = useNotificationSettings();
  const { runAction } = useExclusiveAction();

  if (permission === 'granted' && allowsExactAlarms) {
    return null;
  }
  const problem = permission === 'granted' ? 'inexact' : permission;
  const resolveProblem = {
    notDetermined: () => reminders.requestPermissionIfNeeded(),
    denied: () => device.notifier.openNotificationSettings(),
    inexact: () => device.notifier.openExactAlarmSettings(),
  }[problem];

  return (
    <Card style={styles.card}>
      <View accessible style={styles.explanation}>
        <IconTile
          icon={ICONS[problem]}
          tone={problem === 'notDetermined' ? 'primary' : 'warning'}
        />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t(`notices.${problem}.title`)}</Text>
          <Text variant="secondary" tone="muted">
            {t(`notices.${problem}.message`)}
          </Text>
        </View>
      </View>
      <Button
        size="compact"
        label={t(`notices.${problem}.action`)}
        onPress={() => runAction(resolveProblem)}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  explanation: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
}));
