import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Action } from '../../components/Action';
import { Banner } from '../../components/Banner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme/createStyles';

interface SyncBannerProps {
  /** An `inline` banner has no margins and no action, because its screen has both. */
  placement?: 'aboveBar' | 'inline';
}

/** Says why sync is paused, or how far a long transfer is. Otherwise it renders nothing. */
export function SyncBanner({ placement = 'aboveBar' }: SyncBannerProps): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatter();
  const { sync } = useServices();
  const pauseReason = useStore(sync.store, (state) => state.pauseReason);
  const progress = useStore(sync.store, (state) => state.progress);

  function getAction(): Action | undefined {
    if (placement === 'inline' || pauseReason === 'offline') {
      return undefined;
    }
    return pauseReason === 'signedOut'
      ? { label: t('signIn'), onPress: () => navigation.navigate('SignIn') }
      : { label: t('common:retry'), onPress: () => void sync.syncNow() };
  }

  if (pauseReason !== null) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        message={t('paused.title')}
        detail={t(`paused.${pauseReason}`)}
        action={getAction()}
        style={placement === 'aboveBar' && styles.aboveBar}
      />
    );
  }
  if (progress === null) {
    return null;
  }
  const doneCount = formatNumber(progress.doneCount);
  return (
    <Banner
      icon={progress.direction === 'upload' ? CloudUpload : CloudDownload}
      message={t('progress.title', { type: t(`types.${progress.type}`) })}
      detail={
        progress.direction === 'upload'
          ? t('progress.upload', { doneCount, totalCount: formatNumber(progress.totalCount) })
          : t('progress.download', { doneCount })
      }
      style={placement === 'aboveBar' && styles.aboveBar}
    />
  );
}

const useStyles = createStyles(({ gutter, spacing }) => ({
  // The bottom margin clears the raised centre button of the bar.
  aboveBar: { marginHorizontal: gutter, marginTop: spacing.sm, marginBottom: spacing.xl },
}));
