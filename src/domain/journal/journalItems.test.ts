import fc from 'fast-check';
import { buildHarvest, buildJournalEntry, buildTask } from '../../../test/recordBuilders';
import { EMPTY_RECORDS } from '../records/records';
import { listJournalDays } from './journalItems';

const DATE = '2027-07-01';

function listItemTypes(records) {
  return listJournalDays({ ...EMPTY_RECORDS, ...records }).flatMap((day) =>
    day.items.map(({ type }) => type),
  );
}

it('lists each date once, the latest first', () => {
  const date = fc
    .date({ min: new Date('0001-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
    .map((instant) => instant.toISOString().slice(0, 10));

  fc.assert(
    fc.property(fc.array(date), (dates) => {
      const journalEntries = dates.map((entryDate) => buildJournalEntry({ date: entryDate }));

      const days = listJournalDays({ ...EMPTY_RECORDS, journalEntries });

      expect(days.map((day) => day.date)).toEqual([...new Set(dates)].sort().reverse());
    }),
  );
});

it('leaves out a first-harvest task that repeats a harvest of its day', () => {
  const harvests = [buildHarvest({ plantingId: 'a', date: DATE })];
  const tasks = [buildTask({ plantingId: 'a', kind: 'harvestStart', actualDate: DATE })];

  expect(listItemTypes({ harvests, tasks })).toEqual(['harvest']);
});

it("keeps a first-harvest task beside another planting's harvest", () => {
  const harvests = [buildHarvest({ plantingId: 'a', date: DATE })];
  const tasks = [buildTask({ plantingId: 'b', kind: 'harvestStart', actualDate: DATE })];

  expect(listItemTypes({ harvests, tasks })).toEqual(['harvest', 'task']);
});
