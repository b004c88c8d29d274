import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAnnounce } from '../../components/useAnnounce';
import { useServices } from '../../hooks/useServices';
import type { LockName } from '../../store/locks';
import { createStyles } from '../../theme/createStyles';

export function UnlockControls({ lockName }: { lockName: LockName }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['locks', 'common']);
  const { locks } = useServices();
  const hasFailed = useStore(locks.store, (state) => state.unlockStatuses[lockName] === 'failed');
  useAnnounce(hasFailed ? t('failed') : undefined);

  return (
    <View style={styles.controls}>
      <View style={styles.status}>
        {hasFailed && (
          <Text role="alert" variant="bodyStrong" tone="danger" align="center">
            {t('failed')}
          </Text>
        )}
      </View>
      <Button
        label={hasFailed ? t('common:retry') : t('unlock')}
        icon={hasFailed ? RotateCw : LockOpen}
        onPress={() => void (lockName === 'app' ? locks.unlockApp() : locks.unlockJournal())}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing, typography }) => ({
  controls: { gap: spacing.md },
  // The reserved line keeps the button under the thumb when the message appears.
  status: { minHeight: typography.bodyStrong.lineHeight },
}));
