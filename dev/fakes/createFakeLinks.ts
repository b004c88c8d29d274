import type { Links } from '../../src/device/Links';
import { createEmitter } from './createEmitter';

export interface FakeLinks extends Links {
  openUrl(url: string): void;
  getSettingsOpenCount(): number;
}

export function createFakeLinks(initialUrl: string | null = null): FakeLinks {
  const urls = createEmitter<string>();
  let settingsOpenCount = 0;
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: urls.subscribe,
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
    openUrl: urls.emit,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
