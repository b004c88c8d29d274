import { useMemo } from 'react';
import type { EnrichedInputStyle, HtmlStyle } from 'react-native-enriched-html';
import { typography } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';

interface RichTextStyles {
  textStyle: Pick<EnrichedInputStyle, 'color' | 'fontFamily' | 'fontSize' | 'lineHeight'>;
  htmlStyle: HtmlStyle;
}

const SMALL_HEADING = { fontSize: typography.reading.fontSize, bold: true };

/** The result is stable, because the native editor parses its text again when a style changes. */
export function useRichTextStyles(): RichTextStyles {
  const { colors } = useTheme();
  return useMemo(
    () => ({
      textStyle: { ...typography.reading, color: colors.text },
      htmlStyle: {
        h1: { fontSize: 22, bold: true },
        h2: { fontSize: typography.heading.fontSize, bold: true },
        h3: SMALL_HEADING,
        h4: SMALL_HEADING,
        h5: SMALL_HEADING,
        h6: SMALL_HEADING,
        blockquote: {
          borderColor: colors.accent,
          borderWidth: 3,
          gapWidth: 14,
          color: colors.textMuted,
        },
        code: { color: colors.text, backgroundColor: colors.surfaceMuted },
        codeblock: { color: colors.text, backgroundColor: colors.surfaceMuted },
        a: { color: colors.primary },
        ol: { markerColor: colors.textMuted, marginLeft: 8, gapWidth: 10 },
        ul: { bulletColor: colors.primary, bulletSize: 6, marginLeft: 8, gapWidth: 14 },
        ulCheckbox: { boxColor: colors.primary },
      },
    }),
    [colors],
  );
}
