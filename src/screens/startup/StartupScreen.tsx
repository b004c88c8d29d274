import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LarkMark } from '../../components/artwork/LarkMark';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { StartupStatus } from '../../services/startup/createStartupService';

interface StartupScreenProps {
  status: Exclude<StartupStatus, 'ready'>;
  onRetry: () => void;
}

export function StartupScreen({ status, onRetry }: StartupScreenProps): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);

  if (status === 'loading') {
    const mark = (
      <View role="progressbar" aria-label={t('common:loading')} style={styles.centered}>
        <LarkMark size={96} />
      </View>
    );
    return <Screen backdrop={mark}>{null}</Screen>;
  }
  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t(`startup.${status}.title`)}
        message={t(`startup.${status}.message`)}
      >
        {status === 'failed' && <Button label={t('common:retry')} onPress={onRetry} />}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
