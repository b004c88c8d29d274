import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LarkMark } from '../../../components/artwork/LarkMark';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDevice } from '../../../hooks/useDevice';
import { createStyles } from '../../../theme/createStyles';

export function AboutSection(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['settings', 'common']);
  const { configuration } = useDevice();
  const navigation = useAppNavigation();

  return (
    <>
      <SectionLabel label={t('sections.about')} />
      <RowGroup>
        <ListRow
          icon={EyeOff}
          title={t('documents.privacy.title')}
          onPress={() => navigation.navigate('Document', { name: 'privacy' })}
        />
        <ListRow
          icon={FileText}
          title={t('documents.terms.title')}
          onPress={() => navigation.navigate('Document', { name: 'terms' })}
        />
      </RowGroup>
      <View style={styles.signature}>
        <LarkMark size={44} />
        <Text variant="headline">{t('common:appName')}</Text>
        <Text variant="secondary" tone="muted" align="center">
          {t('tagline')}
        </Text>
        <Text variant="secondary" tone="muted">
          {t('version', { version: configuration.appVersion })}
        </Text>
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  signature: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.xxxl },
}));
