import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoodFace } from '../../components/artwork/MoodFace';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { MOODS } from '../../models/mood';
import { createStyles } from '../../theme/createStyles';

const SAMPLE_DUE_MINUTE = 15 * 60;
const SAMPLE_CHECK_IN_MINUTE = 8 * 60 + 10;

/** A picture of the two Plus widgets. Its text is part of the picture, and does not scale. */
export function PaywallArtwork(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['common', 'plus']);
  const formatter = useFormatter();

  return (
    <View aria-hidden style={styles.row}>
      <View style={[styles.widget, styles.focusWidget]}>
        <Text variant="label" tone="primary" allowFontScaling={false}>
          {t('plus:sample.focusLabel')}
        </Text>
        <Text variant="headline" allowFontScaling={false}>
          {t('plus:sample.focusTitle')}
        </Text>
        <Text variant="secondary" tone="muted" allowFontScaling={false}>
          {t('plus:sample.focusDue', { time: formatter.formatTime(SAMPLE_DUE_MINUTE) })}
        </Text>
      </View>
      <View style={[styles.widget, styles.moodWidget]}>
        <View style={styles.latestMood}>
          <MoodFace mood={4} size={40} />
          <View>
            <Text variant="headline" allowFontScaling={false}>
              {t('moods.4')}
            </Text>
            <Text variant="secondary" tone="muted" allowFontScaling={false}>
              {formatter.formatTime(SAMPLE_CHECK_IN_MINUTE)}
            </Text>
          </View>
        </View>
        <View style={styles.faces}>
          {MOODS.map((mood) => (
            <MoodFace key={mood} mood={mood} size={20} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  widget: {
    flexShrink: 1,
    justifyContent: 'space-between',
    width: 150,
    height: 146,
    padding: 14,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 10px 24px #00000014',
  },
  focusWidget: { transform: [{ rotate: '-4deg' }] },
  moodWidget: { transform: [{ rotate: '4deg' }] },
  latestMood: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  faces: { flexDirection: 'row', justifyContent: 'space-between', paddingBottom: spacing.xs },
}));
