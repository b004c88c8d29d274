import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Illustration } from '../../components/artwork/Illustration';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';

export const PANEL_NAMES = ['tasks', 'checkIn', 'journal'] as const;

interface OnboardingPanelProps {
  name: (typeof PANEL_NAMES)[number];
  width: number;
  isActive: boolean;
}

const MAX_ILLUSTRATION_WIDTH = 300;

export function OnboardingPanel({ name, width, isActive }: OnboardingPanelProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('onboarding');
  const windowHeight = useWindowDimensions().height;

  return (
    <ScrollView
      aria-hidden={!isActive}
      style={{ width }}
      contentContainerStyle={styles.panel}
      alwaysBounceVertical={false}
    >
      <Illustration name={name} width={Math.min(MAX_ILLUSTRATION_WIDTH, windowHeight * 0.36)} />
      <Text variant="title" role="heading" align="center" style={styles.title}>
        {t(`panels.${name}.title`)}
      </Text>
      <Text variant="reading" tone="muted" align="center" style={styles.message}>
        {t(`panels.${name}.message`)}
      </Text>
    </ScrollView>
  );
}

const useStyles = createStyles(({ gutter, spacing }) => ({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: gutter,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 320 },
}));
