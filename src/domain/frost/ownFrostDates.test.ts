import { buildClimateSummary } from '../../../test/recordBuilders';
import { findOwnFrostDatesError } from './ownFrostDates';

it.each([
  ['north', 'regular', null, null, null],
  ['north', 'regular', '05-01', null, null],
  ['north', 'regular', '03-01', '01-05', null],
  ['north', 'regular', '10-10', '04-20', 'springBeforeAutumn'],
  ['south', 'regular', '10-10', '04-20', null],
  ['north', 'rare', '03-01', null, 'pairRequired'],
  ['north', 'yearRound', null, '08-20', 'pairRequired'],
] as const)(
  'in the %s with %s frost, spring %s and autumn %s give %s',
  (hemisphere, frostPattern, ownSpringMedian, ownAutumnMedian, errorCode) => {
    const summary = buildClimateSummary({ frostPattern });

    expect(findOwnFrostDatesError(hemisphere, summary, { ownSpringMedian, ownAutumnMedian })).toBe(errorCode);
  },
);
