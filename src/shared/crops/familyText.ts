import { isCropFamily } from '../../domain/crops/cropFamilies';
import { i18n } from '../../i18n/i18n';

/** Returns the gardener's name for a family, such as "Cabbage family", or the botanical name if it has none. */
export function formatFamily(family: string): string {
  return isCropFamily(family) ? i18n.t(`family.${family}`, { ns: 'crops' }) : family;
}
