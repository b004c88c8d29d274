import type { ReactElement } from 'react';
import { Checkbox, ResponseModeSelect, Section, type SectionProps } from '../controls';

export function StorageSection({ device }: SectionProps): ReactElement {
  const { sqlDriver } = device;
  return (
    <Section title="Storage" status={sqlDriver.isDiskFull() ? 'disk full' : undefined}>
      <Checkbox
        label="Disk full (database writes fail)"
        isChecked={sqlDriver.isDiskFull()}
        onChange={sqlDriver.setDiskFull}
      />
      <ResponseModeSelect label="Key-value store" fake={device.keyValueStore} />
      <ResponseModeSelect label="Keychain" fake={device.secretStore} />
      <ResponseModeSelect label="Widget store" fake={device.widgetStore} />
      <ResponseModeSelect label="Files" fake={device.fileAccess} />
    </Section>
  );
}
