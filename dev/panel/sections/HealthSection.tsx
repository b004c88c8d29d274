import type { ReactElement } from 'react';
import { VALENCE_LABELS, type HealthMoodReading } from '../../../src/device/Health';
import { HEALTH_ACCESS_VALUES } from '../../fakes/createFakeHealth';
import { ResponseModeSelect, Section, Select, type SectionProps } from '../controls';

export function HealthSection({ device: { clock, health } }: SectionProps): ReactElement {
  function logReading(label: HealthMoodReading['label'] | 'none'): void {
    if (label === 'none') return health.setReading(null);
    const valence = (2 * VALENCE_LABELS.indexOf(label)) / (VALENCE_LABELS.length - 1) - 1;
    health.setReading({ label, valence, kind: 'momentary', at: clock.getTime() });
  }

  return (
    <Section title="Health" status={health.getAccess()}>
      <Select
        label="Access"
        value={health.getAccess()}
        options={HEALTH_ACCESS_VALUES}
        onChange={health.setAccess}
      />
      <Select
        label="State of Mind"
        value={health.getReading()?.label ?? 'none'}
        options={['none', ...VALENCE_LABELS]}
        onChange={logReading}
      />
      <ResponseModeSelect fake={health} />
    </Section>
  );
}
