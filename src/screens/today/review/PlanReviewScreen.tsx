import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/LoadingState';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../navigation/routes';
import { GenerationFailure, GenerationProgress } from './generationStates';
import { ProposalReview } from './ProposalReview';

export function PlanReviewScreen({ route, navigation }: ScreenProps<'PlanReview'>): ReactNode {
  const { source, date } = route.params;
  const { t } = useTranslation(['today', 'aiPlan', 'common']);
  const { planner, aiPlan } = useServices();
  const isAiPlan = source === 'ai';
  // The query aborts `signal` when this screen closes, which cancels the generation.
  const query = useQuery({
    queryKey: ['planProposal', route.key, source, date],
    queryFn: ({ signal }) =>
      isAiPlan ? aiPlan.proposePlan(date, signal) : planner.proposePlan(date),
    refetchOnWindowFocus: false,
  });
  const title = t(isAiPlan ? 'aiPlan:title' : 'review.title');
  const closeScreen = (): void => navigation.goBack();
  const retry = (): void => void query.refetch();

  if (query.data !== undefined) {
    return <ProposalReview title={title} source={source} date={date} proposal={query.data} />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <ScrollScreen title={title} onClose={closeScreen}>
        {isAiPlan ? (
          <GenerationFailure
            onRetry={retry}
            onUsePlanner={() => navigation.setParams({ source: 'planner' })}
          />
        ) : (
          <ErrorState onRetry={retry} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title={title}
      onClose={closeScreen}
      footer={
        isAiPlan && <Button label={t('common:cancel')} variant="secondary" onPress={closeScreen} />
      }
    >
      {isAiPlan ? <GenerationProgress /> : <LoadingState />}
    </ScrollScreen>
  );
}
