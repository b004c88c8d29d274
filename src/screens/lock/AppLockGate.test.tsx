import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { createTestApp } from '../../../test/createTestApp';
import { leaveApp } from '../../../test/engageLocks';
import { renderComponent } from '../../../test/renderComponent';
import { Text } from '../../components/Text';
import { ServicesContext } from '../../hooks/useServices';
import { AppLockGate } from './AppLockGate';

async function renderUnlockedGate(settings: object = { isAppLockOn: true }) {
  const app = await createTestApp();
  await app.locks.updateSettings(settings);
  app.device.authenticator.setMode('hold');
  await renderComponent(
    <ServicesContext value={app}>
      <AppLockGate>
        <Text>Private</Text>
      </AppLockGate>
    </ServicesContext>,
  );
  return app.device;
}

afterEach(() => jest.restoreAllMocks());

it('covers the content from the moment the app is in the background', async () => {
  const device = await renderUnlockedGate({ isJournalLockOn: true });

  act(() => device.lifecycle.enterBackground());

  expect(screen.queryByText('Private')).toBeNull();
  expect(screen.getByText('Private', { includeHiddenElements: true })).not.toBeVisible();
});

it('dismisses the keyboard when it locks', async () => {
  const device = await renderUnlockedGate();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  act(() => leaveApp(device));

  expect(dismiss).toHaveBeenCalled();
});

it('leaves the app on Android back, instead of closing the hidden screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const device = await renderUnlockedGate();
  act(() => leaveApp(device));

  const isHandled = addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(isHandled).toBe(true);
  expect(exitApp).toHaveBeenCalled();
});
