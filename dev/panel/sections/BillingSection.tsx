import type { ReactElement } from 'react';
import { PURCHASE_OUTCOMES, STORE_MODES } from '../../fakes/createFakeBilling';
import { Buttons, Card, Section, Select, type SectionProps } from '../controls';
import { formatInstant } from '../formatters';

export function BillingSection({ device: { billing, clock } }: SectionProps): ReactElement {
  const { plusActive, expiresAt } = billing.getStoreEntitlement();
  return (
    <Section title="Billing" status={plusActive ? 'Plus' : 'free'}>
      <Select
        label="Store"
        value={billing.getMode()}
        options={STORE_MODES}
        onChange={billing.setMode}
      />
      <Select
        label="Purchase result"
        value={billing.getPurchaseOutcome()}
        options={PURCHASE_OUTCOMES}
        onChange={billing.setPurchaseOutcome}
      />
      <Buttons
        actions={
          plusActive
            ? { Renew: billing.renewSubscription, Expire: billing.expireSubscription }
            : { 'Grant Plus': billing.renewSubscription }
        }
      />
      {billing.hasPendingPurchase() && (
        <Card title="A purchase is pending">
          <Buttons actions={{ Approve: billing.approvePendingPurchase }} />
        </Card>
      )}
      {expiresAt !== null && <p>Period end: {formatInstant(expiresAt, clock)}</p>}
    </Section>
  );
}
