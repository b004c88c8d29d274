import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { useAction } from '../../hooks/useAction';
import { useIsJournalLocked } from '../../hooks/useIsJournalLocked';
import { useServices } from '../../hooks/useServices';

interface UnlockBannerProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Offers to unlock the journal, in a list that leaves its entries out while it is locked. */
export function UnlockBanner({ message, style }: UnlockBannerProps): ReactNode {
  const { t } = useTranslation('journal');
  const { locks } = useServices();
  const runAction = useAction();
  return (
    useIsJournalLocked() && (
      <Banner
        icon={Lock}
        message={message}
        style={style}
        action={{ label: t('unlock'), onPress: () => runAction(() => locks.unlockJournal()) }}
      />
    )
  );
}
