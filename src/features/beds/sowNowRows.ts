import { groupBy } from '../../domain/records/collections';
import type { SowNowEntry, SowNowPlan } from '../../domain/sowing/sowNow';

const OPEN_GROUPS = ['lastChance', 'startIndoors', 'sowOutside', 'plantOut'] as const;
const MAX_UPCOMING_COUNT = 8;

export type SowNowGroup = (typeof OPEN_GROUPS)[number] | 'upcoming';

export type SowNowRow =
  | { key: string; kind: 'heading'; group: SowNowGroup; entryCount: number }
  | { key: string; kind: 'entry'; entry: SowNowEntry };

function listGroupRows(group: SowNowGroup, entries: readonly SowNowEntry[] = []): SowNowRow[] {
  const entryRows = entries.map((entry): SowNowRow => ({
    key: `crop:${entry.crop.id}`,
    kind: 'entry',
    entry,
  }));
  return entries.length === 0
    ? []
    : [{ key: group, kind: 'heading', group, entryCount: entries.length }, ...entryRows];
}

/** Flattens the plan into headings and entries for one virtualised list. */
export function listSowNowRows({ open, upcoming }: SowNowPlan): SowNowRow[] {
  const entriesByGroup = groupBy(open, (entry) => (entry.isLastChance ? 'lastChance' : entry.method));
  return [
    ...OPEN_GROUPS.flatMap((group) => listGroupRows(group, entriesByGroup.get(group))),
    ...listGroupRows('upcoming', upcoming.slice(0, MAX_UPCOMING_COUNT)),
  ];
}
