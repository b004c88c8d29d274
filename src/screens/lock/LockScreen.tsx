import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { useAnnounce } from '../../components/useAnnounce';
import { useServices } from '../../hooks/useServices';
import { dismissKeyboard } from './dismissKeyboard';
import { LockScreenLayout } from './LockScreenLayout';
import { UnlockControls } from './UnlockControls';

/** Keeps the keyboard and Android's back button away from the screens below. */
function useInputInterception(): void {
  useEffect(() => {
    dismissKeyboard();
    // A deep link can open a form that focuses its field.
    const subscription = Keyboard.addListener('keyboardDidShow', dismissKeyboard);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** Asks to unlock the app, or says that the locks were turned off. */
export function LockScreen(): ReactNode {
  const { t } = useTranslation(['locks', 'common']);
  const { locks } = useServices();
  const hasLockOffNotice = useStore(locks.store, (state) => state.hasLockOffNotice);
  const title = hasLockOffNotice ? t('lockOff.title') : t('app.title');
  useInputInterception();
  useAnnounce(title);

  return hasLockOffNotice ? (
    <LockScreenLayout title={title} message={t('lockOff.message')}>
      <Button label={t('common:continue')} onPress={() => locks.dismissLockOffNotice()} />
    </LockScreenLayout>
  ) : (
    <LockScreenLayout title={title} message={t('app.message')}>
      <UnlockControls lockName="app" />
    </LockScreenLayout>
  );
}
