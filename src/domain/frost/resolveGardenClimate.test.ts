import fc from 'fast-check';
import { RARE_FROST, SOUTHERN_FROST } from '../../../test/climateSummaries';
import { buildClimateSummary, buildFrostLog, buildGarden } from '../../../test/recordBuilders';
import { addDays, countDaysBetween } from '../dates/isoDate';
import type { ClimateSummary, FrostLog, Garden } from '../records/garden';
import { getDefaultFrostKind } from './frostLogs';
import { buildClimateReport, resolveGardenClimate } from './resolveGardenClimate';
import { getSeasonFrostDates } from './seasonFrostDates';

// The default summary has spring dates 20 April and 4 May, and autumn dates 25 and 11 October.
function buildReport(logs: Partial<FrostLog>[], summary?: Partial<ClimateSummary>, garden?: Partial<Garden>) {
  return buildClimateReport({
    gardens: [buildGarden(garden)],
    climateSummaries: [buildClimateSummary(summary)],
    frostLogs: logs.map((log) => buildFrostLog(log)),
  })!;
}

const toSpringLogs = (...dates: string[]) => dates.map((date) => ({ date, kind: 'spring' as const }));
const toAutumnLogs = (...dates: string[]) => dates.map((date) => ({ date, kind: 'autumn' as const }));

describe('logged frosts', () => {
  it.each([
    [[], '04-20', '05-04'],
    [['2026-05-02'], '04-24', '05-08'],
    [['2025-04-30', '2026-05-04'], '04-28', '05-12'],
  ])('blend %j into the estimate by thirds', (dates, springMedian, springSafe) => {
    expect(buildReport(toSpringLogs(...dates)).climate.frostDates).toMatchObject({
      springMedian,
      springSafe,
    });
  });

  it('acceptance check 5: give the median of three logged seasons', () => {
    const { climate } = buildReport(toSpringLogs('2024-04-12', '2025-05-03', '2026-04-28'));

    expect(climate.frostDates).toMatchObject({ springMedian: '04-28', springSafe: '05-12' });
  });

  it('give the median of all seasons beyond three', () => {
    const logs = toSpringLogs('2022-04-01', '2023-04-03', '2024-04-12', '2025-05-03', '2026-04-28');

    expect(buildReport(logs).climate.frostDates?.springMedian).toBe('04-12');
  });

  it('keep the gap of the estimate when it exceeds 14 days', () => {
    const logs = toSpringLogs('2024-04-20', '2025-04-20', '2026-04-20');

    expect(buildReport(logs, { lastSpringSafe: '05-11' }).climate.frostDates?.springSafe).toBe('05-11');
  });

  it('never put the safe date before their 90th percentile', () => {
    const logs = toSpringLogs('2024-04-20', '2025-04-20', '2026-05-20');

    expect(buildReport(logs).climate.frostDates?.springSafe).toBe('05-14');
  });

  it('count autumn separately and mirror the safe date', () => {
    const { climate } = buildReport(toAutumnLogs('2024-10-05', '2025-10-10', '2026-10-20'));

    expect(climate.frostDates).toEqual({
      springMedian: '04-20',
      springSafe: '05-04',
      autumnMedian: '10-10',
      autumnSafe: '09-26',
    });
  });

  it("use only a season's latest spring frost", () => {
    const { logs } = buildReport(toSpringLogs('2026-04-21', '2026-05-02'));

    expect(logs.map(({ log, status }) => [log.date, status])).toEqual([
      ['2026-05-02', 'counted'],
      ['2026-04-21', 'superseded'],
    ]);
  });

  it.each<[Partial<FrostLog>, string]>([
    [{ date: '2026-02-03', loggedDate: '2026-02-03' }, 'unconfirmed'],
    [{ date: '2026-02-03', loggedDate: '2026-12-01' }, 'unconfirmed'],
    [{ date: '2026-02-03', isConfirmed: true }, 'counted'],
    [{ date: '2026-03-20' }, 'unconfirmed'],
    [{ date: '2026-03-21' }, 'counted'],
    [{ date: '2026-04-19', loggedDate: '2026-05-04' }, 'unconfirmed'],
    [{ date: '2026-04-19', loggedDate: '2026-05-05' }, 'counted'],
    [{ date: '2026-04-20', loggedDate: '2026-04-20' }, 'counted'],
    [{ date: '2026-11-24', loggedDate: '2026-11-24', kind: 'autumn' }, 'counted'],
    [{ date: '2026-11-25', kind: 'autumn' }, 'unconfirmed'],
  ])('assess %j as %s', (log, status) => {
    expect(buildReport([log]).logs[0]?.status).toBe(status);
  });

  it('leave the spring dates unchanged after an unconfirmed February frost', () => {
    const { climate } = buildReport([{ date: '2027-02-03', loggedDate: '2027-02-03' }]);

    expect(climate.frostDates).toMatchObject({ springMedian: '04-20', springSafe: '05-04' });
  });

  it('treat a spring frost in early July as late, not as the start of winter', () => {
    const { climate } = buildReport(toSpringLogs('2024-07-03', '2025-07-03', '2026-07-03'));

    expect(climate.frostDates?.springMedian).toBe('06-30');
  });

  it('take the first and last frost of a Canberra winter', () => {
    const { baseline } = buildReport([], SOUTHERN_FROST, { lat: -35.3 });
    const logs = ['2026-05-10', '2026-07-20', '2026-10-05'].map((date) => ({
      date,
      kind: getDefaultFrostKind(baseline, date),
    }));

    const counted = buildReport(logs, SOUTHERN_FROST, { lat: -35.3 }).logs.filter(
      ({ status }) => status === 'counted',
    );

    expect(counted.map(({ log }) => [log.kind, log.date])).toEqual([
      ['spring', '2026-10-05'],
      ['autumn', '2026-05-10'],
    ]);
  });

  it('widen the frost period and give no date where frost is rare', () => {
    const { climate } = buildReport(
      [...toSpringLogs('2026-03-01'), ...toAutumnLogs('2025-12-02')],
      RARE_FROST,
    );

    expect(climate).toMatchObject({ frostDates: null, frostPeriod: { start: '12-02', end: '03-01' } });
  });

  it('give a median from three seasons on where frost is rare', () => {
    const { outlooks } = buildReport(toSpringLogs('2024-02-29', '2025-01-20', '2026-02-10'), RARE_FROST);

    expect(outlooks.spring.dates?.median).toBe('02-10');
  });

  it('do not move hard-frost dates', () => {
    const { climate } = buildReport(toSpringLogs('2026-06-25'), { frostPattern: 'yearRound' });

    expect(climate.frostDates?.springMedian).toBe('04-20');
  });
});

describe("the gardener's own dates", () => {
  it('replace the estimate, with the safe date 14 days further out', () => {
    const { climate } = buildReport([], {}, { ownSpringMedian: '05-10', ownAutumnMedian: '10-01' });

    expect(climate.frostDates).toEqual({
      springMedian: '05-10',
      springSafe: '05-24',
      autumnMedian: '10-01',
      autumnSafe: '09-17',
    });
  });

  it('blend with logs as the estimate does', () => {
    const { climate } = buildReport(toSpringLogs('2026-05-16'), {}, { ownSpringMedian: '05-10' });

    expect(climate.frostDates).toMatchObject({ springMedian: '05-12', autumnMedian: '10-25' });
  });

  it('make frost regular where the estimate calls it rare', () => {
    const { climate } = buildReport([], RARE_FROST, { ownSpringMedian: '03-15', ownAutumnMedian: '11-20' });

    expect(climate.frostPattern).toBe('regular');
  });
});

describe('resolveGardenClimate', () => {
  it('returns null without a climate summary', () => {
    expect(
      resolveGardenClimate({ gardens: [buildGarden()], climateSummaries: [], frostLogs: [] }),
    ).toBeNull();
  });
});

describe('getSeasonFrostDates', () => {
  it('runs a southern season into the next year', () => {
    const dates = getSeasonFrostDates(buildReport([], SOUTHERN_FROST, { lat: -35.3 }).climate, 2026)!;

    expect(dates).toMatchObject({ springMedian: '2026-10-10', autumnMedian: '2027-05-01' });
    expect(countDaysBetween(dates.springMedian, dates.autumnMedian)).toBe(203);
  });

  it('puts a first frost in January into the next year', () => {
    const { climate } = buildReport([], { firstAutumnMedian: '01-05', firstAutumnSafe: '12-12' });

    expect(getSeasonFrostDates(climate, 2027)).toMatchObject({
      autumnSafe: '2027-12-12',
      autumnMedian: '2028-01-05',
    });
  });

  it('orders the four dates after any logs', () => {
    const log = fc.record({
      date: fc.integer({ min: 0, max: 2000 }).map((dayCount) => addDays('2021-01-01', dayCount)),
      kind: fc.constantFrom('spring' as const, 'autumn' as const),
      isConfirmed: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(log, { maxLength: 12 }), fc.boolean(), (logs, isSouthern) => {
        const { climate } = isSouthern
          ? buildReport(logs, SOUTHERN_FROST, { lat: -35.3 })
          : buildReport(logs);
        const { springMedian, springSafe, autumnSafe, autumnMedian } = getSeasonFrostDates(climate, 2027)!;
        const dates = [springMedian, springSafe, autumnSafe, autumnMedian];

        expect(dates).toEqual([...dates].sort());
      }),
    );
  });
});
