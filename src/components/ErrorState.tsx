import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useAnnounce } from './useAnnounce';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const shownTitle = title ?? t('loadFailed.title');
  useAnnounce(shownTitle);

  return (
    <EmptyState
      illustration="error"
      title={shownTitle}
      message={message ?? t('loadFailed.message')}
    >
      <Button label={t('retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
