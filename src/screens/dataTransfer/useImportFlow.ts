import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/useToast';
import { useServices } from '../../hooks/useServices';
import type { RecordCounts } from '../../models/backup/RecordSet';
import { ImportError } from '../../models/imports/ImportError';
import type { MoodMapping } from '../../models/imports/importSummary';
import type { ImportPreview } from '../../services/imports/createImportService';

export type ImportStep =
  | { name: 'intro' }
  | { name: 'reading' | 'writing'; progress: number }
  /** `error` is null when the file could not be opened. */
  | { name: 'refused'; error: ImportError | null }
  | { name: 'preview'; preview: ImportPreview; moodMapping: MoodMapping; hasWriteFailed: boolean }
  | { name: 'result'; preview: ImportPreview; counts: RecordCounts };

export interface ImportFlow {
  step: ImportStep;
  chooseFile: () => void;
  importRecords: (preview: ImportPreview, moodMapping: MoodMapping) => void;
  cancelOperation: () => void;
  restartFlow: () => void;
}

/** Runs one operation at a time, and aborts it when the screen closes. */
export function useImportFlow(): ImportFlow {
  const { t } = useTranslation('dataTransfer');
  const { imports } = useServices();
  const { showToast } = useToast();
  const [step, setStep] = useState<ImportStep>({ name: 'intro' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function runOperation(
    operation: (signal: AbortSignal) => Promise<ImportStep>,
    getFailureStep: (error: unknown, signal: AbortSignal) => ImportStep,
  ): void {
    if (controllerRef.current !== null) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    void operation(signal)
      .catch((error: unknown) => {
        if (signal.aborted) {
          showToast({ message: t('import.cancelled') });
        }
        return getFailureStep(error, signal);
      })
      .then((nextStep) => {
        controllerRef.current = null;
        setStep(nextStep);
      });
  }

  function chooseFile(): void {
    runOperation(
      async (signal) => {
        const preview = await imports.previewFile({
          signal,
          onProgress: (progress) => setStep({ name: 'reading', progress }),
        });
        return preview === null
          ? step
          : { name: 'preview', preview, moodMapping: new Map(), hasWriteFailed: false };
      },
      (error, signal) =>
        signal.aborted
          ? { name: 'intro' }
          : { name: 'refused', error: error instanceof ImportError ? error : null },
    );
  }

  function importRecords(preview: ImportPreview, moodMapping: MoodMapping): void {
    runOperation(
      async (signal) => {
        const onProgress = (progress: number): void => setStep({ name: 'writing', progress });
        onProgress(0);
        const counts = await imports.importRecords(preview, { moodMapping, signal, onProgress });
        return { name: 'result', preview, counts };
      },
      (_error, signal) => ({
        name: 'preview',
        preview,
        moodMapping,
        hasWriteFailed: !signal.aborted,
      }),
    );
  }

  return {
    step,
    chooseFile,
    importRecords,
    cancelOperation: () => controllerRef.current?.abort(),
    restartFlow: () => setStep({ name: 'intro' }),
  };
}
