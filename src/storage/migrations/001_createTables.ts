/**
 * Foreign keys have no ON DELETE action: a delete lists its dependent records, so that the store and the
 * database change alike, and a missed dependent fails the transaction.
 */
export const createTables: string[] = [
  `CREATE TABLE gardens (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    tz TEXT NOT NULL,
    climateFetchedAt TEXT,
    ownSpringMedian TEXT,
    ownAutumnMedian TEXT,
    photoDirectory TEXT NOT NULL
  )`,
  `CREATE TABLE climateSummaries (
    id TEXT PRIMARY KEY NOT NULL,
    gardenId TEXT NOT NULL UNIQUE REFERENCES gardens (id),
    frostPattern TEXT NOT NULL,
    winterMinC REAL NOT NULL,
    heatDays REAL NOT NULL,
    lastSpringMedian TEXT,
    lastSpringSafe TEXT,
    firstAutumnMedian TEXT,
    firstAutumnSafe TEXT,
    seasonDays INTEGER,
    earliestFrost TEXT,
    latestFrost TEXT,
    monthlyMeanC TEXT NOT NULL,
    monthlyMeanMinC TEXT NOT NULL,
    monthlyHeatDays TEXT NOT NULL,
    yearsUsed INTEGER NOT NULL
  )`,
  `CREATE TABLE frostLogs (
    id TEXT PRIMARY KEY NOT NULL,
    gardenId TEXT NOT NULL REFERENCES gardens (id),
    date TEXT NOT NULL,
    kind TEXT NOT NULL,
    isConfirmed INTEGER NOT NULL,
    loggedDate TEXT NOT NULL
  )`,
  `CREATE TABLE beds (
    id TEXT PRIMARY KEY NOT NULL,
    gardenId TEXT NOT NULL REFERENCES gardens (id),
    name TEXT NOT NULL,
    facingDeg INTEGER NOT NULL,
    widthM REAL NOT NULL,
    lengthM REAL NOT NULL,
    monthlyEffHours TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
  `CREATE TABLE obstacles (
    id TEXT PRIMARY KEY NOT NULL,
    bedId TEXT NOT NULL REFERENCES beds (id),
    type TEXT NOT NULL,
    bearingDeg INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    heightM REAL NOT NULL,
    widthM REAL NOT NULL
  )`,
  `CREATE TABLE customCrops (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    scientificName TEXT,
    family TEXT,
    category TEXT NOT NULL,
    lifecycle TEXT NOT NULL,
    temperatureClass TEXT NOT NULL,
    defaultDtm INTEGER NOT NULL,
    germDays INTEGER NOT NULL,
    weeksIndoors INTEGER NOT NULL,
    harvestWindowDays INTEGER NOT NULL,
    frostTender INTEGER NOT NULL,
    minEffHours REAL NOT NULL
  )`,
  `CREATE TABLE seedLots (
    id TEXT PRIMARY KEY NOT NULL,
    cropId TEXT NOT NULL,
    label TEXT NOT NULL,
    sown INTEGER NOT NULL,
    germinated INTEGER NOT NULL CHECK (germinated <= sown)
  )`,
  `CREATE TABLE plantings (
    id TEXT PRIMARY KEY NOT NULL,
    bedId TEXT NOT NULL REFERENCES beds (id),
    cropId TEXT NOT NULL,
    variety TEXT,
    dtm INTEGER NOT NULL,
    germDays INTEGER NOT NULL,
    weeksIndoors INTEGER NOT NULL,
    harvestWindowDays INTEGER NOT NULL,
    frostTender INTEGER NOT NULL,
    seedLotId TEXT REFERENCES seedLots (id),
    season INTEGER NOT NULL,
    startMethod TEXT NOT NULL,
    earliestOutdoorDate TEXT,
    notes TEXT NOT NULL,
    finishedDate TEXT
  )`,
  `CREATE TABLE tasks (
    id TEXT PRIMARY KEY NOT NULL,
    plantingId TEXT NOT NULL REFERENCES plantings (id),
    kind TEXT NOT NULL,
    plannedDate TEXT NOT NULL,
    actualDate TEXT,
    notes TEXT NOT NULL,
    isSkipped INTEGER NOT NULL,
    isRescheduled INTEGER NOT NULL
  )`,
  `CREATE TABLE harvests (
    id TEXT PRIMARY KEY NOT NULL,
    plantingId TEXT NOT NULL REFERENCES plantings (id),
    date TEXT NOT NULL,
    quantity REAL NOT NULL,
    unit TEXT NOT NULL
  )`,
  `CREATE TABLE journalEntries (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL,
    text TEXT NOT NULL,
    bedId TEXT REFERENCES beds (id),
    cropId TEXT,
    photoFileNames TEXT NOT NULL
  )`,
  `CREATE TABLE identifications (
    id TEXT PRIMARY KEY NOT NULL,
    photoFileName TEXT NOT NULL,
    rank TEXT NOT NULL,
    scientificName TEXT,
    commonName TEXT,
    createdAt TEXT NOT NULL
  )`,
  'CREATE INDEX obstaclesByBed ON obstacles (bedId)',
  'CREATE INDEX plantingsByBed ON plantings (bedId)',
  'CREATE INDEX plantingsBySeedLot ON plantings (seedLotId)',
  'CREATE INDEX tasksByPlanting ON tasks (plantingId)',
  'CREATE INDEX harvestsByPlanting ON harvests (plantingId)',
  'CREATE INDEX journalEntriesByBed ON journalEntries (bedId)',
];
