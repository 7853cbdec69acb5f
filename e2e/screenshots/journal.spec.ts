import { buildBed, buildJournalEntry } from '../../test/recordBuilders';
import { LONG_NAME, LONG_NOTE } from '../support/longText';
import { pressButton, selectTab } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const openJournal = (page) => selectTab(page, 'Journal');
const filled = { sample: 'fourSeasons' } as const;

defineScreenshot('journal-filled', filled, openJournal);
defineScreenshot('journal-harvests', { ...filled, today: '2027-08-20' }, openJournal);
defineScreenshot('journal-empty', { sample: 'leeds' }, openJournal);
defineScreenshot(
  'journal-long-text',
  {
    sample: 'leeds',
    records: {
      beds: [buildBed({ name: LONG_NAME })],
      journalEntries: [buildJournalEntry({ text: LONG_NOTE, bedId: 'bed', photoFileNames: ['missing.jpg'] })],
    },
  },
  openJournal,
);
defineScreenshot('journal-no-matches', filled, async (page) => {
  await openJournal(page);
  await page.getByRole('searchbox').fill('zebra');
});
defineScreenshot('journal-editor-filled', filled, async (page) => {
  await openJournal(page);
  await pressButton(page, /^Note, Seedlings/);
});
defineScreenshot('journal-editor-photo', filled, async (page) => {
  await openJournal(page);
  await pressButton(page, /^Note, Seedlings/);
  await pressButton(page, 'Photo 1');
});
defineScreenshot('journal-editor-errors', { sample: 'leeds', camera: 'permissionDenied' }, async (page) => {
  await openJournal(page);
  await pressButton(page, 'Write your first note');
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Save');
});
