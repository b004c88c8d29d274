import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useExclusiveAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSystemReminders } from './useSystemReminders';

interface SystemReminderSwitchProps {
  value: boolean;
  /** Called with true only once access is granted. */
  onChange: (isLinked: boolean) => void;
}

export function SystemReminderSwitch({ value, onChange }: SystemReminderSwitchProps): ReactNode {
  const { t } = useTranslation('reminders');
  const { systemReminders } = useServices();
  const { access, isConnected } = useSystemReminders();
  const { runAction } = useExclusiveAction();
  const isUnavailable = access === 'denied' || access === 'unsupported';
  const pausedMessage = value && !isConnected ? t('system.paused') : undefined;

  async function setLinked({ isLinked }: { isLinked: boolean }): Promise<void> {
    if (!isLinked || (await systemReminders.connect())) {
      onChange(isLinked);
    }
  }

  return (
    <SwitchRow
      icon={ListTodo}
      title={t('system.link')}
      subtitle={isUnavailable ? t(`system.${access}`) : pausedMessage}
      isOn={value}
      isDisabled={isUnavailable}
      onChange={(isLinked) => runAction(() => setLinked({ isLinked }))}
    />
  );
}
