import type { Page } from '@playwright/test';
import { buildFrostLog, buildGarden, buildPlanting, buildTask } from '../../test/recordBuilders';
import { chooseTown } from '../support/location';
import { pressButton } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const LONG_NAME = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch, Anglesey, Wales';

function openSettingsRow(rowName: RegExp) {
  return async (page: Page) => {
    await pressButton(page, 'Settings');
    await pressButton(page, rowName);
  };
}

defineScreenshot('settings-filled', { sample: 'leeds' }, (page) => pressButton(page, 'Settings'));
defineScreenshot(
  'settings-long-text',
  { sample: 'leeds', subscription: 'subscribed', records: { gardens: [buildGarden({ name: LONG_NAME })] } },
  (page) => pressButton(page, 'Settings'),
);
defineScreenshot('settings-reminder-hour', { sample: 'leeds' }, openSettingsRow(/^Daily reminder/));
defineScreenshot('privacy', { sample: 'leeds' }, openSettingsRow(/^Privacy/));
defineScreenshot('credits', { sample: 'leeds' }, openSettingsRow(/^Credits/));
defineScreenshot(
  'relocation-filled',
  {
    sample: 'leeds',
    records: {
      gardens: [buildGarden({ ownSpringMedian: '04-20' })],
      frostLogs: [buildFrostLog()],
      plantings: [buildPlanting({ bedId: 'kitchen-bed' })],
      tasks: [buildTask()],
    },
  },
  async (page) => {
    await openSettingsRow(/^Garden location/)(page);
    await chooseTown(page, 'edinburgh', 'Edinburgh, Scotland, United Kingdom');
  },
);
