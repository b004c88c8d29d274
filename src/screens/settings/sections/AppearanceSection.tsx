import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { APPEARANCES } from '../../../store/preferences';

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation('settings');
  const { preferences } = useServices();
  const runAction = useAction();
  const selectedAppearance = useStore(preferences, (state) => state.appearance);

  return (
    <>
      <SectionLabel label={t('sections.appearance')} />
      <SegmentedControl
        accessibilityLabel={t('sections.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`appearances.${value}`) }))}
        value={selectedAppearance}
        onChange={(appearance) => runAction(() => preferences.update({ appearance }))}
      />
    </>
  );
}
