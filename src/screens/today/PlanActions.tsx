import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CalendarDate } from '../../models/time';
import { createStyles } from '../../theme/createStyles';
import { AiPlanButton } from './AiPlanButton';

interface PlanActionsProps {
  date: CalendarDate;
  /** A past plan can be edited, but not built. */
  isPast: boolean;
  isEmpty: boolean;
  onAdd: () => void;
}

/** The ways to fill a plan. Building it is the primary action while it is empty. */
export const PlanActions = memo(function PlanActions({
  date,
  isPast,
  isEmpty,
  onAdd,
}: PlanActionsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const buildButton = !isPast && (
    <Button
      label={t('plan.build')}
      icon={ListOrdered}
      variant={isEmpty ? 'primary' : 'ghost'}
      size={isEmpty ? 'regular' : 'compact'}
      onPress={() => navigation.navigate('PlanReview', { source: 'planner', date })}
    />
  );

  return (
    <>
      {isEmpty && (
        <Card style={styles.emptyCard}>
          <EmptyState
            size="compact"
            illustration="plan"
            title={t(isPast ? 'plan.emptyPast' : 'plan.empty')}
          >
            {buildButton}
          </EmptyState>
        </Card>
      )}
      <View style={styles.row}>
        <Button
          label={t('plan.add')}
          icon={Plus}
          variant="secondary"
          size="compact"
          style={styles.button}
          onPress={onAdd}
        />
        {!isPast && <AiPlanButton date={date} style={styles.button} />}
      </View>
      {!isEmpty && buildButton}
    </>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  emptyCard: { padding: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.md,
    marginBottom: spacing.lg,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
