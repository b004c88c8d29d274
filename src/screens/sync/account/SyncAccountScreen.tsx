import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Illustration } from '../../../components/artwork/Illustration';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { useServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../navigation/routes';
import { createStyles } from '../../../theme/createStyles';
import { AccountActionRow } from './AccountActionRow';
import { SyncSummary } from './SyncSummary';

export function SyncAccountScreen({ navigation }: ScreenProps<'SyncAccount'>): ReactNode {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { sync } = useServices();
  const currentAccount = useStore(sync.store, (state) => state.account);
  // A deleted account stays on the screen while it closes.
  const [initialAccount] = useState(currentAccount);
  const account = currentAccount ?? initialAccount;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (currentAccount === null && isFocused) {
      navigation.goBack();
    }
  }, [currentAccount, isFocused, navigation]);

  if (account === null) {
    return null;
  }
  return (
    <ScrollScreen title={t('account.title')} onBack={navigation.goBack}>
      <View style={styles.heading}>
        <Illustration name="sync" width={112} />
        <Text variant="headline" align="center" style={styles.email}>
          {account.email}
        </Text>
        <Text variant="secondary" tone="muted" align="center">
          {account.isSignedIn ? t('account.encrypted') : t('account.signedOut')}
        </Text>
      </View>
      <SyncSummary account={account} />
      <SectionLabel label={t('account.securityLabel')} />
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={t('key.show')}
          onPress={() => navigation.navigate('RecoveryKey')}
        />
        {account.isSignedIn && (
          <AccountActionRow
            name="signOutOthers"
            icon={TabletSmartphone}
            action={sync.signOutOtherDevices}
          />
        )}
        {account.isSignedIn && (
          <AccountActionRow name="signOut" icon={LogOut} action={sync.signOut} />
        )}
      </RowGroup>
      {account.isSignedIn && (
        <RowGroup style={styles.deletion}>
          <AccountActionRow
            name="deleteAccount"
            icon={CloudOff}
            isDestructive
            action={sync.deleteAccount}
          />
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { alignItems: 'center', gap: 2, paddingBottom: spacing.xl },
  email: { alignSelf: 'stretch', paddingTop: spacing.xs },
  deletion: { marginTop: spacing.md },
}));
