import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/StackScreen';
import { TabScreen } from '../../components/TabScreen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { dismissKeyboard } from './dismissKeyboard';
import { UnlockControls } from './UnlockControls';

/** Prompts once each time it comes into view, so a cancelled prompt does not reopen. */
export function JournalLockScreen(): ReactNode {
  const { t } = useTranslation(['locks', 'common']);
  const { locks } = useServices();
  const navigation = useAppNavigation();
  const isAppLocked = useStore(locks.store, (state) => state.isAppLocked);
  const isInView = useIsFocused() && !isAppLocked;

  useEffect(() => {
    if (isInView) {
      dismissKeyboard();
      void locks.unlockJournal();
    }
  }, [isInView, locks]);

  const content = (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState illustration="lock" title={t('journal.title')} message={t('journal.message')}>
        <UnlockControls lockName="journal" />
      </EmptyState>
    </ScrollView>
  );
  // A screen above the tabs has no bottom bar, so it needs its own way out.
  return navigation.getParent() === undefined ? (
    <StackScreen onClose={() => navigation.goBack()}>{content}</StackScreen>
  ) : (
    <TabScreen title={t('common:tabs.journal')}>{content}</TabScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
