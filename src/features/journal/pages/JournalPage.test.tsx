import { screen } from '@testing-library/react-native';
import {
  buildBed,
  buildFrostLog,
  buildHarvest,
  buildJournalEntry,
  buildPlanting,
  buildTask,
} from '../../../../test/recordBuilders';
import { fillField, pressButton, pressControl, renderPage } from '../../../../test/renderApp';

const records = {
  beds: [buildBed(), buildBed({ id: 'herbs', name: 'Herb pots' })],
  plantings: [buildPlanting({ variety: 'Cœur de bœuf' })],
  tasks: [
    buildTask({ actualDate: '2027-05-06' }),
    buildTask({ kind: 'harvestStart', actualDate: '2027-08-01' }),
    buildTask({ kind: 'lastSow' }),
  ],
  harvests: [buildHarvest({ date: '2027-08-01' })],
  frostLogs: [buildFrostLog({ date: '2027-04-26' })],
  journalEntries: [
    buildJournalEntry({ date: '2027-06-01', text: 'Aphids on the basil', bedId: 'herbs', cropId: 'basil' }),
  ],
};

const renderJournal = (options = {}) =>
  renderPage('Journal', undefined, { today: '2027-08-10', records, ...options });

const ITEM_KIND = /\b(Note|Harvested|Transplanted|First harvest|Last safe sow|Spring frost)(?=,|$)/;

function listItemKinds() {
  const items = screen.queryAllByRole('button', { name: ITEM_KIND });
  return items.map((item) => ITEM_KIND.exec(item.props.accessibilityLabel)[1]);
}

describe('JournalPage', () => {
  it('invites the first note when nothing has happened', async () => {
    await renderJournal({ records: {} });

    expect(screen.getByRole('button', { name: 'Write your first note' })).toBeOnTheScreen();
  });

  it('lists what happened once each, latest first', async () => {
    await renderJournal();

    expect(listItemKinds()).toEqual(['Harvested', 'Note', 'Transplanted', 'Spring frost']);
  });

  it('filters by bed', async () => {
    await renderJournal();

    await pressButton('All beds');
    await pressControl('radio', 'Herb pots');

    expect(listItemKinds()).toEqual(['Note']);
  });

  it('filters by crop', async () => {
    await renderJournal();

    await pressButton('All crops');
    await pressControl('radio', 'Tomato');

    expect(listItemKinds()).toEqual(['Harvested', 'Transplanted']);
  });

  it.each([
    [' APHIDS ', ['Note']],
    ['coeur kitchen', ['Harvested', 'Transplanted']],
    ['frost', ['Spring frost']],
  ])('finds %p', async (text, expectedKinds) => {
    await renderJournal();

    await fillField('Search the journal', text);

    expect(listItemKinds()).toEqual(expectedKinds);
  });

  it('finds bought plants by the words on their tile', async () => {
    const plantings = [buildPlanting({ startMethod: 'boughtPlants' })];
    const tasks = [buildTask({ kind: 'directSow', actualDate: '2027-05-06' })];
    await renderJournal({ records: { ...records, plantings, tasks } });

    await fillField('Search the journal', 'planted out');

    expect(screen.getByRole('button', { name: /Planted out/ })).toBeOnTheScreen();
  });

  it('offers a way back when nothing matches', async () => {
    await renderJournal();
    await fillField('Search the journal', 'zebra');

    await pressButton('Show everything');

    expect(listItemKinds()).toHaveLength(4);
  });
});
