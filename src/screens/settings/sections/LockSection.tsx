import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { InlineMessage } from '../../../components/InlineMessage';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { SwitchRow } from '../../../components/SwitchRow';
import { useToast } from '../../../components/useToast';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import type { LockSettings } from '../../../store/locks';
import { createStyles } from '../../../theme/createStyles';

export function LockSection(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('locks');
  const { locks } = useServices();
  const { showToast } = useToast();
  const { runAction } = useExclusiveAction();
  const state = useStore(locks.store);
  const isDisabled = !state.isAuthenticationAvailable;

  useEffect(() => void locks.refreshAvailability(), [locks]);

  function updateSettings(change: Partial<LockSettings>): void {
    runAction(async () => {
      const isUpdated = await locks.updateSettings(change);
      if (!isUpdated && locks.store.getState().isAuthenticationAvailable) {
        showToast({ message: t('settings.notConfirmed') });
      }
    });
  }

  return (
    <>
      <SectionLabel label={t('settings.label')} />
      <RowGroup>
        <SwitchRow
          icon={ScanFace}
          title={t('settings.appLock')}
          isOn={state.isAppLockOn}
          isDisabled={isDisabled}
          onChange={(isAppLockOn) => updateSettings({ isAppLockOn })}
        />
        {state.isAppLockOn && (
          <SwitchRow
            icon={Eye}
            title={t('settings.showContent')}
            subtitle={t('settings.showContentDetail')}
            isOn={state.showsContentOutsideApp}
            isDisabled={isDisabled}
            onChange={(showsContentOutsideApp) => updateSettings({ showsContentOutsideApp })}
          />
        )}
        <SwitchRow
          icon={Lock}
          title={t('settings.journalLock')}
          isOn={state.isJournalLockOn}
          isDisabled={isDisabled}
          onChange={(isJournalLockOn) => updateSettings({ isJournalLockOn })}
        />
        {state.isJournalLockOn && !state.isJournalLocked && (
          <ListRow
            icon={KeyRound}
            title={t('settings.lockJournalNow')}
            trailing={null}
            onPress={() => {
              locks.lockJournal();
              showToast({ message: t('journal.title') });
            }}
          />
        )}
      </RowGroup>
      {(isDisabled || state.isAppLockOn || state.isJournalLockOn) && (
        <InlineMessage
          message={isDisabled ? t('settings.unavailable') : t('settings.explanation')}
          style={styles.note}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  note: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
}));
