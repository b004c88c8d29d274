import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EffortBars } from '../../components/artwork/EffortBars';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EFFORTS, type Effort } from '../../models/task';

interface EffortControlProps {
  value: Effort;
  onChange: (effort: Effort) => void;
}

export function EffortControl({ value, onChange }: EffortControlProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  return (
    <SegmentedControl
      accessibilityLabel={t('editor.effort')}
      options={EFFORTS.map((effort) => ({
        value: effort,
        label: t(`common:efforts.${effort}`),
        leading: <EffortBars effort={effort} />,
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
