import type { Records } from '../src/domain/records/records';
import {
  buildBed,
  buildClimateSummary,
  buildFrostLog,
  buildGarden,
  buildHarvest,
  buildJournalEntry,
  buildObstacle,
  buildPlanting,
  buildTask,
} from './recordBuilders';

export const EVERY_TABLE_PHOTOS = {
  'journal.jpg': Uint8Array.of(0xff, 0xd8, 1, 2, 3, 0xff, 0xd9),
  'identified.jpg': Uint8Array.of(0xff, 0xd8, 4, 5, 0xff, 0xd9),
};

/** At least one record in every table, with text that is awkward for SQL, JSON and CSV. */
export const EVERY_TABLE_RECORDS: Records = {
  gardens: [buildGarden({ ownSpringMedian: '04-18' })],
  climateSummaries: [buildClimateSummary()],
  frostLogs: [buildFrostLog({ id: 'frost', isConfirmed: true })],
  beds: [buildBed()],
  obstacles: [buildObstacle({ id: 'fence' })],
  customCrops: [
    {
      id: 'custom-crop',
      name: 'Grandad’s bean 🌱',
      scientificName: null,
      family: 'Fabaceae',
      category: 'vegetable',
      lifecycle: 'annual',
      temperatureClass: 'warm',
      defaultDtm: 70,
      germDays: 8,
      weeksIndoors: 0,
      harvestWindowDays: 21,
      frostTender: true,
      minEffHours: 4.5,
    },
  ],
  seedLots: [{ id: 'seed-lot', cropId: 'tomato', label: '=1+1', sown: 20, germinated: 17 }],
  plantings: [
    buildPlanting({ variety: 'Cœur de bœuf, "rosé"', seedLotId: 'seed-lot', notes: '-2 overnight' }),
    buildPlanting({ id: 'beans', cropId: 'custom-crop', weeksIndoors: 0 }),
  ],
  tasks: [
    buildTask({ id: 'sown', kind: 'startIndoors', plannedDate: '2027-02-20', actualDate: '2027-02-22' }),
    buildTask({ id: 'rescheduled', plannedDate: '2027-05-10', isRescheduled: true }),
    buildTask({ id: 'skipped', plantingId: 'beans', kind: 'directSow', isSkipped: true }),
  ],
  harvests: [buildHarvest({ id: 'harvest' })],
  journalEntries: [
    buildJournalEntry({
      id: 'note',
      text: '@home\nSlugs, again',
      bedId: 'bed',
      photoFileNames: ['journal.jpg'],
    }),
  ],
  identifications: [
    {
      id: 'identification',
      photoFileName: 'identified.jpg',
      rank: 'genus',
      scientificName: 'Rosa',
      commonName: 'Rose',
      createdAt: '2027-02-01T10:00:00.000Z',
    },
  ],
};
