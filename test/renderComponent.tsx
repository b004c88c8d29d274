import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
} from '../dev/fakes/createFakeDevice';
import { createMemorySqlDriver } from '../dev/sqlite/createMemorySqlDriver';
import { UiHost } from '../src/components/UiHost';
import { UiProvider } from '../src/components/UiProvider';
import { DeviceContext } from '../src/hooks/useDevice';
import { createI18n } from '../src/i18n/createI18n';

/** Renders a component that needs the theme, strings and device, but no services or navigation. */
export async function renderComponent(
  element: ReactElement,
  options: Partial<FakeDeviceOptions> = {},
): Promise<FakeDevice> {
  const device = createFakeDevice({ sqlDriver: await createMemorySqlDriver(), ...options });
  const i18n = createI18n();

  function Providers({ children }: { children: ReactNode }): ReactNode {
    return (
      <DeviceContext value={device}>
        <I18nextProvider i18n={i18n}>
          <UiProvider appearance="light">
            <UiHost>{children}</UiHost>
          </UiProvider>
        </I18nextProvider>
      </DeviceContext>
    );
  }

  render(element, { wrapper: Providers });
  return device;
}
