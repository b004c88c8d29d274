import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAction } from '../../hooks/useAction';
import { useIsJournalLocked } from '../../hooks/useIsJournalLocked';
import { useServices } from '../../hooks/useServices';

/** Offers to unlock the journal, in a list that leaves its entries out while it is locked. */
export function UnlockBanner({ message }: { message: string }): ReactNode {
  const { t } = useTranslation('journal');
  const { locks } = useServices();
  const runAction = useAction();
  return (
    useIsJournalLocked() && (
      <Banner
        icon={Lock}
        message={message}
        action={{ label: t('unlock'), onPress: () => runAction(() => locks.unlockJournal()) }}
      />
    )
  );
}
