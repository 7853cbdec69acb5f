import { fireEvent, screen } from '@testing-library/react-native';
import { FROST_FREE, RARE_FROST, SOUTHERN_FROST } from '../../../../test/climateSummaries';
import {
  buildBed,
  buildClimateSummary,
  buildFrostLog,
  buildGarden,
  buildPlanting,
  buildTask,
} from '../../../../test/recordBuilders';
import { pickDate, pressButton, pressControl, renderPage } from '../../../../test/renderApp';
import type { ClimateSummary } from '../../../domain/records/garden';
import type { Records } from '../../../domain/records/records';

function renderFrostPage(records: Partial<Records> = {}, today = '2027-03-01') {
  return renderPage('Frost', undefined, { records, today });
}

function renderClimate(summary: Partial<ClimateSummary>, lat = 51.5) {
  return renderFrostPage({
    gardens: [buildGarden({ lat })],
    climateSummaries: [buildClimateSummary(summary)],
  });
}

function expectSpringDates(median: string, safe: string) {
  expect(screen.getByLabelText(`Last spring frost: even money ${median}, safe ${safe}`)).toBeOnTheScreen();
}

async function openLogForm(date: string) {
  await pressButton('Log a frost');
  await pickDate('Date of the frost', date);
}

async function logFrost(date: string) {
  await openLogForm(date);
  await pressButton('Save');
}

describe('the dates', () => {
  it('acceptance check 4: include a spring safe date after the even-money date', async () => {
    await renderFrostPage({}, '2027-04-24');

    expectSpringDates('20 April', '4 May');
    expect(screen.getByText('Safe in 10 days')).toBeOnTheScreen();
  });

  it.each([
    [{ winterMinC: -20 }, 51.5, /within a week or two/],
    [{ winterMinC: -7 }, 51.5, /within a few weeks/],
    [{ ...SOUTHERN_FROST, winterMinC: -20 }, -45, /within a few weeks/],
  ])('state their precision for %j at latitude %d', async (summary, lat, expectedText) => {
    await renderClimate(summary, lat);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [RARE_FROST, /between 20 December and 5 February/],
    [FROST_FREE, /No frost is expected in any month/],
  ])('are absent where frost is rare', async (summary, expectedText) => {
    await renderClimate(summary);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/Even money/)).toBeNull();
  });

  it('refer to hard frost where every month has frost', async () => {
    await renderClimate({ frostPattern: 'yearRound' });

    expect(screen.getByText('Frost can come in any month')).toBeOnTheScreen();
    expect(screen.getByText('Last hard frost')).toBeOnTheScreen();
  });

  it('are absent without climate data', async () => {
    await renderFrostPage({ climateSummaries: [] });

    expect(screen.getByRole('button', { name: 'Fetch climate data' })).toBeOnTheScreen();
    expect(screen.queryByText(/Even money/)).toBeNull();
  });
});

describe('logging a frost', () => {
  it('acceptance check 5: gives the median of three springs', async () => {
    await renderFrostPage();

    for (const date of ['2024-04-12', '2025-05-03', '2026-04-28']) {
      await logFrost(date);
    }

    expectSpringDates('28 April', '12 May');
  });

  it('says how many tasks moved', async () => {
    await renderFrostPage({
      beds: [buildBed()],
      plantings: [buildPlanting({ startMethod: 'boughtPlants' })],
      tasks: [buildTask()],
    });

    await logFrost('2026-05-02');

    expect(screen.getByText('Frost logged. 1 task moved with your frost dates.')).toBeOnTheScreen();
  });

  it('counts a February frost only after its confirmation in the list', async () => {
    await renderFrostPage();
    await logFrost('2027-02-19');
    expectSpringDates('20 April', '4 May');

    await pressButton('19 February 2027, Not counted until confirmed as the last');
    await pressButton('It was that spring’s last frost');

    expectSpringDates('31 March', '14 April');
  });

  it('counts a February frost that is confirmed in the form', async () => {
    await renderFrostPage();
    await openLogForm('2026-02-19');

    fireEvent(screen.getByLabelText('It was that spring’s last frost'), 'valueChange', true);
    await pressButton('Save');

    expect(screen.getByText('Counts as that spring’s last frost')).toBeOnTheScreen();
  });

  it('lets the gardener switch the season', async () => {
    const { store } = await renderFrostPage();
    await openLogForm('2026-12-20');

    await pressControl('radio', 'Spring');
    await pressButton('Save');

    expect(store.getState().records.frostLogs).toMatchObject([{ date: '2026-12-20', kind: 'spring' }]);
  });

  it('refuses a future date', async () => {
    const { store } = await renderFrostPage();

    await logFrost('2027-03-02');

    expect(screen.getByText('Choose today or an earlier day.')).toBeOnTheScreen();
    expect(store.getState().records.frostLogs).toEqual([]);
  });

  it('keeps the form when the write fails', async () => {
    const { services } = await renderFrostPage();
    services.database.failingStatementIndex = 0;

    await logFrost('2026-05-02');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Date of the frost: 2 May 2026' })).toBeOnTheScreen();
  });
});

describe('a logged frost', () => {
  const records = { frostLogs: [buildFrostLog({ date: '2026-05-02' })] };

  it('can be edited', async () => {
    await renderFrostPage(records);

    await pressButton(/^2 May 2026/);
    await pressButton('Edit');
    await pickDate('Date of the frost', '2026-05-20');
    await pressButton('Save');

    expectSpringDates('30 April', '14 May');
  });

  it('can be deleted and restored with Undo', async () => {
    await renderFrostPage(records);

    await pressButton(/^2 May 2026/);
    await pressButton('Delete');
    expectSpringDates('20 April', '4 May');
    await pressButton('Undo');

    expectSpringDates('24 April', '8 May');
  });
});

describe("the gardener's own dates", () => {
  async function saveOwnSpringDate(date: string) {
    await pressButton('Enter local dates');
    await pickDate('Usual last spring frost', date);
    await pressButton('Save');
  }

  it('replace the estimate until they are cleared', async () => {
    await renderFrostPage();
    await saveOwnSpringDate('2027-05-10');
    expectSpringDates('10 May', '24 May');

    await pressButton('Change local dates');
    await pressButton('Use the estimate');

    expectSpringDates('20 April', '4 May');
  });

  it('are refused when spring and autumn are swapped', async () => {
    const { store } = await renderFrostPage();

    await saveOwnSpringDate('2027-10-01');

    expect(screen.getByText(/the right way round/)).toBeOnTheScreen();
    expect(store.getState().records.gardens[0].ownSpringMedian).toBeNull();
  });
});
