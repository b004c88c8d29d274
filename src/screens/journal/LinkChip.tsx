import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoodFace } from '../../components/artwork/MoodFace';
import { Chip, type ChipProps } from '../../components/Chip';
import type { EntryLink } from '../../models/journalEntry';
import { getLinkIcon } from './getLinkIcon';
import { useLinkLabel } from './useLinkLabel';

interface LinkChipProps extends Pick<ChipProps, 'size' | 'onPress'> {
  link: EntryLink;
}

export function LinkChip({ link, ...chipProps }: LinkChipProps): ReactNode {
  const { t } = useTranslation('journal');
  const label = useLinkLabel(link);
  return (
    <Chip
      {...chipProps}
      label={label}
      accessibilityLabel={link.target === null ? label : t('links.open', { name: label })}
      icon={getLinkIcon(link)}
      leading={
        link.kind === 'checkIn' && link.target && <MoodFace mood={link.target.mood} size={18} />
      }
    />
  );
}
