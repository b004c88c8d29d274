import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { InlineMessage } from '../../components/InlineMessage';
import { Pressable } from '../../components/Pressable';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { createStyles } from '../../theme/createStyles';
import { useNotificationSettings } from './useNotificationSettings';

/** Renders nothing unless notifications are denied. Pressing it opens the system settings. */
export function NotificationsOffMessage({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('reminders');
  const { notifier } = useDevice();
  const { permission } = useNotificationSettings();
  const runAction = useAction();

  if (permission !== 'denied') {
    return null;
  }
  return (
    <Pressable
      onPress={() => runAction(() => notifier.openNotificationSettings())}
      style={[styles.target, style]}
    >
      <InlineMessage tone="warning" message={t('notificationsOff')} />
    </Pressable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
