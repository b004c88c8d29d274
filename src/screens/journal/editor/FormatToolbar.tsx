import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OnChangeStateEvent } from 'react-native-enriched-html';
import { Icon } from '../../../components/Icon';
import { useToastClearance } from '../../../components/overlay/useToastClearance';
import { Pressable } from '../../../components/Pressable';
import { createStyles } from '../../../theme/createStyles';

const FORMATS = [
  { name: 'bold', command: 'toggleBold', icon: Bold },
  { name: 'italic', command: 'toggleItalic', icon: Italic },
  { name: 'h2', command: 'toggleH2', icon: Heading },
  { name: 'unorderedList', command: 'toggleUnorderedList', icon: List },
  { name: 'orderedList', command: 'toggleOrderedList', icon: ListOrdered },
  { name: 'blockQuote', command: 'toggleBlockQuote', icon: Quote },
] as const;

export type Format = (typeof FORMATS)[number];

export function listActiveFormats(state: OnChangeStateEvent): Format['name'][] {
  return FORMATS.map(({ name }) => name).filter((name) => state[name].isActive);
}

interface FormatToolbarProps {
  activeFormats: Format['name'][];
  onToggle: (format: Format) => void;
}

export function FormatToolbar({ activeFormats, onToggle }: FormatToolbarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('journal');
  const setToastClearance = useToastClearance();
  return (
    <View
      role="toolbar"
      aria-label={t('formats.toolbar')}
      style={styles.area}
      onLayout={({ nativeEvent }) => setToastClearance(nativeEvent.layout.height)}
    >
      <View style={styles.bar}>
        {FORMATS.map((format) => {
          const isActive = activeFormats.includes(format.name);
          return (
            <Pressable
              key={format.name}
              role="checkbox"
              aria-checked={isActive}
              aria-label={t(`formats.${format.name}`)}
              onPress={() => onToggle(format)}
              style={[styles.button, isActive && styles.activeButton]}
            >
              <Icon icon={format.icon} size={19} tone={isActive ? 'primary' : 'default'} />
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, gutter, radii, sizes, spacing }) => ({
  area: { paddingHorizontal: gutter, paddingVertical: spacing.sm },
  bar: {
    flexDirection: 'row',
    gap: 2,
    padding: 3,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  button: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button - 4,
  },
  activeButton: { backgroundColor: colors.primaryTint },
}));
