import Merge from 'lucide-react-native/icons/merge';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { OptionSheet } from '../../../components/OptionSheet';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { isEntryOpen, type PlanEntry } from '../../../models/plan';
import type { CalendarDate } from '../../../models/time';
import type { AcceptedProposal } from '../../../services/plans/planWrites';
import { createStyles } from '../../../theme/createStyles';
import type { ProposalSource } from '../routes';

interface ReviewFooterProps {
  date: CalendarDate;
  source: ProposalSource;
  entries: PlanEntry[];
  /** Called once the proposal is stored or discarded. */
  onFinish: () => void;
}

export function ReviewFooter({ date, source, entries, onFinish }: ReviewFooterProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('today');
  const { plans, device } = useServices();
  const { runAction } = useExclusiveAction();
  const [isChoosingMode, setIsChoosingMode] = useState(false);

  async function saveProposal(mode: AcceptedProposal['mode']): Promise<void> {
    await plans.acceptProposal(date, {
      source: source === 'ai' ? 'ai' : 'manual',
      items: entries,
      mode,
    });
    device.haptics.playEffect('success');
    onFinish();
  }

  // Without an open item, replacing and merging give the same plan.
  async function acceptProposal(): Promise<void> {
    if ((await plans.listEntries(date)).some(isEntryOpen)) {
      setIsChoosingMode(true);
    } else {
      await saveProposal('merge');
    }
  }

  return (
    <View style={styles.row}>
      <Button
        label={t('review.discard')}
        variant="secondary"
        style={styles.discard}
        onPress={onFinish}
      />
      <Button
        label={t('review.accept')}
        style={styles.accept}
        onPress={() => runAction(acceptProposal)}
      />
      <OptionSheet<AcceptedProposal['mode']>
        isOpen={isChoosingMode}
        title={t('review.existingPlan.title')}
        options={[
          {
            value: 'replace',
            label: t('review.existingPlan.replace'),
            subtitle: t('review.existingPlan.replaceHint'),
            icon: Replace,
          },
          {
            value: 'merge',
            label: t('review.existingPlan.merge'),
            subtitle: t('review.existingPlan.mergeHint'),
            icon: Merge,
          },
        ]}
        onSelect={(mode) => runAction(() => saveProposal(mode))}
        onClose={() => setIsChoosingMode(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  discard: { flexGrow: 1 },
  accept: { flexGrow: 3 },
}));
