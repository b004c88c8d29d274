import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { FocusWidgetPreview } from '../../components/widget/FocusWidgetPreview';
import { MoodWidgetPreview } from '../../components/widget/MoodWidgetPreview';
import { TodayWidgetPreview } from '../../components/widget/TodayWidgetPreview';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDevice } from '../../hooks/useDevice';
import { useIsPlusActive } from '../../hooks/useIsPlusActive';
import type { WidgetSnapshot } from '../../models/widgetSnapshot';
import { createStyles } from '../../theme/createStyles';

function Figure(props: { name: 'today' | 'focus' | 'mood'; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('widgets');
  return (
    <View style={styles.figure}>
      {props.children}
      <View accessible style={styles.caption}>
        <Text variant="bodyStrong">{t(`names.${props.name}`)}</Text>
        <Text variant="secondary" tone="muted">
          {t(`settings.${props.name}Detail`)}
        </Text>
      </View>
    </View>
  );
}

export function WidgetGallery({ snapshot }: { snapshot: WidgetSnapshot }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('widgets');
  const navigation = useAppNavigation();
  const { billing } = useDevice();
  const isPlusActive = useIsPlusActive();

  return (
    <>
      <SectionLabel label={t('settings.freeLabel')} />
      <View style={styles.wallpaper}>
        <Figure name="today">
          <TodayWidgetPreview snapshot={snapshot} />
        </Figure>
      </View>
      {/* Without a store the launcher does not offer the Plus widgets either. */}
      {billing.isAvailable && (
        <>
          <SectionLabel label={t('settings.plusLabel')} />
          <View style={styles.wallpaper}>
            <Figure name="focus">
              <FocusWidgetPreview snapshot={snapshot} />
            </Figure>
            <Figure name="mood">
              <MoodWidgetPreview snapshot={snapshot} />
            </Figure>
          </View>
          {!isPlusActive && (
            <Button
              variant="tint"
              label={t('settings.seePlus')}
              onPress={() => navigation.navigate('Paywall')}
              style={styles.plusButton}
            />
          )}
        </>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  // The tint stands for a wallpaper. It extends into the gutter, so the widgets keep their width.
  wallpaper: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    paddingBottom: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  figure: { flex: 1, gap: spacing.sm },
  caption: { paddingHorizontal: spacing.md },
  plusButton: { marginTop: spacing.lg },
}));
