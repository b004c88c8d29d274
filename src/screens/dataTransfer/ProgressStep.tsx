import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import { useAnnounce } from '../../components/useAnnounce';
import { createStyles } from '../../theme/createStyles';

interface ProgressStepProps {
  phase: 'reading' | 'writing';
  progress: number;
  onCancel: () => void;
}

export function ProgressStep({ phase, progress, onCancel }: ProgressStepProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['dataTransfer', 'common']);
  const title = t(`import.${phase}`);
  useAnnounce(title);

  return (
    <ScrollScreen
      title={t('import.title')}
      footer={<Button label={t('common:cancel')} variant="secondary" onPress={onCancel} />}
    >
      <EmptyState illustration="import" title={title} message={t(`import.${phase}Message`)}>
        <View style={styles.progress}>
          <ProgressBar progress={progress} accessibilityLabel={title} />
          <Text variant="secondaryMedium" tone="muted" align="center" aria-hidden>
            {t('import.percentage', { percentage: Math.round(progress * 100) })}
          </Text>
        </View>
      </EmptyState>
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { width: 248, maxWidth: '100%', gap: spacing.sm },
}));
