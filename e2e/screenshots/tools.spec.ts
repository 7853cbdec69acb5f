import { buildBed, buildHarvest, buildPlanting, buildTask } from '../../test/recordBuilders';
import { LONG_NAME } from '../support/longText';
import { fillField, pickDate, pressButton, selectTab, setPreviewOptions } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';
import { openTool } from '../support/tools';

const filled = { sample: 'fourSeasons', subscription: 'subscribed' } as const;
const empty = { sample: 'leeds', subscription: 'subscribed' } as const;
const longText = {
  ...empty,
  records: {
    beds: [buildBed({ name: LONG_NAME })],
    seedLots: [{ id: 'lot', cropId: 'tomato', label: LONG_NAME, sown: 100_000, germinated: 1 }],
    plantings: [
      buildPlanting({ variety: LONG_NAME, season: 2026 }),
      buildPlanting({ id: 'current', cropId: 'potato' }),
      buildPlanting({ id: 'next', cropId: 'aubergine', season: 2028 }),
    ],
    tasks: [buildTask({ plannedDate: '2026-05-04', actualDate: '2026-05-04' })],
    harvests: [buildHarvest({ date: '2026-08-01' })],
  },
};

const TOOL_TITLES = {
  rotation: 'Rotation guard',
  learned: 'Learned days',
  leaderboard: 'Variety leaderboard',
  fit: 'Fit check',
  'seed-lots': 'Seed lots',
};

for (const [state, setup] of Object.entries({ filled, empty, 'long-text': longText })) {
  defineScreenshot(`tools-overview-${state}`, setup, (page) => selectTab(page, 'Tools'));
  for (const [name, title] of Object.entries(TOOL_TITLES)) {
    defineScreenshot(`tools-${name}-${state}`, setup, (page) => openTool(page, title));
  }
}

defineScreenshot('tools-overview-locked', { sample: 'leeds' }, (page) => selectTab(page, 'Tools'));
defineScreenshot('tools-fit-locked', { sample: 'leeds' }, (page) => openTool(page, 'Fit check'));
defineScreenshot('tools-fit-autumn', filled, async (page) => {
  await openTool(page, 'Fit check');
  await pickDate(page, 'Going in on', '2027-09-20');
});

async function openLettuceLadder(page) {
  await openTool(page, 'Succession ladder');
  await pressButton(page, 'Lettuce');
}

defineScreenshot('tools-ladder-empty', empty, (page) => openTool(page, 'Succession ladder'));
defineScreenshot('tools-ladder-filled', filled, openLettuceLadder);
defineScreenshot('tools-ladder-error', empty, async (page) => {
  await openLettuceLadder(page);
  await setPreviewOptions(page, { database: 'writesFail' });
  await pressButton(page, /^Add \d+ sowings/);
});
defineScreenshot('tools-seed-lots-error', filled, async (page) => {
  await openTool(page, 'Seed lots');
  await pressButton(page, /^Tomato, Sungold, new packet/);
  await fillField(page, 'Seeds that came up', '30');
  await pressButton(page, 'Save');
});
