import { act, screen } from '@testing-library/react-native';
import { buildBed, buildPlanting, buildTask } from '../../../../test/recordBuilders';
import { pressButton, pressControl, renderApp, renderPage } from '../../../../test/renderApp';
import { deleteBed } from '../../../store/bedActions';

const today = '2027-05-04';
const records = {
  beds: [buildBed()],
  plantings: [
    buildPlanting(),
    buildPlanting({ id: 'carrots', cropId: 'carrot', weeksIndoors: 0, frostTender: false }),
  ],
  tasks: [
    buildTask({ id: 'transplant', plannedDate: today }),
    buildTask({ plantingId: 'carrots', kind: 'directSow', plannedDate: '2027-05-01' }),
    buildTask({ plantingId: 'carrots', kind: 'harvestStart', plannedDate: '2027-07-10' }),
  ],
};

const renderCalendar = (options = {}) => renderPage('Calendar', undefined, { today, records, ...options });

describe('CalendarPage', () => {
  it('asks for a bed when there is none', async () => {
    await renderCalendar({ records: {} });

    expect(screen.getByRole('button', { name: 'Add a bed' })).toBeOnTheScreen();
  });

  it('offers to fetch missing climate data', async () => {
    await renderCalendar({ records: { climateSummaries: [] } });

    expect(screen.getByRole('button', { name: 'Fetch climate data' })).toBeOnTheScreen();
  });

  it('groups the agenda by overdue, today and later', async () => {
    await renderCalendar();

    await pressControl('tab', 'Agenda');

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Calendar', 'Overdue', 'Today', 'In 10 weeks']);
  });

  it('stamps today on a tapped task', async () => {
    const { store } = await renderCalendar();

    await pressControl('checkbox', /^Transplant: Tomato/);

    expect(store.getState().records.tasks[0].actualDate).toBe(today);
  });

  it('clears the date again on Undo', async () => {
    const { store } = await renderCalendar();
    await pressControl('checkbox', /^Transplant: Tomato/);

    await pressButton('Undo');

    expect(store.getState().records.tasks[0].actualDate).toBeNull();
  });

  it('shows an error and leaves the task open when the write fails', async () => {
    const { services } = await renderCalendar();
    services.database.failingStatementIndex = 0;

    await pressControl('checkbox', /^Transplant: Tomato/);

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Transplant: Tomato/ })).not.toBeChecked();
  });

  it('shows the day that is tapped in the grid', async () => {
    await renderCalendar();

    await pressControl('radio', '10 May 2027, no tasks');

    expect(screen.getByText('Monday 10 May')).toBeOnTheScreen();
  });

  it('counts the tasks of a day in another month', async () => {
    await renderCalendar();

    await pressButton('Next month');
    await pressButton('Next month');

    expect(screen.getByRole('radio', { name: '10 July 2027, 1 task' })).toBeOnTheScreen();
  });

  it('gives each planting one bar in the season view', async () => {
    await renderCalendar();

    await pressControl('tab', 'Season');

    expect(screen.getAllByRole('button', { name: /^(Tomato|Carrot),/ })).toHaveLength(2);
  });

  it('acceptance check 12: drops the tasks of a deleted bed with two plantings', async () => {
    const context = await renderCalendar();
    expect(screen.getAllByRole('checkbox')).toHaveLength(3);

    await act(() => deleteBed(context, 'bed'));

    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });

  it('shows a banner and keeps the tasks when notifications are denied', async () => {
    const { store } = await renderCalendar({ settings: { hasAskedReminderPermission: true } });

    act(() => store.setState({ reminderPermission: 'denied' }));

    expect(screen.getByRole('button', { name: /settings/ })).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  it('returns to today when a reminder is tapped', async () => {
    const { services } = await renderApp({ today, records });
    await pressControl('tab', 'Calendar');
    await pressButton('Next month');

    await act(async () => services.reminderScheduler.tapReminder());

    expect(screen.getByRole('radio', { name: '4 May 2027, 1 task' })).toBeChecked();
  });
});
