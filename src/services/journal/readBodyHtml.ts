import type { AppLifecycle } from '../../device/AppLifecycle';

const READ_TIMEOUT_MS = 5000;

/** An edit of the body that is not serialized yet: doing so on each keystroke slows long entries. */
export interface BodyEdit {
  /** The whole body as plain text. It is absent when only formatting changed. */
  text?: string;
  readHtml: () => Promise<string>;
}

/**
 * Resolves with null when the input does not respond. Android suspends view commands while the app
 * is in the background, where the system can end it, so a save must not wait for one there.
 */
export async function readBodyHtml(
  lifecycle: AppLifecycle,
  { readHtml }: BodyEdit,
): Promise<string | null> {
  if (lifecycle.getState() === 'background') {
    return null;
  }
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishRead(null), READ_TIMEOUT_MS);
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state === 'background') {
        finishRead(null);
      }
    });
    function finishRead(html: string | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(html);
    }
    readHtml().then(finishRead, () => finishRead(null));
  });
}
