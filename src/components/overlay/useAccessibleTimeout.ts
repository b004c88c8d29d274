import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no timeout setting, and reaching a control with VoiceOver takes many swipes. */
const VOICE_OVER_TIMEOUT_MS = 30_000;

async function getAccessibleTimeout(timeoutMs: number): Promise<number> {
  switch (Platform.OS) {
    case 'android':
      return AccessibilityInfo.getRecommendedTimeoutMillis(timeoutMs);
    case 'ios':
      return (await AccessibilityInfo.isScreenReaderEnabled()) ? VOICE_OVER_TIMEOUT_MS : timeoutMs;
    default:
      return timeoutMs;
  }
}

/** Calls `onTimeout` after `timeoutMs`, or later if the accessibility settings ask for more time. */
export function useAccessibleTimeout(onTimeout: () => void, timeoutMs: number): void {
  useEffect(() => {
    let isActive = true;
    let timer = setTimeout(onTimeout, timeoutMs);
    void getAccessibleTimeout(timeoutMs).then((accessibleTimeoutMs) => {
      if (isActive && accessibleTimeoutMs > timeoutMs) {
        clearTimeout(timer);
        timer = setTimeout(onTimeout, accessibleTimeoutMs);
      }
    });
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [onTimeout, timeoutMs]);
}
