import type { ReactElement } from 'react';
import type { FakeReminder } from '../../fakes/createFakeSystemReminders';
import { Buttons, Card, ResponseModeSelect, Section, Select, type SectionProps } from '../controls';
import { formatInstant } from '../formatters';

export function SystemRemindersSection({ device }: SectionProps): ReactElement {
  const { clock, systemReminders } = device;
  const reminders = systemReminders.listReminders();

  function formatDetail({ dueAt, dueDate, isCompleted }: FakeReminder): string {
    const due = dueAt === null ? (dueDate ?? 'no due date') : formatInstant(dueAt, clock);
    return `${isCompleted ? 'Completed' : 'Open'} · ${due}`;
  }

  return (
    <Section title="System reminders" status={`${reminders.length} linked`}>
      <Select
        label="Access"
        value={systemReminders.getCurrentAccess()}
        options={['notDetermined', 'granted', 'denied', 'unsupported']}
        onChange={systemReminders.setAccess}
      />
      <Select
        label="Prompt answer"
        value={systemReminders.getPromptAnswer()}
        options={['granted', 'denied']}
        onChange={systemReminders.setPromptAnswer}
      />
      <ResponseModeSelect fake={systemReminders} />
      {reminders.map((reminder) => (
        <Card key={reminder.linkId} title={reminder.title} detail={formatDetail(reminder)}>
          <Buttons
            actions={{
              [reminder.isCompleted ? 'Reopen' : 'Complete']: () =>
                systemReminders.editExternally(reminder.linkId, {
                  isCompleted: !reminder.isCompleted,
                }),
              Delete: () => systemReminders.deleteExternally(reminder.linkId),
            }}
          />
        </Card>
      ))}
      <p>The app reads changes when it returns to the foreground.</p>
    </Section>
  );
}
