import { buildBed } from '../../../test/recordBuilders';
import { buildClimate } from '../../../test/sowing/sowingBuilders';
import { CROP_CATALOG } from '../../domain/crops/cropCatalog';
import { buildSowNowPlan } from '../../domain/sowing/sowNow';
import { listSowNowRows, type SowNowRow } from './sowNowRows';

const plan = buildSowNowPlan(
  { climate: buildClimate(), season: 2027 },
  CROP_CATALOG,
  [buildBed()],
  '2027-04-20',
);

function countEntries(rows: readonly SowNowRow[], method: string): number {
  return rows.filter(
    (row) =>
      row.kind === 'entry' &&
      plan.open.includes(row.entry) &&
      row.entry.method === method &&
      !row.entry.isLastChance &&
      !row.entry.isMarginal,
  ).length;
}

describe('listSowNowRows', () => {
  it('orders the groups by urgency, with marginal crops after the suited ones', () => {
    const groups = listSowNowRows(plan, []).flatMap((row) => (row.kind === 'heading' ? [row.group] : []));

    expect(groups).toEqual(['lastChance', 'startIndoors', 'sowOutside', 'plantOut', 'marginal', 'upcoming']);
  });

  it('shows five entries of a long group', () => {
    expect(countEntries(listSowNowRows(plan, []), 'sowOutside')).toBe(5);
  });

  it('expands only the requested group', () => {
    const rows = listSowNowRows(plan, ['sowOutside']);

    expect(countEntries(rows, 'sowOutside')).toBeGreaterThan(20);
    expect(countEntries(rows, 'startIndoors')).toBe(5);
  });
});
