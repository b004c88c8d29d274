import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/CheckMark';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { StepScreen } from '../../../components/StepScreen';
import { useServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../navigation/routes';
import { LocalCountRows } from '../LocalCountRows';
import { EraseButton, type SyncedCopiesChoice } from './EraseButton';
import { KeepCopiesStep } from './KeepCopiesStep';

export function DeleteAllDataScreen({ navigation }: ScreenProps<'DeleteAllData'>): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { sync } = useServices();
  // Fixed at mount, because the erasure removes the account before this screen closes.
  const [email] = useState(sync.store.getState().account?.email);
  const isSignedIn = useStore(sync.store, (state) => state.account?.isSignedIn !== false);
  const [choice, setChoice] = useState<SyncedCopiesChoice | null>(email ? null : 'none');
  const [isKeyShown, setIsKeyShown] = useState(false);

  if (isKeyShown) {
    return <KeepCopiesStep onBack={() => setIsKeyShown(false)} />;
  }
  return (
    <StepScreen
      illustration={email ? undefined : 'trash'}
      title={t('erase.title')}
      message={t('erase.message')}
      onBack={navigation.goBack}
      footer={
        choice === 'none' || choice === 'remove' ? (
          <EraseButton choice={choice} />
        ) : (
          <Button
            label={t('common:continue')}
            isDisabled={choice === null}
            onPress={() => setIsKeyShown(true)}
          />
        )
      }
    >
      <View>
        {email && (
          <>
            <SectionLabel label={t('erase.syncedLabel')} />
            <View role="radiogroup" aria-label={t('erase.syncedLabel')}>
              <RowGroup>
                <ListRow
                  role="radio"
                  aria-checked={choice === 'keep'}
                  title={t('erase.keep')}
                  subtitle={t('erase.keepSubtitle')}
                  trailing={<CheckMark isChecked={choice === 'keep'} />}
                  onPress={() => setChoice('keep')}
                />
                <ListRow
                  role="radio"
                  aria-checked={choice === 'remove'}
                  title={t('erase.remove')}
                  subtitle={
                    isSignedIn ? t('erase.removeSubtitle', { email }) : t('erase.removeSignedOut')
                  }
                  trailing={<CheckMark isChecked={choice === 'remove'} />}
                  isDisabled={!isSignedIn}
                  onPress={() => setChoice('remove')}
                />
              </RowGroup>
            </View>
          </>
        )}
        <LocalCountRows label={t('erase.localLabel')} />
      </View>
    </StepScreen>
  );
}
