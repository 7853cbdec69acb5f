import { act, screen } from '@testing-library/react-native';
import type { TestOptions } from '../../../../test/createTestContext';
import {
  buildBed,
  buildClimateSummary,
  buildHarvest,
  buildPlanting,
  buildTask,
} from '../../../../test/recordBuilders';
import { fillField, pickDate, pressButton, pressControl, renderPage } from '../../../../test/renderApp';
import { DESERT_CLIMATE } from '../../../../test/sowing/sowingBuilders';
import type { PlantingEditorParams } from '../../../shared/navigation/routes';
import { refillReminders } from '../../../store/reminderSync';

const TOMATO = { bedId: 'bed', cropId: 'tomato' };
const BEDS = [
  buildBed(),
  buildBed({ id: 'patio', name: 'Patio' }),
  buildBed({ id: 'shady', name: 'North wall', monthlyEffHours: Array(12).fill(1) }),
];

async function renderEditor(params: PlantingEditorParams, options: TestOptions = {}) {
  const context = await renderPage('PlantingEditor', params, {
    ...options,
    records: { beds: BEDS, ...options.records },
  });
  return { context, getRecords: () => context.store.getState().records };
}

describe('a new planting', () => {
  it('needs only Save when it is opened with a bed and a crop', async () => {
    const { getRecords } = await renderEditor(TOMATO);

    await pressButton('Save');

    expect(getRecords().plantings).toMatchObject([{ ...TOMATO, dtm: 80, season: 2027 }]);
    expect(getRecords().tasks).toHaveLength(4);
    expect(screen.queryByText('New planting')).toBeNull();
  });

  it('updates its dates as a timing is typed', async () => {
    await renderEditor(TOMATO);
    expect(screen.getByLabelText('First harvest, 23 July')).toBeOnTheScreen();

    await fillField('Days to maturity', ' 70 ');

    expect(screen.getByLabelText('First harvest, 13 July')).toBeOnTheScreen();
  });

  it('names the range of an invalid timing and saves nothing', async () => {
    const { getRecords } = await renderEditor(TOMATO);

    await fillField('Days to maturity', '366');
    await pressButton('Save');

    expect(screen.getByText('Enter a number from 1 to 365.')).toBeOnTheScreen();
    expect(screen.getByText('Start indoors · 16 Mar')).toBeOnTheScreen();
    expect(getRecords().plantings).toEqual([]);
  });

  it('asks for a bed when the garden has several', async () => {
    await renderEditor({ cropId: 'tomato' });

    await pressButton('Save');

    expect(screen.getAllByText('Choose a bed.')).not.toHaveLength(0);
  });

  it('warns about a shady bed', async () => {
    await renderEditor({ ...TOMATO, bedId: 'shady' });

    expect(screen.getByText('Too shady')).toBeOnTheScreen();
  });

  it.each([
    ['2027-03-01', 'Bright enough'],
    ['2027-09-02', 'Too shady'],
  ])('judges the light of the window that it plans on %s', async (today, expectedVerdict) => {
    const { monthlyMeanC, monthlyMeanMinC, monthlyHeatDays } = DESERT_CLIMATE;
    const climateSummary = buildClimateSummary({
      monthlyMeanC,
      monthlyMeanMinC,
      monthlyHeatDays,
      winterMinC: 0,
      lastSpringMedian: '01-10',
      lastSpringSafe: '02-01',
      firstAutumnMedian: '12-20',
      firstAutumnSafe: '12-05',
    });
    const autumnShadedBed = buildBed({ monthlyEffHours: [8, 8, 8, 8, 8, 8, 8, 1, 1, 1, 1, 1] });

    await renderEditor(TOMATO, {
      today,
      records: { beds: [autumnShadedBed], climateSummaries: [climateSummary] },
    });

    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
  });

  it('fills the timings from a crop chosen among cropIds', async () => {
    await renderEditor({ bedId: 'bed', cropIds: ['carrot', 'pea'] });
    expect(screen.queryByText('Tomato')).toBeNull();

    await pressControl('radio', /^Carrot/);

    expect(screen.getByLabelText('Days to maturity')).toHaveDisplayValue('70');
  });

  it('opens the custom crop form with the given name', async () => {
    await renderEditor({ customCrop: { name: 'Oca', scientificName: 'Oxalis tuberosa' } });

    expect(screen.getByLabelText('Crop name')).toHaveDisplayValue('Oca');
  });

  it('starts from bought plants once it is too late for seed', async () => {
    await renderEditor(TOMATO, { today: '2027-06-10' });

    expect(screen.getByLabelText('Transplant, Today')).toBeOnTheScreen();
    expect(screen.getByText(/too late to raise it from seed/)).toBeOnTheScreen();
  });

  it('warns about a crop that the summer is too cool for', async () => {
    await renderEditor({ bedId: 'bed', cropId: 'okra' });

    expect(screen.getByText('Needs a greenhouse here')).toBeOnTheScreen();
  });

  it('plants garlic instead of sowing it', async () => {
    await renderEditor({ bedId: 'bed', cropId: 'garlic' });

    expect(screen.getByLabelText(/^Plant out, /)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Last planting, /)).toBeOnTheScreen();
    expect(screen.queryByText('From seed')).toBeNull();
  });

  it('offers bought plants and the days of harvest left after a late start', async () => {
    await renderEditor(TOMATO, { today: '2027-05-15' });
    await pressControl('radio', 'From seed');
    expect(screen.getByText(/about 20 days of harvest/)).toBeOnTheScreen();

    await pressButton('Buy plants instead');

    expect(screen.getByLabelText('Transplant, Today')).toBeOnTheScreen();
    expect(screen.queryByText(/^No window this year/)).toBeNull();
  });

  it('is not saved in a season whose window has closed', async () => {
    const { getRecords } = await renderEditor(TOMATO, { today: '2027-09-01' });
    expect(screen.getByText('Planned for 2028')).toBeOnTheScreen();

    await pressControl('radio', '2027');
    await pressButton('Save');

    expect(screen.getByText(/too late in the season/)).toBeOnTheScreen();
    expect(getRecords().plantings).toEqual([]);
  });

  it('records the date of a past sowing', async () => {
    const { getRecords } = await renderEditor(TOMATO);

    await pressControl('radio', 'Already sown');
    await pickDate('Sown indoors on', '2027-02-20');
    await pressButton('Save');

    expect(getRecords().tasks[0]).toMatchObject({ kind: 'startIndoors', actualDate: '2027-02-20' });
  });

  it('keeps the form when the write fails', async () => {
    const { context, getRecords } = await renderEditor(TOMATO);
    context.services.database.runTransaction = () => Promise.reject(new Error('disk full'));

    await fillField('Variety', 'Sungold');
    await pressButton('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Variety')).toHaveDisplayValue('Sungold');
    expect(getRecords().plantings).toEqual([]);
  });

  it('gives the reason for reminders and asks for permission with the first tasks', async () => {
    const { context } = await renderEditor(TOMATO);
    context.services.reminderScheduler.permission = 'denied';
    await act(() => refillReminders(context));

    await pressButton('Save');
    expect(screen.getByText(/One notification at 08:00/)).toBeOnTheScreen();
    await pressButton('Turn on reminders');

    expect(context.services.reminderScheduler.getPendingNotifications()).not.toEqual([]);
  });

  it.each([
    [{ beds: [] }, 'Add a bed'],
    [{ climateSummaries: [] }, 'Fetch climate data'],
  ])('with %j, offers "%s" in place of the form', async (records, name) => {
    await renderEditor({}, { records });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('with a planting from last season', () => {
  const records = {
    plantings: [buildPlanting({ season: 2026, variety: 'Sungold', seedLotId: 'lot' })],
    tasks: [buildTask({ plannedDate: '2026-05-04', actualDate: '2026-05-10', notes: 'Windy' })],
    harvests: [buildHarvest({ date: '2026-07-15' })],
    seedLots: [{ id: 'lot', cropId: 'tomato', label: 'Spring packet', sown: 20, germinated: 18 }],
  };
  const paidOptions = { records, settings: { isPro: true } };

  it('keeps its actual dates, task notes and seed lot through an edit on the free tier', async () => {
    const { getRecords } = await renderEditor({ plantingId: 'planting' }, { records });

    await fillField('Variety', 'Marmande');
    await pressButton('Save');

    expect(getRecords().plantings).toMatchObject([{ variety: 'Marmande', season: 2026, seedLotId: 'lot' }]);
    expect(getRecords().tasks).toEqual(records.tasks);
  });

  it('repeats it this season', async () => {
    const { getRecords } = await renderEditor({ repeatPlantingId: 'planting' }, { records });

    await pressButton('Save');

    expect(getRecords().plantings[1]).toMatchObject({ variety: 'Sungold', season: 2027 });
  });

  it('shows no paid advice on the free tier', async () => {
    await renderEditor({ repeatPlantingId: 'planting' }, { records });

    expect(screen.queryByText(/grew here|In your garden/)).toBeNull();
  });

  it('names the rotation conflict and suggests only a clear, bright bed', async () => {
    await renderEditor({ bedId: 'bed', cropId: 'potato' }, paidOptions);
    expect(screen.getByText(/^Tomato grew here in 2026/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'North wall' })).toBeNull();

    await pressButton('Patio');

    expect(screen.queryByText(/grew here/)).toBeNull();
  });

  it('opens Rotation guard from the warning', async () => {
    await renderEditor({ bedId: 'bed', cropId: 'potato' }, paidOptions);

    await pressButton('Open Rotation guard');

    expect(screen.getByText('Beds in the clear')).toBeOnTheScreen();
  });

  it('opens Seed lots for a crop without a lot', async () => {
    await renderEditor({ bedId: 'bed', cropId: 'potato' }, paidOptions);

    await pressButton(/^Seed lot:/);

    expect(screen.getByRole('button', { name: 'Add a seed lot' })).toBeOnTheScreen();
  });

  it("offers the variety's learned days to maturity", async () => {
    await renderEditor(TOMATO, paidOptions);

    await fillField('Variety', 'sungold');
    await pressButton('Use 66 days');

    expect(screen.getByLabelText('Days to maturity')).toHaveDisplayValue('66');
  });

  it('saves the chosen seed lot', async () => {
    const { getRecords } = await renderEditor(TOMATO, paidOptions);

    await pressButton('Seed lot: None');
    await pressControl('radio', /^Spring packet/);
    await pressButton('Save');

    expect(getRecords().plantings[1]?.seedLotId).toBe('lot');
  });
});
