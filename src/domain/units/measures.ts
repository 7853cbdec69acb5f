import type { UnitSystem } from '../settings/settings';

/** A unit that the gardener reads and types. Stored values are always metric. */
export interface DisplayUnit {
  symbol: 'm' | 'ft' | 'kg' | 'lb';
  metricPerUnit: number;
}

export const LENGTH_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: { symbol: 'm', metricPerUnit: 1 },
  imperial: { symbol: 'ft', metricPerUnit: 0.3048 },
};

export const WEIGHT_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: { symbol: 'kg', metricPerUnit: 1 },
  imperial: { symbol: 'lb', metricPerUnit: 0.45359237 },
};

const MAX_TYPED_DECIMAL_COUNT = 4;
const CONVERTED_DECIMAL_COUNT = 2;
const FLOATING_POINT_TOLERANCE = 1e-9;

export function roundToDecimals(value: number, decimalCount: number): number {
  // Adding 0 turns -0 into 0.
  return Number(value.toFixed(decimalCount)) + 0;
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function convertToMetric(displayValue: number, unit: DisplayUnit): number {
  return displayValue * unit.metricPerUnit;
}

/** A value that was typed in `unit` comes back as typed; any other is rounded to two decimals. */
export function convertFromMetric(metricValue: number, unit: DisplayUnit): number {
  const exactValue = metricValue / unit.metricPerUnit;
  const typedValue = roundToDecimals(exactValue, MAX_TYPED_DECIMAL_COUNT);
  const isTypedValue = Math.abs(typedValue - exactValue) < FLOATING_POINT_TOLERANCE;
  return isTypedValue ? typedValue : roundToDecimals(exactValue, CONVERTED_DECIMAL_COUNT);
}

export function convertFromCelsius(celsius: number, units: UnitSystem): number {
  return units === 'metric' ? celsius : (celsius * 9) / 5 + 32;
}
