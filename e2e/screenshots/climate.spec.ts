import { buildClimateSummary, buildFrostLog, buildGarden } from '../../test/recordBuilders';
import { openFrost, openZoneCard } from '../support/climatePages';
import { expectText, pickDate, pressButton } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const recordsWithoutClimate = { gardens: [buildGarden({ climateFetchedAt: null })] };

const frostLogs = [
  buildFrostLog({ date: '2027-02-03', loggedDate: '2027-02-03' }),
  buildFrostLog({ date: '2026-10-28', kind: 'autumn' }),
  buildFrostLog({ date: '2026-04-26' }),
  buildFrostLog({ date: '2026-04-09' }),
];

for (const sample of ['leeds', 'canberra', 'singapore'] as const) {
  defineScreenshot(`zone-card-${sample}`, { sample }, openZoneCard);
  defineScreenshot(`frost-${sample}`, { sample }, openFrost);
}

// The id replaces the sample garden's own summary.
const yearRoundSummary = buildClimateSummary({
  id: 'garden',
  frostPattern: 'yearRound',
  lastSpringMedian: '06-02',
  lastSpringSafe: '06-19',
  firstAutumnMedian: '09-12',
  firstAutumnSafe: '08-27',
});
defineScreenshot(
  'frost-every-month',
  { sample: 'tromso', records: { climateSummaries: [yearRoundSummary] } },
  openFrost,
);

defineScreenshot(
  'zone-card-imperial',
  { sample: 'minneapolis', settings: { units: 'imperial' } },
  openZoneCard,
);

defineScreenshot('zone-card-no-climate', { records: recordsWithoutClimate }, openZoneCard);

defineScreenshot('zone-card-loading', { records: recordsWithoutClimate, climate: 'slow' }, async (page) => {
  await openZoneCard(page);
  await pressButton(page, 'Fetch climate data');
});

defineScreenshot(
  'zone-card-no-connection',
  { records: recordsWithoutClimate, climate: 'refusing' },
  async (page) => {
    await openZoneCard(page);
    await pressButton(page, 'Fetch climate data');
    await expectText(page, 'Needs a connection');
  },
);

defineScreenshot('frost-logged', { sample: 'leeds', today: '2027-05-02', records: { frostLogs } }, openFrost);

defineScreenshot('frost-log-menu', { sample: 'leeds', records: { frostLogs } }, async (page) => {
  await openFrost(page);
  await pressButton(page, /^3 February 2027/);
});

defineScreenshot('frost-log-form', { sample: 'leeds' }, async (page) => {
  await openFrost(page);
  await pressButton(page, 'Log a frost');
});

defineScreenshot('frost-own-dates-error', { sample: 'leeds' }, async (page) => {
  await openFrost(page);
  await pressButton(page, 'Enter local dates');
  await pickDate(page, 'Usual last spring frost', '2027-10-01');
  await pressButton(page, 'Save');
});

defineScreenshot('frost-help', { sample: 'leeds' }, async (page) => {
  await openFrost(page);
  await pressButton(page, 'About frost dates');
});
