import { Linking } from 'react-native';
import type { Links } from '../Links';
import type { Spec as NativeDevice } from './specs/NativeDevice';

export function createLinks(nativeDevice: NativeDevice): Links {
  return {
    // With the iOS scene lifecycle, the launch options that Linking reads hold no URL.
    getInitialUrl: async () =>
      (await nativeDevice.getSceneUrl()) ?? (await Linking.getInitialURL()) ?? null,
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
