import { groupBy } from '../../domain/records/collections';
import type { SowNowEntry, SowNowPlan } from '../../domain/sowing/sowNow';

const OPEN_GROUPS = ['lastChance', 'startIndoors', 'sowOutside', 'plantOut', 'marginal'] as const;

/** About a hundred crops are open in spring, so a group starts with its first few only. */
const COLLAPSED_ENTRY_COUNT = 5;

/** A button that hides fewer entries saves no space. */
const MIN_HIDDEN_COUNT = 2;

export type SowNowGroup = (typeof OPEN_GROUPS)[number] | 'upcoming';

export type SowNowRow =
  | { key: string; kind: 'heading'; group: SowNowGroup; entryCount: number }
  | { key: string; kind: 'entry'; entry: SowNowEntry }
  | { key: string; kind: 'expander'; group: SowNowGroup; hiddenCount: number };

function getOpenGroup({ isMarginal, isLastChance, method }: SowNowEntry): SowNowGroup {
  if (isMarginal) {
    return 'marginal';
  }
  return isLastChance ? 'lastChance' : method;
}

function listGroupRows(
  group: SowNowGroup,
  entries: readonly SowNowEntry[],
  isExpanded: boolean,
): SowNowRow[] {
  if (entries.length === 0) {
    return [];
  }
  const heading: SowNowRow = { key: group, kind: 'heading', group, entryCount: entries.length };
  const entryRows = entries.map((entry): SowNowRow => ({
    key: `crop:${entry.crop.id}`,
    kind: 'entry',
    entry,
  }));
  const hiddenCount = entries.length - COLLAPSED_ENTRY_COUNT;
  if (isExpanded || hiddenCount < MIN_HIDDEN_COUNT) {
    return [heading, ...entryRows];
  }
  const expander: SowNowRow = { key: `expander:${group}`, kind: 'expander', group, hiddenCount };
  return [heading, ...entryRows.slice(0, COLLAPSED_ENTRY_COUNT), expander];
}

/** Flattens the plan into rows for one virtualised list. */
export function listSowNowRows(
  { open, upcoming }: SowNowPlan,
  expandedGroups: readonly SowNowGroup[],
): SowNowRow[] {
  const entriesByGroup = groupBy(open, getOpenGroup);
  return [
    ...OPEN_GROUPS.flatMap((group) =>
      listGroupRows(group, entriesByGroup.get(group) ?? [], expandedGroups.includes(group)),
    ),
    ...listGroupRows('upcoming', upcoming, expandedGroups.includes('upcoming')),
  ];
}
