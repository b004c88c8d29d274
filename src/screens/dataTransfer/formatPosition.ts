import type { TFunction } from 'i18next';
import type { ImportWarning } from '../../models/imports/ImportWarning';

/** Returns "Work.csv · Line 4", or '' for a warning about the whole file. */
export function formatPosition(
  { fileName, line, itemNumber }: ImportWarning,
  t: TFunction<'dataTransfer'>,
): string {
  return [
    fileName,
    line !== undefined && t('position.line', { number: line }),
    itemNumber !== undefined && t('position.item', { number: itemNumber }),
  ]
    .filter(Boolean)
    .join(' · ');
}
