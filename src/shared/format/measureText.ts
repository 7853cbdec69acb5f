import type { BedShape } from '../../domain/records/bed';
import type { UnitSystem } from '../../domain/settings/settings';
import {
  convertFromCelsius,
  convertFromMetric,
  LENGTH_UNITS,
  roundToDecimals,
  WEIGHT_UNITS,
  type DisplayUnit,
} from '../../domain/units/measures';
import { i18n } from '../../i18n/i18n';

export const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

function getDisplayLength(meters: number, unit: DisplayUnit): number {
  return roundToDecimals(convertFromMetric(meters, unit), 2);
}

/** "2.4 m" */
export function formatLength(meters: number, units: UnitSystem): string {
  const unit = LENGTH_UNITS[units];
  return i18n.t('measure.value', { value: getDisplayLength(meters, unit), unit: unit.symbol });
}

/** "2.4 × 1.2 m" */
export function formatBedSize({ widthM, lengthM }: BedShape, units: UnitSystem): string {
  const unit = LENGTH_UNITS[units];
  return i18n.t('measure.size', {
    width: getDisplayLength(widthM, unit),
    length: getDisplayLength(lengthM, unit),
    unit: unit.symbol,
  });
}

/** "1.25 kg" */
export function formatWeight(kilograms: number, units: UnitSystem): string {
  const unit = WEIGHT_UNITS[units];
  return i18n.t('measure.value', {
    value: roundToDecimals(convertFromMetric(kilograms, unit), 3),
    unit: unit.symbol,
  });
}

/** "−7 °C" */
export function formatTemperature(celsius: number, units: UnitSystem): string {
  const value = String(roundToDecimals(convertFromCelsius(celsius, units), 0)).replace('-', '−');
  return i18n.t(`measure.temperature.${units}`, { value });
}

/** "8.8 h" */
export function formatHours(hours: number): string {
  return i18n.t('measure.hours', { value: hours.toFixed(1) });
}

/** "south-west" for 225. */
export function formatCompassPoint(bearingDeg: number): string {
  const pointIndex = Math.round((bearingDeg / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return i18n.t(`compass.${COMPASS_POINTS[pointIndex]}`);
}
