import { toIsoDate, type IsoDate } from '../../../domain/dates/isoDate';
import type { Identification } from '../../../domain/records/identification';
import { i18n } from '../../../i18n/i18n';
import { formatDayOrFullDate } from '../../../shared/format/dateText';

/** An answer without an English name leads with its scientific name, and does not repeat it. */
export function getAnswerNames({ commonName, scientificName }: Identification) {
  const name = commonName ?? scientificName ?? i18n.t('identify:result.notSure');
  return { name, secondaryName: scientificName === name ? null : scientificName };
}

export function formatAnswerDate({ createdAt }: Identification, today: IsoDate): string {
  return formatDayOrFullDate(toIsoDate(new Date(createdAt)), today);
}
