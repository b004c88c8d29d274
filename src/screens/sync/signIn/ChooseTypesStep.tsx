import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { StepScreen } from '../../../components/StepScreen';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { listEnabledTypes, type SyncSettings, type SyncToggles } from '../../../store/syncSettings';
import { SyncSwitchRow } from '../SyncSwitchRow';

/** Keeps a choice that the user has already made. Journal is never suggested. */
function getInitialToggles(settings: SyncSettings): SyncToggles {
  return listEnabledTypes(settings).length > 0
    ? settings.toggles
    : { tasks: true, checkins: true, plan: true, journal: false };
}

export function ChooseTypesStep({ onFinish }: { onFinish: () => void }): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { sync } = useServices();
  const { runAction, isRunning } = useExclusiveAction();
  const [toggles, setToggles] = useState(() => getInitialToggles(sync.settings.getState()));
  const changeToggles = (change: Partial<SyncToggles>): void =>
    setToggles({ ...toggles, ...change });

  async function saveToggles(): Promise<void> {
    if (await sync.setToggles(toggles)) {
      onFinish();
    }
  }

  return (
    <StepScreen
      illustration="sync"
      title={t('chooseTypes.title')}
      message={t('chooseTypes.message')}
      onClose={onFinish}
      footer={
        <Button
          label={Object.values(toggles).includes(true) ? t('chooseTypes.submit') : t('common:done')}
          isLoading={isRunning}
          onPress={() => runAction(saveToggles)}
        />
      }
    >
      <View>
        <RowGroup>
          <SyncSwitchRow type="tasks" isOn={toggles.tasks} onChange={changeToggles} />
          <SyncSwitchRow type="checkins" isOn={toggles.checkins} onChange={changeToggles} />
          <SyncSwitchRow type="plan" isOn={toggles.plan} onChange={changeToggles} />
        </RowGroup>
        <SectionLabel label={t('chooseTypes.journalLabel')} />
        <RowGroup>
          <SyncSwitchRow type="journal" isOn={toggles.journal} onChange={changeToggles} />
        </RowGroup>
      </View>
    </StepScreen>
  );
}
