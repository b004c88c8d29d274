import type { ReactElement } from 'react';
import type { LocalNotification } from '../../../src/device/Notifier';
import {
  Buttons,
  Card,
  Checkbox,
  ResponseModeSelect,
  Section,
  Select,
  type SectionProps,
} from '../controls';
import { formatInstant } from '../formatters';

export function NotificationsSection({ device }: SectionProps): ReactElement {
  const { clock, lifecycle, notifier } = device;
  const { permission, promptAnswer, allowsExactAlarms, pending, displayed } = notifier.getState();
  const [next] = pending;

  function buildActions({ id, category }: LocalNotification): Record<string, () => unknown> {
    const tapNotification = (): Promise<void> => {
      lifecycle.enterForeground();
      return notifier.sendResponse(id, 'open');
    };
    if (category !== 'task') return { Tap: tapNotification };
    return {
      Tap: tapNotification,
      Complete: () => notifier.sendResponse(id, 'complete'),
      Snooze: () => notifier.sendResponse(id, 'snooze'),
    };
  }

  return (
    <Section title="Notifications" status={`${displayed.length} fired · ${pending.length} pending`}>
      <Select
        label="Permission"
        value={permission}
        options={['notDetermined', 'granted', 'denied']}
        onChange={notifier.setPermission}
      />
      <Select
        label="Prompt answer"
        value={promptAnswer}
        options={['granted', 'denied']}
        onChange={notifier.setPromptAnswer}
      />
      <ResponseModeSelect fake={notifier} />
      <Checkbox
        label="Exact alarms allowed"
        isChecked={allowsExactAlarms}
        onChange={notifier.setAllowsExactAlarms}
      />
      {displayed.map((notification) => (
        <Card key={notification.id} title={notification.title} detail={notification.body}>
          <Buttons actions={buildActions(notification)} />
        </Card>
      ))}
      {next && (
        <Card title={`Next: ${next.title}`} detail={formatInstant(next.fireAt, clock)}>
          <Buttons
            actions={{
              'Advance the clock to it': () =>
                clock.advance(Math.max(0, next.fireAt - clock.getTime())),
            }}
          />
        </Card>
      )}
    </Section>
  );
}
