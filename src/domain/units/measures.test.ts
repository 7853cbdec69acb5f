import fc from 'fast-check';
import {
  convertFromCelsius,
  convertFromMetric,
  convertToMetric,
  LENGTH_UNITS,
  WEIGHT_UNITS,
} from './measures';

describe('convertFromMetric', () => {
  it('returns any typed value as typed', () => {
    const units = fc.constantFrom(...Object.values(LENGTH_UNITS), ...Object.values(WEIGHT_UNITS));
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1_000_000 }), units, (thousandths, unit) => {
        const typedValue = thousandths / 1000;
        expect(convertFromMetric(convertToMetric(typedValue, unit), unit)).toBe(typedValue);
      }),
    );
  });

  it('rounds a value from the other unit system to two decimals', () => {
    expect(convertFromMetric(2.4, LENGTH_UNITS.imperial)).toBe(7.87);
  });
});

describe('convertFromCelsius', () => {
  it('converts 30 C to 86 F', () => {
    expect(convertFromCelsius(30, 'imperial')).toBe(86);
  });
});
