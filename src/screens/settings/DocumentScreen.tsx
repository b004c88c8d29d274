import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';

export function DocumentScreen({ navigation, route }: ScreenProps<'Document'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const { title, summary, sections } = t(`documents.${route.params.name}`, { returnObjects: true });

  return (
    <ScrollScreen title={title} onBack={navigation.goBack} contentStyle={styles.content}>
      <Card variant="tint">
        <Text variant="headline">{summary}</Text>
      </Card>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <Text variant="headline" role="heading">
            {heading}
          </Text>
          <Text tone="muted">{text}</Text>
        </View>
      ))}
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.xxl },
  section: { gap: spacing.xs, paddingHorizontal: spacing.xs },
}));
