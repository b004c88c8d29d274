import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { InlineMessage } from '../../components/InlineMessage';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { RowGroup } from '../../components/RowGroup';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { WidgetGallery } from './WidgetGallery';

const STEPS = ['hold', Platform.OS === 'android' ? 'openAndroid' : 'openIos', 'choose'] as const;

export function WidgetSettingsScreen({ navigation }: ScreenProps<'WidgetSettings'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['widgets', 'common']);
  const { widgets } = useServices();
  const { snapshot, hasFailed } = useStore(widgets.store);

  return (
    <ScrollScreen title={t('settings.title')} onBack={navigation.goBack}>
      <View style={styles.banners}>
        {hasFailed && (
          <Banner
            tone="warning"
            message={t('settings.writeFailed')}
            action={{ label: t('common:retry'), onPress: () => void widgets.reconcile() }}
          />
        )}
        {snapshot?.isContentHidden && (
          <Banner
            icon={EyeOff}
            message={t('settings.hidden')}
            detail={t('settings.hiddenDetail')}
          />
        )}
      </View>
      {snapshot === null ? !hasFailed && <LoadingState /> : <WidgetGallery snapshot={snapshot} />}
      <SectionLabel label={t('settings.stepsLabel')} />
      <RowGroup>
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            title={t(`settings.steps.${step}`)}
            leading={
              <View style={styles.stepNumber}>
                <Text
                  variant="bodyStrong"
                  tone="primary"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {index + 1}
                </Text>
              </View>
            }
          />
        ))}
      </RowGroup>
      <InlineMessage message={t('settings.privacy')} style={styles.note} />
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  banners: { gap: spacing.sm },
  stepNumber: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint,
  },
  note: { marginTop: spacing.md, paddingHorizontal: spacing.xs },
}));
