import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { TimelineKind } from '../../models/timeline';

interface TimelineEmptyStateProps {
  kind: TimelineKind | null;
  onClearKind: () => void;
}

export function TimelineEmptyState({ kind, onClearKind }: TimelineEmptyStateProps): ReactNode {
  const { t } = useTranslation(['timeline', 'checkIns']);
  const navigation = useAppNavigation();

  return kind === null ? (
    <EmptyState illustration="timeline" title={t('empty.title')} message={t('empty.message')}>
      <Button label={t('checkIns:checkIn')} onPress={() => navigation.navigate('CheckInEditor')} />
    </EmptyState>
  ) : (
    <EmptyState illustration="search" title={t(`empty.${kind}`)}>
      <Button label={t('empty.showAll')} variant="secondary" onPress={onClearKind} />
    </EmptyState>
  );
}
