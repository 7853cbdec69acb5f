import { buildBed, buildPlanting, buildTask } from '../../test/recordBuilders';
import { LONG_NAME, LONG_NOTE } from '../support/longText';
import { selectTab } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const openCalendar = (view: string) => async (page) => {
  await selectTab(page, 'Calendar');
  await selectTab(page, view);
};

const filled = { sample: 'fourSeasons', today: '2027-04-24' } as const;
const longText = {
  sample: 'leeds',
  records: {
    beds: [buildBed({ name: LONG_NAME })],
    plantings: [buildPlanting({ variety: LONG_NAME })],
    tasks: [
      buildTask({ plannedDate: '2027-04-02', notes: LONG_NOTE }),
      buildTask({ kind: 'harvestStart', plannedDate: '2027-07-20' }),
    ],
  },
} as const;

defineScreenshot('calendar-month', filled, openCalendar('Month'));
defineScreenshot('calendar-agenda', filled, openCalendar('Agenda'));
defineScreenshot('calendar-season', filled, openCalendar('Season'));
defineScreenshot('calendar-month-empty', { sample: 'leeds' }, openCalendar('Month'));
defineScreenshot('calendar-season-empty', { sample: 'melbourne' }, openCalendar('Season'));
defineScreenshot('calendar-agenda-long-text', longText, openCalendar('Agenda'));
defineScreenshot('calendar-season-long-text', longText, openCalendar('Season'));
defineScreenshot(
  'calendar-reminders-denied',
  { ...filled, reminders: 'refusing', settings: { hasAskedReminderPermission: true } },
  openCalendar('Agenda'),
);
