import { differenceBy } from 'lodash-es';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Mood } from '../../models/mood';
import { getTagKey, rankFeelings, removeDuplicateTags, type TagUsage } from '../../models/tags';
import { TagField } from './TagField';
import type { CheckInFieldProps } from './useCheckInForm';

const NEUTRAL_MOOD = 3;
const INLINE_FEELING_COUNT = 6;
const INLINE_PRESET_INFLUENCE_COUNT = 7;
const MAX_INLINE_USED_INFLUENCE_COUNT = 12;

interface SuggestedTagFieldProps extends CheckInFieldProps {
  usages: TagUsage[];
}

export function FeelingsField({ control, usages }: SuggestedTagFieldProps): ReactNode {
  const { t } = useTranslation('checkIns');
  const mood = useWatch({ control, name: 'mood' }) as Mood | undefined;
  const presets = t('presetFeelings', { returnObjects: true });
  return (
    <TagField
      control={control}
      kind="feelings"
      suggestions={rankFeelings(mood ?? NEUTRAL_MOOD, presets, usages)}
      inlineCount={INLINE_FEELING_COUNT}
    />
  );
}

/** The first presets keep their positions, and the others that the user has chosen follow them. */
export function InfluencesField({ control, usages }: SuggestedTagFieldProps): ReactNode {
  const { t } = useTranslation('checkIns');
  const presets = t('presetInfluences', { returnObjects: true });
  const firstPresets = presets.slice(0, INLINE_PRESET_INFLUENCE_COUNT);
  const usedTags = differenceBy(
    usages.map(({ tag }) => tag),
    firstPresets,
    getTagKey,
  );
  return (
    <TagField
      control={control}
      kind="influences"
      suggestions={removeDuplicateTags([...firstPresets, ...usedTags, ...presets])}
      inlineCount={firstPresets.length + Math.min(usedTags.length, MAX_INLINE_USED_INFLUENCE_COUNT)}
    />
  );
}
