import { RANGES } from '../../domain/records/limits';
import { LENGTH_UNITS, WEIGHT_UNITS } from '../../domain/units/measures';
import { createNumberSchema, nameSchema } from './fieldSchemas';

const feet = { unit: LENGTH_UNITS.imperial };

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe('createNumberSchema', () => {
  it('converts feet to metres', () => {
    expect(createNumberSchema(RANGES.bedSideM, feet).parse('100')).toBeCloseTo(30.48);
  });

  it('names the range in the typed unit', () => {
    expect(getErrorMessage(createNumberSchema(RANGES.bedSideM, feet), '200')).toBe(
      'Enter 0.33 to 164.04 ft.',
    );
  });

  it('keeps a value typed at the displayed limit inside the metric range', () => {
    expect(createNumberSchema(RANGES.obstacleWidthM, feet).parse('1640.42')).toBe(500);
  });

  it('refuses zero when the lower limit displays as zero', () => {
    const schema = createNumberSchema(RANGES.harvestQuantity, { unit: WEIGHT_UNITS.imperial });

    expect(getErrorMessage(schema, '0')).toBe('Enter more than 0.');
  });

  it('refuses a fraction in a whole-number field', () => {
    expect(getErrorMessage(createNumberSchema(RANGES.dtm, { isInteger: true }), '60.5')).toBe(
      'Enter a whole number.',
    );
  });
});

describe('nameSchema', () => {
  it('refuses a name of only spaces', () => {
    expect(getErrorMessage(nameSchema, '   ')).toBe('Fill this in.');
  });

  it('refuses a name over 200 characters', () => {
    expect(getErrorMessage(nameSchema, 'a'.repeat(201))).toBe('Use 200 characters or fewer.');
  });
});
