import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe would send requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<(isOnline: boolean) => void>();
  // An unknown state counts as online, so that it never suppresses a request.
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      listeners.forEach((listener) => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
