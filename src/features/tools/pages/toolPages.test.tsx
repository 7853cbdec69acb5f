import { act, screen } from '@testing-library/react-native';
import { buildBed, buildHarvest, buildPlanting, buildTask } from '../../../../test/recordBuilders';
import { fillField, pressButton, pressControl, renderPage } from '../../../../test/renderApp';
import { saveSeedLot } from '../../../store/seedLotActions';
import { TOOL_NAMES, TOOLS } from '../toolDefinitions';

const settings = { isPro: true };
const seedLot = { id: 'lot', cropId: 'tomato', label: 'New packet', sown: 20, germinated: 15 };
const records = {
  beds: [buildBed(), buildBed({ id: 'shady-bed', name: 'Shady bed', monthlyEffHours: Array(12).fill(2) })],
  seedLots: [seedLot],
  plantings: [
    buildPlanting({ variety: 'Sungold', season: 2026 }),
    buildPlanting({ id: 'current', cropId: 'potato' }),
  ],
  tasks: [buildTask({ plannedDate: '2026-05-04', actualDate: '2026-05-04' })],
  harvests: [buildHarvest({ date: '2026-07-15', quantity: 0.90718474 })],
};

describe.each(TOOL_NAMES)('%s', (toolName) => {
  it('shows the paywall when isPro is false', async () => {
    await renderPage(TOOLS[toolName].pageName, undefined, { records });

    expect(screen.getByRole('heading', { name: /is part of Pro$/ })).toBeOnTheScreen();
  });

  it('offers the first step in an empty garden', async () => {
    await renderPage(TOOLS[toolName].pageName, undefined, { settings });

    expect(screen.getByRole('button', { name: /^Add a (bed|seed lot)$/ })).toBeOnTheScreen();
  });
});

describe('the Tools tab', () => {
  it('shows a figure for every tool on the paid tier', async () => {
    await renderPage('Tools', undefined, { settings, records });

    for (const text of ['1 bed', /^\d+ sowings$/, '1 repeat', 'Sungold', '1 variety', '75%']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('updates a figure after a write', async () => {
    const context = await renderPage('Tools', undefined, { settings, records });

    await act(() => saveSeedLot(context, { ...seedLot, germinated: 10 }));

    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  it('locks every tool and shows no figure when isPro is false', async () => {
    await renderPage('Tools', undefined, { records });

    expect(screen.getAllByRole('button', { name: /Locked$/ })).toHaveLength(6);
    expect(screen.queryByText('Sungold')).toBeNull();
  });
});

it('names a rotation conflict and the season in which its family is clear', async () => {
  await renderPage('RotationGuard', undefined, { settings, records });

  expect(screen.getByText('Potato in 2027 follows Tomato in 2026.')).toBeOnTheScreen();
  expect(screen.getByText('Clear in 2031')).toBeOnTheScreen();
});

it('shows learned days beside the catalogue’s', async () => {
  await renderPage('LearnedDtm', undefined, { settings, records });

  expect(screen.getByLabelText('Your garden: 72 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Catalogue: 80 days')).toBeOnTheScreen();
});

it('converts a leaderboard weight to imperial units', async () => {
  await renderPage('Leaderboard', undefined, { settings: { ...settings, units: 'imperial' }, records });

  expect(screen.getByLabelText('Sungold: 2 lb')).toBeOnTheScreen();
});

it('answers a fit check after one press', async () => {
  await renderPage('FitCheck', undefined, { settings, records });

  await pressControl('radio', 'Shade');

  expect(screen.getByText('Try Shady bed')).toBeOnTheScreen();
  expect(screen.getByText('Too sunny')).toBeOnTheScreen();
});

it('opens a fit check on the crop of its route parameter', async () => {
  await renderPage('FitCheck', { cropId: 'lettuce' }, { settings, records });

  expect(screen.getByRole('button', { name: /^Plant: Lettuce/ })).toBeOnTheScreen();
});

it.each(['FitCheck', 'SuccessionLadder'] as const)(
  '%s offers to fetch a missing climate',
  async (pageName) => {
    await renderPage(pageName, undefined, { settings, records: { ...records, climateSummaries: [] } });

    expect(screen.getByRole('button', { name: 'Fetch climate data' })).toBeOnTheScreen();
  },
);

describe('the succession ladder', () => {
  const params = { cropId: 'radish', bedId: 'shady-bed' };
  const options = { settings, records: { beds: records.beds }, today: '2027-08-01' };

  it('saves the previewed sowings for the crop and bed of its route parameters', async () => {
    const { store } = await renderPage('SuccessionLadder', params, options);
    await fillField('Variety (optional)', ' Sparkler ');

    await pressButton('Add 3 sowings');

    expect(store.getState().records.plantings).toMatchObject(
      ['2027-08-01', '2027-08-15', '2027-08-29'].map((earliestOutdoorDate) => ({
        ...params,
        variety: 'Sparkler',
        earliestOutdoorDate,
      })),
    );
  });

  it('warns when the family was in the chosen bed in the last three seasons', async () => {
    const plantings = [buildPlanting({ bedId: 'shady-bed', cropId: 'kale', season: 2025 })];
    await renderPage('SuccessionLadder', params, { ...options, records: { ...options.records, plantings } });

    expect(screen.getByText('Radish in 2027 follows Kale in 2025.')).toBeOnTheScreen();
  });

  it('names the range and offers no save for an interval of 0', async () => {
    await renderPage('SuccessionLadder', params, options);

    await fillField('Sow every', '0');

    expect(screen.getByText('Enter a number from 3 to 90.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add \d/ })).toBeNull();
  });
});

describe('seed lots', () => {
  it('gives the seeds to sow for the typed plant count', async () => {
    await renderPage('SeedLots', undefined, { settings, records });

    await fillField('How many plants do you want?', '10');

    expect(screen.getByText('Sow 14 for 10 plants')).toBeOnTheScreen();
  });

  it('refuses more germinated than sown', async () => {
    const { store } = await renderPage('SeedLots', undefined, { settings, records });
    await pressButton(/^Tomato, New packet/);
    await fillField('Seeds that came up', '21');

    await pressButton('Save');

    expect(screen.getByText('This cannot be more than the seeds sown.')).toBeOnTheScreen();
    expect(store.getState().records.seedLots).toEqual([seedLot]);
  });

  it('adds a lot', async () => {
    const { store } = await renderPage('SeedLots', undefined, { settings });
    await pressButton('Add a seed lot');
    await pressButton(/^Crop:/);
    await pressControl('radio', /^Tomato/);
    await fillField('Name', seedLot.label);
    await fillField('Seeds sown', '20');
    await fillField('Seeds that came up', '15');

    await pressButton('Save');

    expect(store.getState().records.seedLots).toEqual([{ ...seedLot, id: expect.any(String) }]);
  });
});
