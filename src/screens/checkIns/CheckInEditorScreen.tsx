import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { CheckInForm } from './CheckInForm';

export function CheckInEditorScreen({
  navigation,
  route,
}: ScreenProps<'CheckInEditor'>): ReactNode {
  const { t } = useTranslation(['checkIns', 'common']);
  const { checkIns } = useServices();
  const checkInId = route.params?.checkInId;
  // One read, so that the suggestions never reorder under the user's finger.
  const query = useDatabaseQuery({
    key: ['checkInEditor', route.key],
    tables: [],
    read: async () => ({
      checkIn: checkInId === undefined ? null : await checkIns.getCheckIn(checkInId),
      recentTags: await checkIns.listRecentTags(),
    }),
  });

  if (query.data && (checkInId === undefined || query.data.checkIn !== null)) {
    return <CheckInForm {...query.data} onClose={navigation.goBack} />;
  }
  return (
    <ScrollScreen
      title={t(checkInId === undefined ? 'checkIn' : 'editTitle')}
      onClose={navigation.goBack}
    >
      <QueryState query={query}>
        {() => (
          <EmptyState
            illustration="trash"
            title={t('missing.title')}
            message={t('missing.message')}
          >
            <Button label={t('common:back')} variant="secondary" onPress={navigation.goBack} />
          </EmptyState>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
