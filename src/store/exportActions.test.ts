import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { createTestContext } from '../../test/createTestContext';
import { EVERY_TABLE_RECORDS } from '../../test/everyTableRecords';
import { buildJournalEntry, buildTask } from '../../test/recordBuilders';
import { buildBedDeletion } from '../domain/plantings/deletions';
import { TABLE_NAMES } from '../domain/records/records';
import { commitChanges } from './commitChanges';
import { exportCsv } from './exportActions';
import { loadStoredState } from './loadActions';

async function exportFile(context, onProgress = () => {}) {
  await exportCsv(context, onProgress);
  return Buffer.from(context.services.fileSharer.sharedFiles.at(-1).bytes);
}

async function exportRows(context) {
  return parse(await exportFile(context), { bom: true, columns: true, record_delimiter: '\r\n' });
}

async function exportRow(id, records = EVERY_TABLE_RECORDS) {
  const rows = await exportRows(await createTestContext({ records }));
  return rows.find((row) => row.id === id);
}

/** Undoes the export's two conversions: the apostrophe before a formula, and SQLite's 0 and 1 as words. */
function convertToStoredText(cell) {
  return { true: '1', false: '0' }[cell] ?? cell.replace(/^'(?=[=+\-@])/, '');
}

describe('exportCsv', () => {
  it('acceptance check 10: shares tasks, plantings, harvests and frost logs on the free plan', async () => {
    const rows = await exportRows(
      await createTestContext({ records: EVERY_TABLE_RECORDS, settings: { isPro: false } }),
    );

    expect(rows.map((row) => row.record_type)).toEqual([
      ...['garden', 'climate_summary', 'frost_log', 'bed', 'obstacle', 'custom_crop', 'seed_lot'],
      ...['planting', 'planting', 'task', 'task', 'task', 'harvest', 'journal_entry', 'identification'],
    ]);
  });

  it('matches the database row for row and column for column', async () => {
    const context = await createTestContext({ records: EVERY_TABLE_RECORDS });
    const tables = await Promise.all(
      TABLE_NAMES.map((name) => context.services.database.selectRows(`SELECT * FROM ${name} ORDER BY rowid`)),
    );
    const storedRows = tables.flat();

    const rows = await exportRows(context);

    expect(rows).toHaveLength(storedRows.length);
    storedRows.forEach((storedRow, index) => {
      for (const [column, value] of Object.entries(storedRow)) {
        const header = column.replace(/[A-Z]/g, '_$&').toLowerCase();
        expect([header, convertToStoredText(rows[index][header])]).toEqual([header, String(value ?? '')]);
      }
    });
  });

  it('gives a task both dates and the names of its bed and crop', async () => {
    expect(await exportRow('sown')).toMatchObject({
      planned_date: '2027-02-20',
      actual_date: '2027-02-22',
      bed_name: 'Kitchen bed',
      crop_name: 'Tomato',
    });
  });

  it('keeps accents and quotes in a variety', async () => {
    expect((await exportRow('planting')).variety).toBe('Cœur de bœuf, "rosé"');
  });

  it.each(['-2 overnight', '=SUM(A1)', '+44', '@home', '=1\n+2'])(
    'marks the note %p as text',
    async (text) => {
      const row = await exportRow('note', { journalEntries: [buildJournalEntry({ id: 'note', text })] });

      expect(row.text).toBe(`'${text}`);
    },
  );

  it('leaves a negative number a number', async () => {
    expect((await exportRow('garden')).lon).toBe('-0.12');
  });

  it('starts with a UTF-8 byte order mark', async () => {
    expect([...(await exportFile(await createTestContext())).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('returns any note unchanged but for the apostrophe', async () => {
    const texts = fc.sample(fc.string({ unit: fc.constantFrom(...'a é🌱",;\n\r\t=+-@') }), 250);
    const context = await createTestContext({
      records: { journalEntries: texts.map((text) => buildJournalEntry({ text })) },
    });

    const rows = (await exportRows(context)).filter((row) => row.record_type === 'journal_entry');

    expect(rows.map((row) => row.text.replace(/^'/, ''))).toEqual(texts);
  });

  it('has no row of a deleted bed after a restart', async () => {
    const context = await createTestContext({ records: EVERY_TABLE_RECORDS });
    await commitChanges(context, ({ records }) => buildBedDeletion(records, 'bed'));
    await loadStoredState(context);

    const rows = await exportRows(context);

    expect(rows.filter((row) => row.bed_id || row.planting_id || row.record_type === 'bed')).toEqual([]);
  });

  it('reports rising progress that ends at 1', async () => {
    const tasks = Array.from({ length: 450 }, () => buildTask());
    const fractions = [];

    await exportFile(await createTestContext({ records: { ...EVERY_TABLE_RECORDS, tasks } }), (fraction) =>
      fractions.push(fraction),
    );

    expect(fractions).toEqual([...new Set(fractions)].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });
});
