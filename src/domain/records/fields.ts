import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type NumberRange } from './limits';

export const idField = z.string().min(1);
export const nameField = z.string().min(1).max(MAX_NAME_LENGTH);
export const noteField = z.string().max(MAX_NOTE_LENGTH);
export const dateField = z.iso.date();
export const instantField = z.iso.datetime();
export const monthDayField = z.string().regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);

/** One value a month, January first. */
export const monthlyValuesField = z.array(z.number()).length(12);

/** A single path segment, so that it cannot point outside its parent directory. */
export const fileNameField = z.string().regex(/^\w[\w.-]*$/);

export function createNumberField({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export function createIntegerField(range: NumberRange): z.ZodNumber {
  return createNumberField(range).int();
}
