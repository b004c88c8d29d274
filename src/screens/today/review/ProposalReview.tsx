import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { EmptyState } from '../../../components/EmptyState';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { StackScreen } from '../../../components/StackScreen';
import { TaskPickerSheet } from '../../../components/task/TaskPickerSheet';
import { useScreenStyles } from '../../../components/useScreenStyles';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import type { CalendarDate } from '../../../models/time';
import type { PlanProposal } from '../../../services/planner/planProposal';
import { createStyles } from '../../../theme/createStyles';
import { ListFootnote } from '../ListFootnote';
import { EditableEntryList } from '../planList/EditableEntryList';
import type { ProposalSource } from '../routes';
import { OmittedEntries } from './OmittedEntries';
import { ProposalRow } from './ProposalRow';
import { ProposalSummary } from './ProposalSummary';
import { ReviewFooter } from './ReviewFooter';
import { useProposalDraft } from './useProposalDraft';

interface ProposalReviewProps {
  title: string;
  source: ProposalSource;
  date: CalendarDate;
  proposal: PlanProposal;
}

function getEmptyReason(proposal: PlanProposal): 'noTasks' | 'nothingFits' | 'emptied' {
  if (!proposal.hasCandidates) {
    return 'noTasks';
  }
  return proposal.entries.length === 0 ? 'nothingFits' : 'emptied';
}

export function ProposalReview({ title, source, date, proposal }: ProposalReviewProps): ReactNode {
  const styles = useStyles();
  const screenStyles = useScreenStyles();
  const { t } = useTranslation(['today', 'aiPlan', 'common']);
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { planner } = useServices();
  const runAction = useAction();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const draft = useProposalDraft(proposal);
  const [isEditing, setIsEditing] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const { entries } = draft;
  const isEmpty = entries.length === 0;
  const emptyReason = getEmptyReason(proposal);
  // A proposal that is accepted after midnight belongs to the new day.
  const planDate = date > today ? date : today;

  const addButton = (
    <Button
      label={t('review.addTasks')}
      icon={Plus}
      variant="secondary"
      size="compact"
      style={styles.addButton}
      onPress={() => setIsPickerOpen(true)}
    />
  );

  function renderEntries(): ReactNode {
    if (isEditing) {
      return (
        <>
          <EditableEntryList
            entries={entries}
            scrollRef={scrollRef}
            onReorder={draft.reorderEntries}
            onRemove={draft.removeEntry}
          />
          {addButton}
        </>
      );
    }
    return (
      <RowGroup>
        {entries.map((entry, index) => (
          <ProposalRow key={entry.taskId} entry={entry} position={index + 1} />
        ))}
      </RowGroup>
    );
  }

  return (
    <StackScreen
      title={title}
      onClose={() => navigation.goBack()}
      footer={
        !isEmpty && (
          <ReviewFooter
            date={planDate}
            source={source}
            entries={entries}
            onFinish={() => setIsFinished(true)}
          />
        )
      }
    >
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={[screenStyles.listContent, styles.content]}
      >
        {isEmpty ? (
          <EmptyState
            size={draft.removed.length + draft.alsoDue.length > 0 ? 'compact' : 'regular'}
            illustration="plan"
            title={t(`review.${emptyReason}.title`)}
            message={t(`review.${emptyReason}.message`)}
          >
            {addButton}
          </EmptyState>
        ) : (
          <>
            <ProposalSummary pace={proposal.pace} entries={entries} />
            <SectionLabel
              label={
                planDate === today
                  ? t('review.heading')
                  : t('review.otherDayHeading', {
                      day: formatter.formatDayHeading(planDate, today),
                    })
              }
              action={{
                label: t(isEditing ? 'common:done' : 'common:edit'),
                onPress: () => setIsEditing(!isEditing),
              }}
            />
            {renderEntries()}
            {source === 'ai' && !isEditing && <ListFootnote text={t('aiPlan:madeOnDevice')} />}
          </>
        )}
        <OmittedEntries
          label={t('review.removed')}
          entries={draft.removed}
          onAdd={draft.addEntries}
        />
        <OmittedEntries
          label={t('review.alsoDue')}
          entries={draft.alsoDue}
          hint={
            proposal.unlistedDueCount > 0
              ? t('review.unlistedDue', { count: proposal.unlistedDueCount })
              : t('review.alsoDueHint')
          }
          onAdd={draft.addEntries}
        />
      </Animated.ScrollView>
      <TaskPickerSheet
        isOpen={isPickerOpen}
        title={t('review.addTasks')}
        status="open"
        excludedIds={entries.map((entry) => entry.taskId)}
        onConfirm={(taskIds) =>
          runAction(async () => draft.addEntries(await planner.buildEntries(taskIds)))
        }
        onClose={() => setIsPickerOpen(false)}
      />
      <DiscardGuard hasUnsavedChanges={draft.isEdited && !isEmpty} isFinished={isFinished} />
    </StackScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1 },
  addButton: { marginTop: spacing.md },
}));
