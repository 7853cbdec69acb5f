import { screen } from '@testing-library/react-native';
import type { TestOptions } from '../../../../test/createTestContext';
import { buildBed, buildHarvest, buildPlanting, buildTask } from '../../../../test/recordBuilders';
import { fillField, pickDate, pressButton, pressControl, renderPage } from '../../../../test/renderApp';

async function renderPlanting({ records, ...options }: TestOptions = {}) {
  const tasks = [
    buildTask({ kind: 'startIndoors', plannedDate: '2027-03-16', actualDate: '2027-03-19' }),
    buildTask({ plannedDate: '2027-05-07' }),
    buildTask({ kind: 'harvestStart', plannedDate: '2027-07-26' }),
  ];
  const context = await renderPage(
    'Planting',
    { plantingId: 'planting' },
    {
      today: '2027-05-09',
      ...options,
      records: { beds: [buildBed()], plantings: [buildPlanting()], tasks, ...records },
    },
  );
  return { context, getRecords: () => context.store.getState().records };
}

describe('a planting that is behind', () => {
  it('shows no warning while it can go outside in its window', async () => {
    await renderPlanting();

    expect(screen.queryByText(/short harvest|window has passed/)).toBeNull();
  });

  it('gives the days of harvest left to plants that are still indoors', async () => {
    await renderPlanting({ today: '2027-07-03' });

    expect(screen.getByText(/about 20 days of harvest/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Plan for/ })).toBeNull();
  });

  it('moves to the next season when it was never started', async () => {
    const tasks = [
      buildTask({ kind: 'startIndoors', plannedDate: '2027-03-16' }),
      buildTask({ plannedDate: '2027-05-04' }),
    ];
    const { getRecords } = await renderPlanting({ today: '2027-08-01', records: { tasks } });

    await pressButton('Plan for 2028');

    expect(getRecords().plantings[0]?.season).toBe(2028);
    expect(getRecords().tasks[0]?.plannedDate).toBe('2028-03-16');
  });
});

describe('tasks', () => {
  it('shows planned against actual', async () => {
    await renderPlanting();

    for (const text of ['Planned 16 March', 'Done 19 Mar', '3 days late', '2 days late']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('marks a task done with a tap, and undoes it', async () => {
    const { getRecords } = await renderPlanting();

    await pressControl('checkbox', /^Transplant/);
    expect(getRecords().tasks[1]?.actualDate).toBe('2027-05-09');
    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: /^Transplant/ })).not.toBeChecked();
  });

  it.each([
    ['Done on', '2027-05-08', { actualDate: '2027-05-08' }],
    ['Reschedule to', '2027-05-20', { plannedDate: '2027-05-20', isRescheduled: true }],
  ])('saves the date picked in "%s"', async (label, date, expected) => {
    const { getRecords } = await renderPlanting();

    await pressButton('Options for Transplant: Tomato');
    await pickDate(label, date);

    expect(getRecords().tasks[1]).toMatchObject(expected);
  });

  it('asks for the date of a task whose later stage was done before today', async () => {
    const tasks = [
      buildTask({ kind: 'startIndoors', plannedDate: '2027-03-16' }),
      buildTask({ plannedDate: '2027-05-07', actualDate: '2027-05-07' }),
    ];
    await renderPlanting({ records: { tasks } });

    await pressControl('checkbox', /^Start indoors/);

    expect(screen.getByRole('button', { name: /^Done on/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Mark done today|Reschedule to)/ })).toBeNull();
  });

  it("bounds the picker by a later task's rescheduled date", async () => {
    const tasks = [
      buildTask({ plannedDate: '2027-05-12' }),
      buildTask({ kind: 'harvestStart', plannedDate: '2027-07-01', isRescheduled: true }),
    ];
    await renderPlanting({ records: { tasks } });

    await pressButton('Options for Transplant: Tomato');
    await pressButton(/^Reschedule to/);

    expect(screen.getByTestId('date-picker').props).toMatchObject({
      minDate: '2027-05-09',
      maxDate: '2027-07-01',
    });
  });

  it('does not offer to skip a task that is no longer due', async () => {
    await renderPlanting();
    await pressButton('Options for Transplant: Tomato');
    await pressButton('Skip this task');

    await pressButton('Options for First harvest: Tomato');

    expect(screen.queryByRole('button', { name: 'Skip this task' })).toBeNull();
  });

  it('skips a task', async () => {
    await renderPlanting();

    await pressButton('Options for Transplant: Tomato');
    await pressButton('Skip this task');

    expect(screen.getByText('Skipped')).toBeOnTheScreen();
  });

  it('shows a note on its task', async () => {
    await renderPlanting();

    await pressButton('Options for Transplant: Tomato');
    await pressButton('Add a note');
    await fillField('Note', 'Canes first');
    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: /Canes first$/ })).toBeOnTheScreen();
  });

  it('leaves a task undone and says so when the write fails', async () => {
    const { context } = await renderPlanting();
    context.services.database.runTransaction = () => Promise.reject(new Error('disk full'));

    await pressControl('checkbox', /^Transplant/);

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Transplant/ })).not.toBeChecked();
  });
});

describe('harvests', () => {
  it('stores pounds as kilograms and shows them as typed', async () => {
    const { getRecords } = await renderPlanting({ settings: { units: 'imperial' } });

    await pressButton('Log a harvest');
    await fillField('Quantity', '2,5');
    await pressButton('Save');

    expect(getRecords().harvests[0]?.quantity).toBeCloseTo(1.134, 3);
    expect(screen.getByRole('button', { name: '2.5 lb, 9 May' })).toBeOnTheScreen();
  });

  it('keeps a stored weight exact when only its date is edited in the other unit system', async () => {
    const harvests = [buildHarvest({ date: '2027-05-09' })];
    const { getRecords } = await renderPlanting({ settings: { units: 'imperial' }, records: { harvests } });

    await pressButton(/^3.31 lb/);
    await pickDate('Picked on', '2027-05-08');
    await pressButton('Save');

    expect(getRecords().harvests).toMatchObject([{ quantity: 1.5, date: '2027-05-08' }]);
  });

  it('refuses a fraction of a piece', async () => {
    await renderPlanting();

    await pressButton('Log a harvest');
    await pressControl('radio', 'Pieces');
    await fillField('Quantity', '2.5');
    await pressButton('Save');

    expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();
  });

  it('totals weights and counts separately', async () => {
    const harvests = [
      buildHarvest(),
      buildHarvest({ quantity: 0.2 }),
      buildHarvest({ quantity: 2, unit: 'bunch' }),
    ];

    await renderPlanting({ records: { harvests } });

    expect(screen.getByText('1.7 kg + 2 bunches')).toBeOnTheScreen();
  });
});

describe('links to tools', () => {
  const settings = { isPro: true };

  it('opens the succession ladder with the crop of the planting', async () => {
    await renderPlanting({ settings });

    await pressButton(/^Sow in succession/);

    expect(screen.getByRole('button', { name: /^Crop: Tomato/ })).toBeOnTheScreen();
  });

  it('offers no ladder for a perennial and no leaderboard without a harvest', async () => {
    await renderPlanting({ settings, records: { plantings: [buildPlanting({ cropId: 'asparagus' })] } });

    expect(screen.queryByRole('button', { name: /^(Sow in succession|Compare varieties)/ })).toBeNull();
  });

  it('opens the leaderboard from the harvest total', async () => {
    await renderPlanting({ settings, records: { harvests: [buildHarvest()] } });

    await pressButton(/^Compare varieties/);

    expect(screen.getByText('Weight per planting')).toBeOnTheScreen();
  });

  it('marks them as paid on the free tier', async () => {
    await renderPlanting({ records: { harvests: [buildHarvest()] } });

    expect(screen.getAllByRole('button', { name: /Part of Pro$/ })).toHaveLength(2);
  });
});

describe('the planting', () => {
  it('can be finished', async () => {
    await renderPlanting();

    await pressButton(/^Finish planting/);

    expect(screen.getByText('Finished 9 May 2027')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation that counts its harvests', async () => {
    const { getRecords } = await renderPlanting({ records: { harvests: [buildHarvest()] } });

    await pressButton('Delete planting');
    expect(screen.getByText(/and 1 harvest go/)).toBeOnTheScreen();
    await pressButton('Delete');

    expect(getRecords()).toMatchObject({ plantings: [], tasks: [], harvests: [] });
  });

  it('says so when it no longer exists', async () => {
    await renderPlanting({ records: { plantings: [], tasks: [] } });

    expect(screen.getByText('This planting has been deleted')).toBeOnTheScreen();
  });
});
