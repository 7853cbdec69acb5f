import { expectText, pressButton } from '../support/preview';
import { chooseBackup, downloadFile, openRecordsPage } from '../support/records';
import { defineScreenshot } from '../support/screenshots';

const filled = { sample: 'fourSeasons' } as const;

defineScreenshot('records-filled', filled, openRecordsPage);
defineScreenshot('records-fresh-install', {}, (page) => pressButton(page, 'Restore a backup'));
defineScreenshot('records-progress', filled, async (page) => {
  await openRecordsPage(page);
  await page.evaluate(() => {
    window.preview.services.archiver.createArchive = () => new Promise(() => {});
  });
  await pressButton(page, 'Save a backup');
});
defineScreenshot('records-restore-question', filled, async (page) => {
  await openRecordsPage(page);
  await chooseBackup(page, await downloadFile(page, 'Save a backup'));
  await expectText(page, 'Restore this backup?');
});
defineScreenshot('records-restore-refused', {}, async (page) => {
  await pressButton(page, 'Restore a backup');
  await chooseBackup(page, Buffer.from('not a zip'));
  await expectText(page, /not a complete zip/);
});
defineScreenshot('records-delete-question', filled, async (page) => {
  await openRecordsPage(page);
  await pressButton(page, 'Delete all data');
});
