import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAnnounce } from '../../components/useAnnounce';
import type { ImportError } from '../../models/imports/ImportError';

interface RefusalStepProps {
  error: ImportError | null;
  onChooseFile: () => void;
  onBack: () => void;
}

export function RefusalStep({ error, onChooseFile, onBack }: RefusalStepProps): ReactNode {
  const { t } = useTranslation('dataTransfer');
  const { line = 0, value = '', limit = 0 } = error?.details ?? {};
  const message = t(`errors.${error?.reason ?? 'readFailed'}`, { line, value, limit });
  useAnnounce(message);

  return (
    <ScrollScreen
      title={t('import.title')}
      onBack={onBack}
      footer={<Button label={t('import.chooseAnother')} onPress={onChooseFile} />}
    >
      <EmptyState illustration="error" title={t('errors.title')} message={message} />
    </ScrollScreen>
  );
}
