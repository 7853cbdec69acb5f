import { getDaylightKind, type DayLight, type SunlitPeriod } from '../../domain/sun/dayLight';
import type { GardenClock } from '../../domain/sun/gardenClock';
import type { SolarDay } from '../../domain/sun/solarDay';
import { MINUTES_PER_DAY } from '../../domain/sun/solarPosition';
import { i18n } from '../../i18n/i18n';

/** "In sun from 09:10 to 15:40" */
export function describeDayLight(day: SolarDay, { periods }: DayLight, formatTime: GardenClock): string {
  if (getDaylightKind(day) === 'polarNight') return i18n.t('sunRibbon:polarNight');
  if (periods.length === 0) return i18n.t('sunRibbon:inShade');

  const getTimes = ({ startMinutes, endMinutes }: SunlitPeriod) => ({
    start: formatTime(day, startMinutes),
    end: formatTime(day, endMinutes),
  });
  const wholeSpan = {
    startMinutes: periods[0].startMinutes,
    endMinutes: periods[periods.length - 1].endMinutes,
  };
  if (periods.length > 2) return i18n.t('sunRibbon:inSunOnAndOff', getTimes(wholeSpan));

  const [first, second] = periods
    .map(getTimes)
    .map((times) =>
      i18n.t(times.end < times.start ? 'sunRibbon:overnightPeriod' : 'sunRibbon:period', times),
    );
  if (second)
    return i18n.t('sunRibbon:inSun', { periods: i18n.t('sunRibbon:twoPeriods', { first, second }) });
  const isWholeDay = Math.round(wholeSpan.endMinutes - wholeSpan.startMinutes) === MINUTES_PER_DAY;
  return isWholeDay ? i18n.t('sunRibbon:inSunAllDay') : i18n.t('sunRibbon:inSun', { periods: first });
}

/** The captions of the two ends of the time slider. */
export function describeDayEnds(day: SolarDay, formatTime: GardenClock): string[] {
  switch (getDaylightKind(day)) {
    case 'polarNight':
      return [];
    case 'polarDay':
      return [i18n.t('sunRibbon:polarDay')];
    case 'regular':
      return [
        i18n.t('sunRibbon:sunrise', { time: formatTime(day, -day.halfDaylightMinutes) }),
        i18n.t('sunRibbon:sunset', { time: formatTime(day, day.halfDaylightMinutes) }),
      ];
  }
}
