import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import { listEnabledTypes, type SyncToggles } from '../../../store/syncSettings';
import { createStyles } from '../../../theme/createStyles';
import { AccountRow } from '../../sync/AccountRow';
import { SyncSwitchRow } from '../../sync/SyncSwitchRow';
import { useIsKeyUnsaved } from '../../sync/useSyncStatus';

export function SyncSection(): ReactNode {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const runAction = useAction();
  const { sync } = useServices();
  const toggles = useStore(sync.settings, (state) => state.toggles);
  const isKeyUnsaved = useIsKeyUnsaved();

  function changeToggles(change: Partial<SyncToggles>): void {
    const isFirstToggle = listEnabledTypes(sync.settings.getState()).length === 0;
    runAction(async () => {
      const isSaved = await sync.setToggles(change);
      if (isSaved && isFirstToggle && sync.store.getState().pauseReason === 'signedOut') {
        navigation.navigate('SignIn');
      }
    });
  }

  return (
    <>
      <SectionLabel label={t('title')} />
      <RowGroup>
        <AccountRow />
        {isKeyUnsaved && (
          <ListRow
            icon={KeyRound}
            iconTone="warning"
            title={t('section.unsavedKeyTitle')}
            subtitle={t('section.unsavedKeySubtitle')}
            onPress={() => navigation.navigate('RecoveryKey')}
          />
        )}
        <SyncSwitchRow type="tasks" isOn={toggles.tasks} onChange={changeToggles} />
        <SyncSwitchRow type="checkins" isOn={toggles.checkins} onChange={changeToggles} />
        <SyncSwitchRow type="plan" isOn={toggles.plan} onChange={changeToggles} />
      </RowGroup>
      <RowGroup style={styles.journal}>
        <SyncSwitchRow type="journal" isOn={toggles.journal} onChange={changeToggles} />
      </RowGroup>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ journal: { marginTop: spacing.md } }));
