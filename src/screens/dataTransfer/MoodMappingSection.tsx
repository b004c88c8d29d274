import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoodFace } from '../../components/artwork/MoodFace';
import { Pressable } from '../../components/Pressable';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useMoodNames } from '../../hooks/useMoodNames';
import type { MoodMapping, UnknownMood } from '../../models/imports/importSummary';
import { MOODS } from '../../models/mood';
import { applyOpacity } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface MoodMappingSectionProps {
  unknownMoods: UnknownMood[];
  mapping: MoodMapping;
  onChange: (mapping: MoodMapping) => void;
}

export function MoodMappingSection({
  unknownMoods,
  mapping,
  onChange,
}: MoodMappingSectionProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('dataTransfer');
  const { moodColors } = useTheme();
  const moodNames = useMoodNames();
  if (unknownMoods.length === 0) {
    return null;
  }

  return (
    <>
      <SectionLabel label={t('preview.moods')} />
      <Text variant="secondary" tone="muted" style={styles.message}>
        {t('preview.moodsMessage')}
      </Text>
      <RowGroup>
        {unknownMoods.map(({ name, checkInCount }) => (
          <View key={name} style={styles.row}>
            <View accessible style={styles.heading}>
              <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              <Text variant="secondary" tone="muted">
                {t('preview.moodUses', { count: checkInCount })}
              </Text>
            </View>
            <View role="radiogroup" aria-label={name} style={styles.scale}>
              {MOODS.map((mood) => (
                <Pressable
                  key={mood}
                  role="radio"
                  aria-checked={mapping.get(name) === mood}
                  aria-label={moodNames[mood]}
                  onPress={() => onChange(new Map(mapping).set(name, mood))}
                  style={[
                    styles.option,
                    mapping.get(name) === mood && {
                      borderColor: moodColors[mood],
                      backgroundColor: applyOpacity(moodColors[mood], 0.2),
                    },
                  ]}
                >
                  <MoodFace mood={mood} size={30} />
                  <Text
                    variant="caption"
                    numberOfLines={1}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  >
                    {moodNames[mood]}
                  </Text>
                </Pressable>
              ))}
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  message: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  row: { gap: spacing.sm, padding: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  scale: { flexDirection: 'row', gap: spacing.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
}));
