import type { ReactElement } from 'react';
import { AUTHENTICATOR_MODES } from '../../fakes/createFakeAuthenticator';
import { Buttons, Card, Section, Select, type SectionProps } from '../controls';

export function AuthenticatorSection({ device }: SectionProps): ReactElement {
  const { authenticator, privacyCover } = device;
  const promptReason = authenticator.getOpenPromptReason();
  return (
    <Section
      title="Device authentication"
      status={promptReason === null ? authenticator.getMode() : 'prompt open'}
    >
      <Select
        label="Prompt result"
        value={authenticator.getMode()}
        options={AUTHENTICATOR_MODES}
        onChange={authenticator.setMode}
      />
      {promptReason !== null && (
        <Card title={promptReason}>
          <Buttons
            actions={{
              Succeed: () => authenticator.resolvePrompt('success'),
              Cancel: () => authenticator.resolvePrompt('cancelled'),
              Fail: () => authenticator.resolvePrompt('failed'),
            }}
          />
        </Card>
      )}
      <p>
        Prompts: {authenticator.getPromptCount()} · App switcher cover:{' '}
        {privacyCover.isEnabled() ? 'on' : 'off'}
      </p>
    </Section>
  );
}
