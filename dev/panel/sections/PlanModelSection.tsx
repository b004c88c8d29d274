import type { ReactElement } from 'react';
import { PLAN_MODEL_MODES } from '../../fakes/createFakePlanModel';
import { Card, Section, Select, type SectionProps } from '../controls';

export function PlanModelSection({ device: { planModel } }: SectionProps): ReactElement {
  const lastPrompt = planModel.listPrompts().at(-1);
  return (
    <Section title="Plan model" status={planModel.getCurrentAvailability()}>
      <Select
        label="Availability"
        value={planModel.getCurrentAvailability()}
        options={['available', 'unsupported', 'systemOff', 'language', 'downloading']}
        onChange={planModel.setAvailability}
      />
      <Select
        label="Responses"
        value={planModel.getMode()}
        options={PLAN_MODEL_MODES}
        onChange={planModel.setMode}
      />
      {lastPrompt ? (
        <Card title="Last prompt">
          <pre tabIndex={0}>{`${lastPrompt.instructions}\n\n${lastPrompt.input}`}</pre>
        </Card>
      ) : (
        <p>No prompt received yet.</p>
      )}
    </Section>
  );
}
