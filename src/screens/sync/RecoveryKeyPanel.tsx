import { useQuery } from '@tanstack/react-query';
import { chunk } from 'lodash-es';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/LoadingState';
import { Text } from '../../components/Text';
import { useToast } from '../../components/useToast';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme/createStyles';

const GROUPS_PER_LINE = 2;

function KeyCard({ keyText }: { keyText: string }): ReactNode {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { sharing } = useServices().device;
  const { showToast } = useToast();
  const runAction = useAction();
  const groups = keyText.split('-');
  const spelledKey = groups.map((group) => [...group].join(' ')).join(', ');

  function copyKey(): void {
    sharing.copyText(keyText);
    showToast({ message: t('key.copied') });
  }

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={t('key.label', { characters: spelledKey })}
        style={styles.groups}
      >
        {chunk(groups, GROUPS_PER_LINE).map((pair, pairIndex) => (
          <View key={pairIndex} style={styles.pair}>
            {pair.map((group, groupIndex) => (
              <Text key={groupIndex} variant="headline" align="center" style={styles.group}>
                {group}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          variant="tint"
          size="compact"
          icon={Copy}
          label={t('key.copy')}
          onPress={copyKey}
          style={styles.action}
        />
        <Button
          variant="tint"
          size="compact"
          icon={Share}
          label={t('key.share')}
          onPress={() => runAction(() => sharing.shareText(keyText))}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

/** Confirms the user's identity, and then shows the key with Copy and Share. */
export function RecoveryKeyPanel(): ReactNode {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { sync } = useServices();
  const { data, isPending, isError, refetch } = useQuery({
    queryKey: ['recoveryKey'],
    queryFn: sync.revealRecoveryKey,
  });

  if (isPending) {
    return <LoadingState />;
  }
  if (data?.status === 'shown') {
    return <KeyCard keyText={data.text} />;
  }
  if (data?.status === 'missing') {
    return <Banner tone="warning" message={t('key.missing')} />;
  }
  return (
    <Card style={styles.card}>
      <Text tone={isError ? 'danger' : 'muted'} align="center">
        {isError ? t('key.unreadable') : t('key.hidden')}
      </Text>
      <Button variant="tint" icon={Eye} label={t('key.show')} onPress={() => void refetch()} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  // Pairs wrap, so that a line has four groups, or two at a large text size.
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  pair: { flexDirection: 'row', flexGrow: 1, minWidth: '50%' },
  group: { flexGrow: 1, fontVariant: ['tabular-nums'] },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
