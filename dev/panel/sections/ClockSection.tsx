import type { ReactElement } from 'react';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../../../src/models/time';
import { Buttons, Section, Select, type SectionProps } from '../controls';
import { formatInstant, parseTimeValue } from '../formatters';

const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Pacific/Auckland',
];

export function ClockSection({ device: { clock } }: SectionProps): ReactElement {
  function setWallTime(value: string): void {
    const [date, time] = value.split('T');
    if (date && time) clock.setTime(toInstant({ date, minuteOfDay: parseTimeValue(time) }, clock));
  }

  return (
    <Section title="Clock" isInitiallyOpen>
      <label>
        Device time
        <input
          type="datetime-local"
          max="9999-12-31T23:59"
          value={formatInstant(clock.getTime(), clock).replace(' ', 'T')}
          onChange={(event) => setWallTime(event.target.value)}
        />
      </label>
      <Select
        label="Time zone"
        value={clock.getTimeZone()}
        options={[...new Set([...TIME_ZONES, clock.getTimeZone()])]}
        onChange={clock.setTimeZone}
      />
      <Buttons
        actions={{
          '+2 min': () => clock.advance(2 * MINUTE_MS),
          '+1 hour': () => clock.advance(HOUR_MS),
          '+1 day': () => clock.advance(DAY_MS),
          '+8 days': () => clock.advance(8 * DAY_MS),
          Reset: clock.resetTime,
        }}
      />
    </Section>
  );
}
