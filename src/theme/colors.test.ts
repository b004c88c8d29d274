import { colorsByScheme, moodColorsByScheme } from './colors';

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textMuted', 'primary', 'danger', 'success', 'warning'] as const;
const SURFACES = ['background', 'card', 'surfaceMuted', 'primaryTint'] as const;
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface] as const)),
  ...(['danger', 'success', 'warning'] as const).flatMap((tone) =>
    (['text', 'textMuted', tone] as const).map((text) => [text, `${tone}Tint`] as const),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onPrimary', 'success'],
  ['onInverse', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
] as const;

describe.each(['light', 'dark'] as const)('%s colours', (scheme) => {
  const colors = colorsByScheme[scheme];

  it('gives text a contrast of 4.5:1 on each of its surfaces', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  it('gives an empty checkbox a contrast of 3:1 on a card', () => {
    expect(getContrastRatio(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });

  it('gives the features of every mood face a contrast of 3:1', () => {
    const failingColors = Object.values(moodColorsByScheme[scheme]).filter(
      (color) => getContrastRatio(colors.ink, color) < 3,
    );
    expect(failingColors).toEqual([]);
  });
});
