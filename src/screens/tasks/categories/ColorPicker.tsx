import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorDot } from '../../../components/ColorDot';
import { Pressable } from '../../../components/Pressable';
import { Text } from '../../../components/Text';
import { CATEGORY_COLORS } from '../../../models/category';
import { createStyles } from '../../../theme/createStyles';

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['tasks', 'common']);
  return (
    <View>
      <Text variant="label" tone="muted" aria-hidden style={styles.label}>
        {t('categories.color')}
      </Text>
      <View role="radiogroup" aria-label={t('categories.color')} style={styles.grid}>
        {CATEGORY_COLORS.map(({ name, hex }) => {
          const isSelected = hex === value.toUpperCase();
          return (
            <Pressable
              key={name}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`common:colors.${name}`)}
              onPress={() => onChange(hex)}
              style={styles.cell}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <ColorDot color={hex} size={32} />
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  label: { padding: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '20%', alignItems: 'center', paddingVertical: spacing.xs },
  ring: { padding: 3, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.text },
}));
