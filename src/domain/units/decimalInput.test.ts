import fc from 'fast-check';
import { parseDecimalInput } from './decimalInput';

describe('parseDecimalInput', () => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' 2 ', 2],
    ['\u00a02,25\t', 2.25],
    ['−37.81', -37.81],
    ['–4', -4],
    ['.5', 0.5],
    ['3,', 3],
    ['0,125', 0.125],
    ['1.200', 1.2],
    ['１．５', 1.5],
  ])('reads %p as %p', (text, value) => {
    expect(parseDecimalInput(text)).toEqual({ value });
  });

  it.each([
    ['  ', 'empty'],
    ['1,5,2', 'multipleSeparators'],
    ['1.200,5', 'multipleSeparators'],
    ['1,200', 'ambiguousComma'],
    ['two', 'notANumber'],
    ['1e3', 'notANumber'],
    ['1 5', 'notANumber'],
    ['1½', 'notANumber'],
    ['2²', 'notANumber'],
    ['-', 'notANumber'],
    ['9'.repeat(400), 'notANumber'],
  ])('rejects %p as %s', (text, errorCode) => {
    expect(parseDecimalInput(text)).toEqual({ errorCode });
  });

  it('reads three decimals after a comma when grouping is impossible', () => {
    expect(parseDecimalInput('51,507', { isGroupingPossible: false })).toEqual({ value: 51.507 });
  });

  it('reads a two-decimal value alike with a point or a comma', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1_000_000 }),
        fc.constantFrom('.', ','),
        (hundredths, separator) => {
          const text = (hundredths / 100).toFixed(2).replace('.', separator);
          expect(parseDecimalInput(text)).toEqual({ value: hundredths / 100 });
        },
      ),
    );
  });
});
