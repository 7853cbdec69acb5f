import type { Bed, Obstacle } from '../src/domain/records/bed';
import type { ClimateSummary, FrostLog, Garden } from '../src/domain/records/garden';
import type { JournalEntry } from '../src/domain/records/journalEntry';
import type { Harvest, Planting, Task } from '../src/domain/records/planting';
import { createRecordId } from '../src/domain/records/recordId';

// The default ids link the defaults: a task belongs to `buildPlanting()`, which is in `buildBed()`.

export function buildGarden(overrides: Partial<Garden> = {}): Garden {
  return {
    id: 'garden',
    name: 'London, England',
    lat: 51.5,
    lon: -0.12,
    tz: 'Europe/London',
    climateFetchedAt: '2027-01-01T12:00:00.000Z',
    ownSpringMedian: null,
    ownAutumnMedian: null,
    photoDirectory: 'photos',
    ...overrides,
  };
}

export function buildClimateSummary(overrides: Partial<ClimateSummary> = {}): ClimateSummary {
  return {
    id: 'climate',
    gardenId: 'garden',
    frostPattern: 'regular',
    winterMinC: -7,
    heatDays: 3,
    lastSpringMedian: '04-20',
    lastSpringSafe: '05-04',
    firstAutumnMedian: '10-25',
    firstAutumnSafe: '10-11',
    seasonDays: 188,
    earliestFrost: '10-01',
    latestFrost: '05-15',
    monthlyMeanC: [5, 5, 7, 10, 13, 16, 18, 18, 15, 11, 8, 5],
    monthlyMeanMinC: [2, 2, 3, 5, 8, 11, 13, 13, 11, 8, 4, 2],
    monthlyHeatDays: [0, 0, 0, 0, 0, 1, 1, 1, 0, 0, 0, 0],
    yearsUsed: 30,
    ...overrides,
  };
}

export function buildFrostLog(overrides: Partial<FrostLog> = {}): FrostLog {
  return {
    id: createRecordId(),
    gardenId: 'garden',
    date: '2026-04-26',
    kind: 'spring',
    isConfirmed: false,
    loggedDate: '2027-01-01',
    ...overrides,
  };
}

export function buildBed(overrides: Partial<Bed> = {}): Bed {
  return {
    id: 'bed',
    gardenId: 'garden',
    name: 'Kitchen bed',
    facingDeg: 180,
    widthM: 2.4,
    lengthM: 1.2,
    monthlyEffHours: [1.8, 3.14, 5.0, 7.24, 9.02, 9.91, 9.55, 8.07, 5.95, 3.84, 2.19, 1.49],
    updatedAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildObstacle(overrides: Partial<Obstacle> = {}): Obstacle {
  return {
    id: createRecordId(),
    bedId: 'bed',
    type: 'fence',
    bearingDeg: 270,
    distanceM: 1,
    heightM: 3,
    widthM: 6,
    ...overrides,
  };
}

export function buildPlanting(overrides: Partial<Planting> = {}): Planting {
  return {
    id: 'planting',
    bedId: 'bed',
    cropId: 'tomato',
    variety: null,
    dtm: 80,
    germDays: 7,
    weeksIndoors: 6,
    harvestWindowDays: 30,
    frostTender: true,
    seedLotId: null,
    season: 2027,
    startMethod: 'seed',
    earliestOutdoorDate: null,
    notes: '',
    finishedDate: null,
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: createRecordId(),
    plantingId: 'planting',
    kind: 'transplant',
    plannedDate: '2027-05-04',
    actualDate: null,
    notes: '',
    isSkipped: false,
    isRescheduled: false,
    ...overrides,
  };
}

export function buildHarvest(overrides: Partial<Harvest> = {}): Harvest {
  return {
    id: createRecordId(),
    plantingId: 'planting',
    date: '2027-08-01',
    quantity: 1.5,
    unit: 'kg',
    ...overrides,
  };
}

export function buildJournalEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    id: createRecordId(),
    date: '2027-03-01',
    text: 'Mulched the bed.',
    bedId: null,
    cropId: null,
    photoFileNames: [],
    ...overrides,
  };
}
