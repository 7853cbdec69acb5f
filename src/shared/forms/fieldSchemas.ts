import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type NumberRange } from '../../domain/records/limits';
import { parseDecimalInput } from '../../domain/units/decimalInput';
import {
  clampValue,
  convertFromMetric,
  convertToMetric,
  type DisplayUnit,
} from '../../domain/units/measures';
import { i18n } from '../../i18n/i18n';

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('field.tooLong', { maxLength }) });
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, { error: () => i18n.t('field.required') });
export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH).transform((text) => text || null);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

interface NumberSchemaOptions {
  isInteger?: boolean;
  /** The unit that the gardener types. `range` and the parsed value stay metric. */
  unit?: DisplayUnit;
}

function findRangeError(
  value: number,
  range: NumberRange,
  { isInteger, unit }: NumberSchemaOptions,
): string | null {
  const min = unit ? convertFromMetric(range.min, unit) : range.min;
  const max = unit ? convertFromMetric(range.max, unit) : range.max;
  if (value <= 0 && range.min > 0 && min === 0) {
    return i18n.t('field.notPositive');
  }
  if (value < min || value > max) {
    return unit
      ? i18n.t('field.outOfUnitRange', { min, max, unit: unit.symbol })
      : i18n.t('field.outOfRange', { min, max });
  }
  return isInteger && !Number.isInteger(value) ? i18n.t('field.notWhole') : null;
}

/** Parses a number field's text into a number within `range`. */
export function createNumberSchema(range: NumberRange, options: NumberSchemaOptions = {}) {
  return z.string().transform((text, context) => {
    const result = parseDecimalInput(text);
    if ('errorCode' in result) {
      context.addIssue({ code: 'custom', message: i18n.t(`field.${result.errorCode}`) });
      return z.NEVER;
    }
    const rangeError = findRangeError(result.value, range, options);
    if (rangeError) {
      context.addIssue({ code: 'custom', message: rangeError });
      return z.NEVER;
    }
    // The displayed limits are rounded, so a value at a limit can convert to just outside the range.
    return options.unit
      ? clampValue(convertToMetric(result.value, options.unit), range.min, range.max)
      : result.value;
  });
}

/** The text that a number field opens with. */
export function formatMeasureInput(metricValue: number, unit: DisplayUnit): string {
  return String(convertFromMetric(metricValue, unit));
}
