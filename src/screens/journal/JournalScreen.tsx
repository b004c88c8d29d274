import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/TabScreen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { JournalLockGate } from '../lock/JournalLockGate';
import { EntryList } from './EntryList';

export function JournalScreen(): ReactNode {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useAppNavigation();
  return (
    <JournalLockGate>
      <TabScreen
        title={t('common:tabs.journal')}
        actions={
          <>
            <IconButton
              icon={Search}
              accessibilityLabel={t('searchJournal')}
              onPress={() => navigation.navigate('Search', { kind: 'journalEntry' })}
            />
            <IconButton
              icon={Plus}
              accessibilityLabel={t('newEntry')}
              onPress={() => navigation.navigate('JournalEditor')}
            />
          </>
        }
      >
        <EntryList />
      </TabScreen>
    </JournalLockGate>
  );
}
