import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAnnounce } from '../../../components/useAnnounce';
import { useTheme } from '../../../theme/useTheme';

export function GenerationProgress(): ReactNode {
  const { t } = useTranslation('aiPlan');
  const { colors } = useTheme();
  useAnnounce(t('progress.title'));
  return (
    <EmptyState illustration="plan" title={t('progress.title')} message={t('progress.message')}>
      <ActivityIndicator aria-label={t('progress.title')} size="large" color={colors.primary} />
    </EmptyState>
  );
}

interface GenerationFailureProps {
  onRetry: () => void;
  onUsePlanner: () => void;
}

export function GenerationFailure({ onRetry, onUsePlanner }: GenerationFailureProps): ReactNode {
  const { t } = useTranslation('aiPlan');
  useAnnounce(t('failed.title'));
  return (
    <EmptyState illustration="error" title={t('failed.title')} message={t('failed.message')}>
      <Button label={t('failed.retry')} onPress={onRetry} />
      <Button label={t('failed.usePlanner')} variant="ghost" onPress={onUsePlanner} />
    </EmptyState>
  );
}
