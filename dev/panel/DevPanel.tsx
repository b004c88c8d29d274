import { useEffect, useReducer, type ReactElement } from 'react';
import type { Services } from '../../src/createServices';
import type { FakeDevice } from '../fakes/createFakeDevice';
import './devPanel.css';
import { AppSection } from './sections/AppSection';
import { AuthenticatorSection } from './sections/AuthenticatorSection';
import { BillingSection } from './sections/BillingSection';
import { ClockSection } from './sections/ClockSection';
import { HealthSection } from './sections/HealthSection';
import { InboxSection } from './sections/InboxSection';
import { NotificationsSection } from './sections/NotificationsSection';
import { PlanModelSection } from './sections/PlanModelSection';
import { SampleDataSection } from './sections/SampleDataSection';
import { StorageSection } from './sections/StorageSection';
import { SystemRemindersSection } from './sections/SystemRemindersSection';
import { WidgetsSection } from './sections/WidgetsSection';

interface DevPanelProps {
  device: FakeDevice;
  services: Services;
}

export function DevPanel({ device, services }: DevPanelProps): ReactElement {
  // The sections read the fakes while rendering, so any change renders them all again.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => device.subscribeToChanges(forceRender), [device]);
  useEffect(() => device.clock.subscribe(forceRender), [device]);

  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <header>
        <h2>Dev panel</h2>
        <p>Drives the fake device. A reload restarts the app.</p>
      </header>
      <SampleDataSection services={services} />
      <ClockSection device={device} />
      <AppSection device={device} />
      <AuthenticatorSection device={device} />
      <NotificationsSection device={device} />
      <SystemRemindersSection device={device} />
      <WidgetsSection device={device} services={services} />
      <HealthSection device={device} />
      <BillingSection device={device} />
      <PlanModelSection device={device} />
      <StorageSection device={device} />
      <InboxSection />
    </aside>
  );
}
