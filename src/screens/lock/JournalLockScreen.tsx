import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/StackScreen';
import { TabScreen } from '../../components/TabScreen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { dismissKeyboard } from './dismissKeyboard';
import { UnlockControls } from './UnlockControls';

/** Prompts once each time it comes into view, so a cancelled prompt does not reopen. */
export function JournalLockScreen(): ReactNode {
  const { t } = useTranslation(['locks', 'common']);
  const { locks } = useServices();
  const navigation = useAppNavigation();
  const isAppLocked = useStore(locks.store, (state) => state.isAppLocked);
  const isInView = useIsFocused() && !isAppLocked;
  // With large text, the full layout would push the button off a small screen.
  const isCompact = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;

  useEffect(() => {
    if (isInView) {
      dismissKeyboard();
      void locks.unlockJournal();
    }
  }, [isInView, locks]);

  const content = (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState
        illustration="lock"
        title={t('journal.title')}
        size={isCompact ? 'compact' : 'regular'}
        message={isCompact ? undefined : t('journal.message')}
      >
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
