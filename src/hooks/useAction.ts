import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/useToast';

export type RunAction = (action: () => Promise<unknown>) => void;

/** Returns a stable function that runs a service call and shows a toast when it fails. */
export function useAction(): RunAction {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useCallback(
    (action) => {
      action().catch(() => showToast({ message: t('actionFailed'), tone: 'danger' }));
    },
    [showToast, t],
  );
}

/** Like `useAction`, but ignores calls while one is running, so that a double tap acts once. */
export function useExclusiveAction(): { runAction: RunAction; isRunning: boolean } {
  const runUnguarded = useAction();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  const runAction = useCallback<RunAction>(
    (action) => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      runUnguarded(() =>
        action().finally(() => {
          isRunningRef.current = false;
          setIsRunning(false);
        }),
      );
    },
    [runUnguarded],
  );

  return { runAction, isRunning };
}
