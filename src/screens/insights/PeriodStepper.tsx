import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

interface PeriodEdge {
  text: string;
  accessibilityLabel: string;
  isDisabled: boolean;
  onPress: () => void;
}

/** Labels both ends of a chart, each beside the button that moves on in its direction. */
export function PeriodStepper({ start, end }: { start: PeriodEdge; end: PeriodEdge }): ReactNode {
  const { text: startText, ...earlierButton } = start;
  const { text: endText, ...laterButton } = end;
  const textProps = {
    variant: 'secondary',
    tone: 'muted',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
    style: styles.text,
  } as const;

  return (
    <View style={styles.row}>
      <IconButton icon={ChevronLeft} variant="plain" {...earlierButton} />
      <Text {...textProps}>{startText}</Text>
      <Text {...textProps} align="right">
        {endText}
      </Text>
      <IconButton icon={ChevronRight} variant="plain" {...laterButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the card's padding.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.md,
  },
  text: { flex: 1 },
});
