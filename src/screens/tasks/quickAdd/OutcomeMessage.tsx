import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '../../../components/InlineMessage';
import { shortenTitle } from '../../../hooks/useTaskActions';
import { MAX_TASK_TITLE_LENGTH } from '../../../models/task';
import { createStyles } from '../../../theme/createStyles';
import { SaveFailedBanner } from '../SaveFailedBanner';
import type { QuickAddOutcome } from './useQuickAdd';

interface OutcomeMessageProps {
  outcome: QuickAddOutcome;
  onRetry: () => void;
}

const ADDED_KEYS = { none: 'added', today: 'addedToToday', tomorrow: 'addedToTomorrow' } as const;

export function OutcomeMessage({ outcome, onRetry }: OutcomeMessageProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['tasks', 'common']);
  switch (outcome.status) {
    case 'added':
      return (
        <InlineMessage
          tone="success"
          message={t(`quickAdd.${ADDED_KEYS[outcome.plan ?? 'none']}`, {
            title: shortenTitle(outcome.title),
          })}
          style={styles.message}
        />
      );
    case 'titleMissing':
      return (
        <InlineMessage tone="danger" message={t('editor.titleRequired')} style={styles.message} />
      );
    case 'titleTooLong':
      return (
        <InlineMessage
          tone="danger"
          message={t('common:tooLong', { limit: MAX_TASK_TITLE_LENGTH })}
          style={styles.message}
        />
      );
    case 'failed':
      return <SaveFailedBanner onRetry={onRetry} />;
  }
}

const useStyles = createStyles(({ spacing }) => ({ message: { padding: spacing.xs } }));
