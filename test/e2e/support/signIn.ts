import type { SyncToggles } from '../../../src/store/syncSettings';
import type { RunningApp } from './launchApp';
import type { ProxiedSyncServer } from './startProxiedSyncServer';

export const EMAIL = 'user@example.com';

interface SignInOptions {
  toggles: Partial<SyncToggles>;
  /** Required on every device but the account's first. */
  keyText?: string;
}

/** Signs in through the services instead of the screens, syncs, and returns the recovery key. */
export async function signIn(
  app: RunningApp,
  server: ProxiedSyncServer,
  options: SignInOptions,
): Promise<string> {
  const flowHandle = await app.page.evaluateHandle(async (email) => {
    const flow = window.evenlark.services.sync.createSignInFlow();
    await flow.requestCode({ email, serverUrl: flow.store.getState().serverUrl });
    return flow;
  }, EMAIL);
  const code = await server.readSignInCode(EMAIL);
  return flowHandle.evaluate(
    async (flow, { code, keyText, toggles }) => {
      const { sync } = window.evenlark.services;
      await flow.verifyCode(code);
      await (keyText === undefined ? sync.confirmKeySaved() : flow.enterKey(keyText));
      await sync.setToggles(toggles);
      await sync.syncNow();
      const key = await sync.revealRecoveryKey();
      return key.status === 'shown' ? key.text : '';
    },
    { ...options, code },
  );
}
